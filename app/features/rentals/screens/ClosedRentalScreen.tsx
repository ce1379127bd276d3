import { useCallback, useState } from 'react';

import type { ClosedRental } from '@domain/rental';
import { ActionGroup } from '@app/components/ActionGroup';
import { ArchiveStatus } from '@app/components/ArchiveStatus';
import { GoneScreen } from '@app/components/GoneScreen';
import { Screen } from '@app/components/Screen';
import { ScrollBody } from '@app/components/ScrollBody';
import { useArchive } from '@app/hooks/useArchive';
import type { ScreenProps } from '@app/navigation/routes';

import { DeleteRentalDialog } from '../components/DeleteRentalDialog';
import { RentalDetails } from '../components/RentalDetails';

export function ClosedRentalScreen({ route }: ScreenProps<'ClosedRental'>) {
  const { id, caseId, departDate } = route.params;
  const [isDeleting, setDeleting] = useState(false);
  const matches = useCallback((rental: ClosedRental) => rental.id === id, [id]);
  const reading = useArchive('closedRentals', {
    caseId,
    from: departDate,
    to: departDate,
    step: 1,
    matches,
  });

  const [rental] = reading.rows;
  if (!rental && reading.status === 'done')
    return <GoneScreen record="Rental" />;
  return (
    <Screen title="Rental">
      <ScrollBody>
        {rental ? (
          <>
            <RentalDetails rental={rental} events={rental.events} />
            <ActionGroup
              actions={[
                {
                  label: 'Delete',
                  icon: 'trash-can-outline',
                  tone: 'red',
                  onPress: () => setDeleting(true),
                },
              ]}
            />
            {isDeleting && (
              <DeleteRentalDialog
                rental={rental}
                onDismiss={() => setDeleting(false)}
              />
            )}
          </>
        ) : (
          <ArchiveStatus reading={reading} />
        )}
      </ScrollBody>
    </Screen>
  );
}
