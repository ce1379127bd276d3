import { type Command, decide, type Outcome, refuse } from '@domain/command';
import { dayOf } from '@domain/dates';
import { NO_RECORDS } from '@domain/records';
import { type Repository, UnreadableRecords } from '@app/services/Repository';

import { counterSlice } from './counterSlice';
import type { Thunk } from './createStore';

const { loaded, loadFailed, saved } = counterSlice.actions;

/** Answers whether the records could be opened. */
export const loadRecords =
  (): Thunk<boolean> =>
  (dispatch, _, { repository, inTurn }) =>
    inTurn(async () => {
      try {
        dispatch(loaded(await repository.load()));
        return true;
      } catch (error) {
        const why = error instanceof UnreadableRecords ? error.why : 'failed';
        const detail = error instanceof Error ? error.message : String(error);
        dispatch(loadFailed({ why, detail }));
        return false;
      }
    });

/** The one path for every change. Rejects, with nothing changed, if storage fails. */
export const runCommand =
  <Input>(command: Command<Input>, input: Input): Thunk<Outcome> =>
  (dispatch, getState, { repository, inTurn, now, newId }) => {
    const askedIn = getState().epoch;
    return inTurn(async () => {
      const { epoch, records } = getState();
      if (epoch !== askedIn)
        return refuse(
          'All records were replaced first, so that was not saved.',
        );

      const moment = now();
      const outcome = await decide(command, records, input, {
        now: moment.toISOString(),
        today: dayOf(moment),
        newId,
        readArchive: repository.readArchive,
      });
      if (outcome.ok && outcome.changes.length > 0) {
        await repository.save(outcome.changes);
        dispatch(saved(outcome.changes));
      }
      return outcome;
    });
  };

export const replaceRecords =
  (batches: Parameters<Repository['replace']>[0]): Thunk<void> =>
  (dispatch, _, { repository, inTurn }) =>
    inTurn(async () => {
      dispatch(loaded(await repository.replace(batches)));
    });

export const eraseRecords =
  (): Thunk<void> =>
  (dispatch, _, { repository, inTurn }) =>
    inTurn(async () => {
      await repository.clear();
      dispatch(loaded(NO_RECORDS));
    });
