import { useState } from 'react';

import { caseStatus } from '@domain/availability';
import { daysBetween } from '@domain/dates';
import { bookingsOf, holderOf, holdsOf } from '@domain/lookups';
import { ActionGroup } from '@app/components/ActionGroup';
import { type Action, Button } from '@app/components/Button';
import { GoneScreen } from '@app/components/GoneScreen';
import { Group } from '@app/components/Group';
import { MoreMenu } from '@app/components/overlays/MoreMenu';
import { Screen } from '@app/components/Screen';
import { ScrollBody } from '@app/components/ScrollBody';
import { HoldRow, PlaceHoldDialog } from '@app/features/holds';
import { RentalRow } from '@app/features/rentals';
import { useToday } from '@app/hooks/useToday';
import type { ScreenProps } from '@app/navigation/routes';
import { useRecords } from '@app/store/hooks';

import { BookingStrip } from '../components/BookingStrip';
import { PastHolds, PastRentals } from '../components/CaseHistory';
import { CaseSummary } from '../components/CaseSummary';
import { DeleteCaseDialog } from '../components/DeleteCaseDialog';

export function CaseScreen({ navigation, route }: ScreenProps<'Case'>) {
  const { caseId } = route.params;
  const records = useRecords();
  const today = useToday();
  const [dialog, setDialog] = useState<'hold' | 'delete'>();

  const suitcase = records.cases.get(caseId);
  if (!suitcase) return <GoneScreen record="Case" />;
  const holder = holderOf(records, caseId);
  const holds = holdsOf(records, caseId);
  const bookings = bookingsOf(records, caseId);
  const others = bookings
    .filter(booking => booking !== holder)
    .sort((a, b) => daysBetween(b.departDate, a.departDate));

  const actions: Action[] = [
    {
      label: 'Duplicate',
      icon: 'content-copy',
      onPress: () => navigation.navigate('CaseEditor', { copyOf: caseId }),
    },
    {
      label: 'Print label',
      icon: 'printer-outline',
      onPress: () => navigation.navigate('Labels', { caseIds: [caseId] }),
    },
    {
      label: 'Delete',
      icon: 'trash-can-outline',
      tone: 'red',
      onPress: () => setDialog('delete'),
    },
  ];

  return (
    <Screen
      title="Case"
      actions={<MoreMenu title="Case" actions={actions} />}
      bottomBar={
        <>
          {!holder && (
            <Button
              kind="tinted"
              label="Place hold"
              onPress={() => setDialog('hold')}
            />
          )}
          <Button
            label="Edit"
            onPress={() => navigation.navigate('CaseEditor', { caseId })}
          />
        </>
      }
    >
      <ScrollBody>
        <CaseSummary
          suitcase={suitcase}
          status={caseStatus(records, suitcase)}
        />
        {holder && (
          <Group title="Out with">
            <RentalRow rental={holder} today={today} />
          </Group>
        )}
        {holds.length > 0 && (
          <Group title="Open holds">
            {holds.map(hold => (
              <HoldRow key={hold.id} hold={hold} />
            ))}
          </Group>
        )}
        <Group title="Coming weeks">
          <BookingStrip bookings={bookings} today={today} />
          {others.map(booking => (
            <RentalRow key={booking.id} rental={booking} today={today} />
          ))}
        </Group>
        <PastRentals caseId={caseId} today={today} />
        <PastHolds caseId={caseId} today={today} />
        <ActionGroup actions={actions} />
      </ScrollBody>
      {dialog === 'hold' && (
        <PlaceHoldDialog
          suitcase={suitcase}
          onDismiss={() => setDialog(undefined)}
        />
      )}
      {dialog === 'delete' && (
        <DeleteCaseDialog
          suitcase={suitcase}
          onDismiss={() => setDialog(undefined)}
        />
      )}
    </Screen>
  );
}
