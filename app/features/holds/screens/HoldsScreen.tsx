import { EmptyState } from '@app/components/EmptyState';
import { LargeTitle } from '@app/components/Frame';
import { byId, GroupedList, listGroup } from '@app/components/GroupedList';
import { Screen } from '@app/components/Screen';
import type { ScreenProps } from '@app/navigation/routes';
import { useCounter } from '@app/store/hooks';

import { HoldRow } from '../components/HoldRow';

export function HoldsScreen({ navigation }: ScreenProps<'Holds'>) {
  const holds = useCounter(({ records }) => records.holds);
  const longestFirst = [...holds.values()].sort(
    (a, b) => Date.parse(a.openedAt) - Date.parse(b.openedAt),
  );
  return (
    <Screen>
      <GroupedList
        header={<LargeTitle>Holds</LargeTitle>}
        groups={[
          listGroup({
            title: 'Open',
            items: longestFirst,
            keyOf: byId,
            render: hold => (
              <HoldRow
                hold={hold}
                onOpenCase={() =>
                  navigation.navigate('Case', { caseId: hold.caseId })
                }
              />
            ),
          }),
        ]}
        empty={
          <EmptyState
            icon="wrench-check-outline"
            tone="green"
            message="No open holds."
            detail="A case that comes back as an exception waits here until you release it."
          />
        }
      />
    </Screen>
  );
}
