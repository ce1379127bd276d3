import { memo } from 'react';

import type { CaseStatus } from '@domain/availability';
import type { Case } from '@domain/case';
import { CASE_STATUS_TONES, CATEGORY_LOOKS } from '@app/components/looks';
import { LinkRow } from '@app/components/Row';
import { Tag } from '@app/components/Text';
import { useStack } from '@app/navigation/routes';
import { useMoney } from '@app/store/hooks';

export const CaseRow = memo(function CaseRow({
  suitcase,
  status,
}: {
  suitcase: Case;
  status: CaseStatus;
}) {
  const { id, tag, category, capacityL, dailyRate, roughReady } = suitcase;
  const stack = useStack();
  const money = useMoney();
  return (
    <LinkRow
      {...CATEGORY_LOOKS[category]}
      title={<Tag>{tag}</Tag>}
      detail={`${capacityL} L · ${money(dailyRate)} a day${roughReady ? ' · rough-ready' : ''}`}
      onPress={() => stack.navigate('Case', { caseId: id })}
      chips={[{ label: status, tone: CASE_STATUS_TONES[status] }]}
    />
  );
});
