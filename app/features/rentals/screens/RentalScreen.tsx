import { useState } from 'react';

import { handoffObstacle } from '@domain/availability';
import { historyOf } from '@domain/lookups';
import { ActionGroup } from '@app/components/ActionGroup';
import type { Action } from '@app/components/Button';
import { GoneScreen } from '@app/components/GoneScreen';
import { MoreMenu } from '@app/components/overlays/MoreMenu';
import { Screen } from '@app/components/Screen';
import { ScrollBody } from '@app/components/ScrollBody';
import { useToday } from '@app/hooks/useToday';
import type { ScreenProps } from '@app/navigation/routes';
import { useRecords } from '@app/store/hooks';

import { DeleteRentalDialog } from '../components/DeleteRentalDialog';
import { HandoffNotice } from '../components/HandoffNotice';
import { LOST_CASE_ACTION, LostCaseDialog } from '../components/LostCaseDialog';
import { NextStep } from '../components/NextStep';
import { RentalDetails } from '../components/RentalDetails';

export function RentalScreen({ navigation, route }: ScreenProps<'Rental'>) {
  const { rentalId } = route.params;
  const records = useRecords();
  const today = useToday();
  const [dialog, setDialog] = useState<'delete' | 'lost'>();

  const rental = records.rentals.get(rentalId);
  if (!rental) return <GoneScreen record="Rental" />;
  const isAssigned = rental.status === 'assigned';
  const obstacle = isAssigned
    ? handoffObstacle(records, rental, today)
    : undefined;

  const dates: Action = {
    label: 'Change dates',
    icon: 'calendar-edit',
    onPress: () => navigation.navigate('ChangeDates', { rentalId }),
  };
  const swap: Action = {
    label: 'Swap case',
    icon: 'swap-horizontal',
    onPress: () => navigation.navigate('Matcher', { rentalId }),
  };
  const lost: Action = {
    ...LOST_CASE_ACTION,
    onPress: () => setDialog('lost'),
  };
  const remove: Action = {
    label: 'Delete',
    icon: 'trash-can-outline',
    tone: 'red',
    onPress: () => setDialog('delete'),
  };
  const actions = {
    draft: [remove],
    assigned: [dates, swap, remove],
    handed_out: [dates, lost, remove],
    returned: [remove],
  }[rental.status];

  return (
    <Screen
      title="Rental"
      actions={<MoreMenu title="Rental" actions={actions} />}
      bottomBar={
        <NextStep rental={rental} isBlocked={obstacle !== undefined} />
      }
    >
      <ScrollBody>
        <RentalDetails
          rental={rental}
          events={historyOf(records, rentalId)}
          notice={
            isAssigned &&
            obstacle && <HandoffNotice booking={rental} obstacle={obstacle} />
          }
        />
        <ActionGroup actions={actions} />
      </ScrollBody>
      {dialog === 'delete' && (
        <DeleteRentalDialog
          rental={rental}
          onDismiss={() => setDialog(undefined)}
        />
      )}
      {dialog === 'lost' && (
        <LostCaseDialog
          rentalId={rentalId}
          onDismiss={() => setDialog(undefined)}
        />
      )}
    </Screen>
  );
}
