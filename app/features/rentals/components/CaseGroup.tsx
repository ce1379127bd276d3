import { CATEGORY_NAMES, formatPieces } from '@domain/case';
import { bookedTotal, type Booking, type ClosedRental } from '@domain/rental';
import { Group } from '@app/components/Group';
import { CATEGORY_LOOKS } from '@app/components/looks';
import { LinkRow, Row } from '@app/components/Row';
import { Tag } from '@app/components/Text';
import { useStack } from '@app/navigation/routes';
import { useCounter, useMoney } from '@app/store/hooks';

import { SettlementRows } from './SettlementRows';

export function CaseGroup({ rental }: { rental: Booking | ClosedRental }) {
  const { caseId, caseTerms, accessoriesOut } = rental;
  const stack = useStack();
  const money = useMoney();
  const suitcase = useCounter(({ records }) => records.cases.get(caseId));

  const size = suitcase ? `${suitcase.capacityL} L` : 'since deleted';
  const caseRow = {
    ...CATEGORY_LOOKS[caseTerms.category],
    title: <Tag>{caseTerms.tag}</Tag>,
    detail: `${CATEGORY_NAMES[caseTerms.category]} · ${size} · ${money(caseTerms.dailyRate)} a day`,
  };

  return (
    <Group title="Case">
      {suitcase ? (
        <LinkRow
          {...caseRow}
          onPress={() => stack.navigate('Case', { caseId })}
        />
      ) : (
        <Row {...caseRow} />
      )}
      <Row title="Estimated total" value={money(bookedTotal(rental))} />
      <SettlementRows rental={rental} returnedOn={rental.returnedOn} />
      {accessoriesOut.length > 0 && (
        <Row title="Pieces given" detail={formatPieces(accessoriesOut)} />
      )}
    </Group>
  );
}
