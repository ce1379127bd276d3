import type { ReadArchive } from './archive';
import { type Change, changesTo, update } from './changes';
import type { Day, Instant } from './dates';
import type { Id } from './fields';
import { type Records, SCHEMAS } from './records';

export interface Context {
  now: Instant;
  today: Day;
  newId: () => Id;
  readArchive: ReadArchive;
}

export interface Refusal {
  ok: false;
  /** A sentence for the clerk. */
  reason: string;
}

export type Outcome = { ok: true; changes: Change[] } | Refusal;

/** Checks a rule against the records and says what to change. It changes nothing. */
export type Command<Input> = (
  records: Records,
  input: Input,
  context: Context,
) => Outcome | Promise<Outcome>;

export function accept(...changes: (Change | Change[])[]): Outcome {
  return { ok: true, changes: changes.flat() };
}

export function refuse(reason: string): Refusal {
  return { ok: false, reason };
}

/**
 * Runs a command under the two rules that hold for all of them: nothing is
 * written that could not be loaded again, and new work counts as not backed up.
 */
export async function decide<Input>(
  command: Command<Input>,
  records: Records,
  input: Input,
  context: Context,
): Promise<Outcome> {
  const outcome = await command(records, input, context);
  if (!outcome.ok) return outcome;

  const changes: Change[] = [];
  for (const change of outcome.changes) {
    const { data, error } = SCHEMAS[change.collection].safeParse(change.record);
    if (error)
      return refuse(error.issues.map(({ message }) => message).join(' '));
    changes.push({ ...change, record: data });
  }

  const { backupStatus } = records;
  const isWork = !changes.every(changesTo('backupStatus'));
  if (isWork && backupStatus.changedAt === null) {
    changes.push(
      update('backupStatus', { ...backupStatus, changedAt: context.now }),
    );
  }
  return accept(changes);
}
