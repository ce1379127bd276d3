import { useMemo, useState } from 'react';

import { byUrgency, type Urgency, urgencyOf } from '@domain/lateness';
import { STATUS_NAMES, STATUSES } from '@domain/rental';
import { rentalSearch } from '@domain/search';
import { Button } from '@app/components/Button';
import { EmptyState } from '@app/components/EmptyState';
import { Frame, LargeTitle } from '@app/components/Frame';
import { byId, GroupedList, listGroup } from '@app/components/GroupedList';
import { NoResults } from '@app/components/NoResults';
import { SearchBox } from '@app/components/SearchBox';
import { BackupReminder } from '@app/features/backup';
import { RentalRow } from '@app/features/rentals';
import { useToday } from '@app/hooks/useToday';
import type { ScreenProps } from '@app/navigation/routes';
import { useRecords } from '@app/store/hooks';

import { FirstRun } from '../components/FirstRun';
import { HeaderLinks, Wordmark } from '../components/HomeHeader';
import { TodayTiles } from '../components/TodayTiles';
import { useTagLookup } from '../useTagLookup';

export function JourneysScreen({ navigation }: ScreenProps<'Journeys'>) {
  const { rentals, cases } = useRecords();
  const today = useToday();
  const lookup = useTagLookup();
  const [query, setQuery] = useState('');
  const [tile, setTile] = useState<Urgency>();

  const all = useMemo(() => [...rentals.values()].sort(byUrgency), [rentals]);
  const under = (urgency: Urgency) =>
    all.filter(rental => urgencyOf(rental, today) === urgency);
  const shown = (tile ? under(tile) : all).filter(rentalSearch(query));
  const newJourney = () => navigation.navigate('Intake');

  function showAll() {
    setQuery('');
    setTile(undefined);
  }

  return (
    <Frame
      lead={<Wordmark />}
      actions={<HeaderLinks />}
      bottomBar={
        <>
          <Button
            kind="tinted"
            icon="barcode-scan"
            label="Scan tag"
            onPress={lookup.scan}
          />
          <Button icon="plus" label="New journey" onPress={newJourney} />
        </>
      }
    >
      <GroupedList
        initialRowCount={7}
        header={
          <>
            <LargeTitle>Journeys</LargeTitle>
            <SearchBox
              label="Search traveller or tag"
              value={query}
              onChange={setQuery}
              onSubmit={input => lookup.openTypedTag(input) && setQuery('')}
            />
            {cases.size + rentals.size > 0 && (
              <TodayTiles
                countOf={urgency => under(urgency).length}
                chosen={tile}
                onChoose={setTile}
              />
            )}
            <BackupReminder />
            {cases.size === 0 && <FirstRun />}
          </>
        }
        groups={STATUSES.map(status =>
          listGroup({
            title: STATUS_NAMES[status],
            items: shown.filter(rental => rental.status === status),
            keyOf: byId,
            render: rental => <RentalRow rental={rental} today={today} />,
          }),
        )}
        empty={
          rentals.size > 0 ? (
            <NoResults message="No open rental matches." onShowAll={showAll} />
          ) : (
            <EmptyState
              icon="airplane-takeoff"
              message="No open rentals. Start a journey."
              actions={[{ label: 'Start a journey', onPress: newJourney }]}
            />
          )
        }
      />
      {lookup.overlays}
    </Frame>
  );
}
