import { useMemo, useState } from 'react';

import { formatCount } from '@domain/plural';
import { rentalSearch } from '@domain/search';
import { ArchiveStatus } from '@app/components/ArchiveStatus';
import { IconButton } from '@app/components/Button';
import { EmptyState } from '@app/components/EmptyState';
import { LargeTitle } from '@app/components/Frame';
import { byId, GroupedList, listGroup } from '@app/components/GroupedList';
import { NoResults } from '@app/components/NoResults';
import { Screen } from '@app/components/Screen';
import { SearchBox } from '@app/components/SearchBox';
import { RentalRow } from '@app/features/rentals';
import { useExports } from '@app/features/spreadsheets';
import { useArchive } from '@app/hooks/useArchive';
import { useToday } from '@app/hooks/useToday';
import type { ScreenProps } from '@app/navigation/routes';
import { useCounter } from '@app/store/hooks';

import { ArchiveFilters } from '../components/ArchiveFilters';

export function ArchiveScreen({
  navigation,
  route: { params: query = {} },
}: ScreenProps<'Archive'>) {
  const today = useToday();
  const closedCount = useCounter(({ records }) => records.closedCount);
  const { exportArchive } = useExports();
  const [search, setSearch] = useState('');
  const matches = useMemo(() => rentalSearch(search), [search]);
  const reading = useArchive('closedRentals', { ...query, matches, step: 8 });

  const isFiltered = search !== '' || Object.values(query).some(Boolean);
  const found = `${formatCount(reading.rows.length)}${reading.status === 'done' ? '' : '+'}`;

  function showAll() {
    setSearch('');
    navigation.replaceParams({});
  }

  if (closedCount === 0) {
    return (
      <Screen>
        <GroupedList
          header={<LargeTitle>Archive</LargeTitle>}
          groups={[]}
          empty={
            <EmptyState
              icon="archive-outline"
              message="No closed rentals yet."
              detail="Close a returned rental and it is kept here."
            />
          }
        />
      </Screen>
    );
  }

  return (
    <Screen
      actions={
        <IconButton
          label="Export archive"
          icon="file-export-outline"
          onPress={() => exportArchive(query, matches)}
        />
      }
    >
      <GroupedList
        initialRowCount={7}
        header={
          <>
            <LargeTitle>Archive</LargeTitle>
            <SearchBox
              label="Search traveller or tag"
              value={search}
              onChange={setSearch}
            />
            <ArchiveFilters
              query={query}
              onChange={change => navigation.setParams(change)}
              onClear={showAll}
            />
          </>
        }
        groups={[
          listGroup({
            title: 'Closed',
            count: isFiltered ? found : formatCount(closedCount),
            items: reading.rows,
            keyOf: byId,
            render: rental => <RentalRow rental={rental} today={today} />,
          }),
        ]}
        onEndReached={reading.status === 'paused' ? reading.more : undefined}
        footer={<ArchiveStatus reading={reading} />}
        empty={
          reading.status === 'done' ? (
            <NoResults
              message="No closed rental matches."
              onShowAll={showAll}
            />
          ) : undefined
        }
      />
    </Screen>
  );
}
