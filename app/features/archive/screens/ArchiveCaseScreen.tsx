import { useState } from 'react';

import type { DeletedCase } from '@domain/case';
import type { Id } from '@domain/fields';
import { inTagOrder } from '@domain/lookups';
import { caseSearch } from '@domain/search';
import { ChoiceRow } from '@app/components/ChoiceRow';
import { Group } from '@app/components/Group';
import { byId, GroupedList, listGroup } from '@app/components/GroupedList';
import { NoResults } from '@app/components/NoResults';
import { Screen } from '@app/components/Screen';
import { SearchBox } from '@app/components/SearchBox';
import { Tag } from '@app/components/Text';
import type { ScreenProps } from '@app/navigation/routes';
import { useRecords } from '@app/store/hooks';

/** Picks the case that the archive is filtered by, from those there are and were. */
export function ArchiveCaseScreen({
  navigation,
  route,
}: ScreenProps<'ArchiveCase'>) {
  const { cases, deletedCases } = useRecords();
  const [query, setQuery] = useState('');

  const option = (caseId: Id | undefined) => ({
    role: 'radio' as const,
    checked: caseId === route.params.caseId,
    onPress: () => navigation.popTo('Archive', { caseId }, { merge: true }),
  });
  const group = (title: string, items: DeletedCase[]) =>
    listGroup({
      title,
      items: items.filter(caseSearch(query)),
      keyOf: byId,
      render: ({ id, tag }) => (
        <ChoiceRow {...option(id)} label={tag} title={<Tag>{tag}</Tag>} />
      ),
    });

  return (
    <Screen title="Filter by case">
      <GroupedList
        header={
          <>
            <SearchBox label="Search tag" value={query} onChange={setQuery} />
            <Group>
              <ChoiceRow {...option(undefined)} label="Any case" />
            </Group>
          </>
        }
        groups={[
          group('Cases', inTagOrder(cases)),
          group('Deleted cases', [...deletedCases.values()]),
        ]}
        empty={
          <NoResults
            message="No case matches."
            onShowAll={() => setQuery('')}
          />
        }
      />
    </Screen>
  );
}
