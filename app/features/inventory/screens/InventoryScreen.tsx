import { useState } from 'react';

import {
  CASE_STATUSES,
  type CaseStatus,
  caseStatus,
} from '@domain/availability';
import { CATEGORIES, CATEGORY_NAMES } from '@domain/case';
import { findCaseByTypedTag, inTagOrder } from '@domain/lookups';
import { caseSearch } from '@domain/search';
import { type Action, Button } from '@app/components/Button';
import { EmptyState } from '@app/components/EmptyState';
import { LargeTitle } from '@app/components/Frame';
import { byId, GroupedList, listGroup } from '@app/components/GroupedList';
import { NoResults } from '@app/components/NoResults';
import { MoreMenu } from '@app/components/overlays/MoreMenu';
import { Screen } from '@app/components/Screen';
import { SearchBox } from '@app/components/SearchBox';
import { Segmented } from '@app/components/Segmented';
import { useExports } from '@app/features/spreadsheets';
import type { ScreenProps } from '@app/navigation/routes';
import { useRecords } from '@app/store/hooks';

import { CaseRow } from '../components/CaseRow';

const FILTERS = [
  { value: undefined, label: 'All' },
  ...CASE_STATUSES.map(status => ({ value: status, label: status })),
];

export function InventoryScreen({ navigation }: ScreenProps<'Inventory'>) {
  const records = useRecords();
  const { exportCases } = useExports();
  const [query, setQuery] = useState('');
  const [status, setStatus] = useState<CaseStatus>();

  const all = inTagOrder(records.cases);
  const shown = all
    .filter(caseSearch(query))
    .filter(each => !status || caseStatus(records, each) === status);
  const addCase = () => navigation.navigate('CaseEditor');

  function showAll() {
    setQuery('');
    setStatus(undefined);
  }

  function openTag(tag: string) {
    const suitcase = findCaseByTypedTag(records, tag);
    if (!suitcase) return;
    setQuery('');
    navigation.navigate('Case', { caseId: suitcase.id });
  }

  const menu: Action[] = [
    {
      label: 'Import cases',
      icon: 'file-import-outline',
      onPress: () => navigation.navigate('Import'),
    },
    {
      label: 'Export cases',
      icon: 'file-export-outline',
      disabled: all.length === 0,
      onPress: () => exportCases(all),
    },
    {
      label: 'Print labels',
      icon: 'printer-outline',
      disabled: shown.length === 0,
      onPress: () =>
        navigation.navigate('Labels', { caseIds: shown.map(byId) }),
    },
  ];

  return (
    <Screen
      actions={<MoreMenu title="Inventory" actions={menu} />}
      bottomBar={<Button icon="plus" label="Add case" onPress={addCase} />}
    >
      <GroupedList
        header={
          <>
            <LargeTitle>Inventory</LargeTitle>
            {all.length > 0 && (
              <>
                <SearchBox
                  label="Search tag"
                  value={query}
                  onChange={setQuery}
                  onSubmit={openTag}
                />

                <Segmented
                  label="Status"
                  segments={FILTERS}
                  value={status}
                  onChange={setStatus}
                  standsAlone
                />
              </>
            )}
          </>
        }
        groups={CATEGORIES.map(category =>
          listGroup({
            title: CATEGORY_NAMES[category],
            items: shown.filter(each => each.category === category),
            keyOf: byId,
            render: each => (
              <CaseRow suitcase={each} status={caseStatus(records, each)} />
            ),
          }),
        )}
        empty={
          all.length > 0 ? (
            <NoResults message="No case matches." onShowAll={showAll} />
          ) : (
            <EmptyState
              icon="bag-suitcase-outline"
              message="No cases yet."
              actions={[{ label: 'Add your first case', onPress: addCase }]}
            />
          )
        }
      />
    </Screen>
  );
}
