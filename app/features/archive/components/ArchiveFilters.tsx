import type { ArchiveQuery } from '@domain/archive';
import { DateRow } from '@app/components/DateRow';
import { FieldFrame } from '@app/components/fields/FieldFrame';
import { Group, HeaderAction } from '@app/components/Group';
import { LinkRow } from '@app/components/Row';
import { useStack } from '@app/navigation/routes';
import { useRecords } from '@app/store/hooks';

interface Props {
  query: ArchiveQuery;
  onChange: (change: ArchiveQuery) => void;
  onClear: () => void;
}

export function ArchiveFilters({
  query: { from, to, caseId },
  onChange,
  onClear,
}: Props) {
  const stack = useStack();
  const { cases, deletedCases } = useRecords();
  const tag = caseId && (cases.get(caseId) ?? deletedCases.get(caseId))?.tag;
  const isBackwards = from && to && to < from;
  return (
    <Group
      title="Filter"
      accessory={
        !!(from ?? to ?? caseId) && (
          <HeaderAction label="Clear filters" onPress={onClear} />
        )
      }
    >
      <DateRow
        label="From date"
        value={from ?? null}
        onChange={day => onChange({ from: day })}
      />
      <FieldFrame
        error={
          isBackwards
            ? 'Choose a To date on or after the From date.'
            : undefined
        }
      >
        <DateRow
          label="To date"
          value={to ?? null}
          onChange={day => onChange({ to: day })}
        />
      </FieldFrame>
      <LinkRow
        title="Case"
        value={tag ?? 'Any case'}
        onPress={() => stack.navigate('ArchiveCase', { caseId })}
      />
    </Group>
  );
}
