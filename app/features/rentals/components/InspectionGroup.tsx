import { formatPieces } from '@domain/case';
import { missingPieces, PART_NAMES, PARTS } from '@domain/inspection';
import type { Rental } from '@domain/rental';
import { Chip } from '@app/components/Chip';
import { Group } from '@app/components/Group';
import { VERDICT_CHIPS } from '@app/components/looks';
import { Row } from '@app/components/Row';

export function InspectionGroup({ rental }: { rental: Rental }) {
  const { inspection, accessoriesOut, accessoriesIn } = rental;
  if (!inspection) return null;
  const missing = missingPieces(accessoriesOut, accessoriesIn);
  return (
    <Group title="Inspection">
      {PARTS.map(part => (
        <Row
          key={part}
          title={PART_NAMES[part]}
          detail={inspection.notes[part]}
          end={<Chip {...VERDICT_CHIPS[inspection[part]]} />}
        />
      ))}
      {missing.length > 0 && (
        <Row
          title="Missing pieces"
          titleColour="amber"
          detail={formatPieces(missing)}
        />
      )}
    </Group>
  );
}
