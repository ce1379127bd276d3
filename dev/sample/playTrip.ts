import type { Case } from '@domain/case';
import type { Command } from '@domain/command';
import { chooseCase } from '@domain/commands/bookings';
import { handOut } from '@domain/commands/handoff';
import { saveJourney } from '@domain/commands/journeys';
import { closeRental, takeBack } from '@domain/commands/returns';
import type { Day } from '@domain/dates';
import type { Id } from '@domain/fields';
import type { Inspection } from '@domain/inspection';
import type { Journey, Status } from '@domain/rental';

/** Runs a command as if on the given day, and throws if it is refused. */
export type RunOn = <Input>(
  day: Day,
  command: Command<Input>,
  input: Input,
) => Promise<void>;

interface Plot {
  rentalId: Id;
  journey: Journey;
  suitcase: Case | undefined;
  status: Status;
  damage?: string;
}

/** Takes a journey through the real commands as far as the given status. */
export async function playTrip(
  run: RunOn,
  { rentalId, journey, suitcase, status, damage }: Plot,
) {
  const { departDate, returnDate } = journey;
  await run(departDate, saveJourney, { id: rentalId, journey });
  if (!suitcase || status === 'draft') return;

  await run(departDate, chooseCase, { rentalId, caseId: suitcase.id });
  if (status === 'assigned') return;

  const { tag, pieces } = suitcase;
  const reading = { tag, method: 'scanned' } as const;
  const paperwork = {
    depositAmount: '50.00',
    depositNote: 'Cash, in the drawer',
    agreementSigned: true,
    accessoriesOut: pieces,
  };
  await run(departDate, handOut, { rentalId, paperwork, reading });
  if (status === 'handed_out') return;

  const inspection: Inspection = {
    shell: 'pass',
    zipper: 'pass',
    wheels: damage ? 'fail' : 'pass',
    handle: 'pass',
    notes: {},
    outcome: damage ? 'exception' : 'clean',
    reason: damage ?? null,
  };
  await run(returnDate, takeBack, {
    rentalId,
    reading,
    inspection,
    accessoriesIn: pieces,
  });
  if (status === 'closed') await run(returnDate, closeRental, rentalId);
}
