import { type Day, dayOf, formatTrip } from '@domain/dates';
import type { Id } from '@domain/fields';
import { ArchiveStatus } from '@app/components/ArchiveStatus';
import { Group } from '@app/components/Group';
import { ActionRow, LinkRow, Row } from '@app/components/Row';
import { RentalRow } from '@app/features/rentals';
import { useArchive } from '@app/hooks/useArchive';
import { useStack } from '@app/navigation/routes';

const LATEST = 4;

interface Props {
  caseId: Id;
  today: Day;
}

export function PastRentals({ caseId, today }: Props) {
  const stack = useStack();
  const reading = useArchive('closedRentals', { caseId, step: LATEST });
  const { rows, status } = reading;
  return (
    <>
      <Group title="Past rentals">
        {rows.slice(0, LATEST).map(rental => (
          <RentalRow key={rental.id} rental={rental} today={today} />
        ))}
        {rows.length >= LATEST && (
          <LinkRow
            title="See all in the archive"
            titleColour="accent"
            onPress={() => stack.navigate('Archive', { caseId })}
          />
        )}
        {rows.length === 0 && status === 'done' && (
          <Row title="None yet" titleColour="secondary" />
        )}
      </Group>
      <ArchiveStatus reading={reading} />
    </>
  );
}

export function PastHolds({ caseId, today }: Props) {
  const reading = useArchive('releasedHolds', { caseId, step: LATEST });
  return (
    <>
      {reading.rows.length > 0 && (
        <Group title="Past damage and holds">
          {reading.rows.map(
            ({ id, reason, releaseNote, openedAt, releasedAt }) => (
              <Row
                key={id}
                icon="wrench-check-outline"
                title={reason}
                detail={`${formatTrip({ departDate: dayOf(openedAt), returnDate: dayOf(releasedAt) }, today)} · ${releaseNote}`}
              />
            ),
          )}
          {reading.status === 'paused' && (
            <ActionRow label="Show earlier holds" onPress={reading.more} />
          )}
        </Group>
      )}
      <ArchiveStatus reading={reading} />
    </>
  );
}
