import dayjs from 'dayjs';

import { importCases } from '@domain/commands/cases';
import { releaseHold } from '@domain/commands/holds';
import { noteBackup, saveSettings } from '@domain/commands/settings';
import { addDays, dayOf } from '@domain/dates';
import { caseWithTag, holdsOf } from '@domain/lookups';
import { DEFAULT_SETTINGS } from '@domain/settings';
import type { Services } from '@app/services/Services';
import { createStore } from '@app/store/createStore';
import { eraseRecords, loadRecords, runCommand } from '@app/store/thunks';

import { SAMPLE_CASES } from './cases';
import { playTrip, type RunOn } from './playTrip';
import { SAMPLE_TRIPS } from './trips';

const SETTINGS = {
  ...DEFAULT_SETTINGS,
  counterName: 'Harbour Station Luggage',
  terms:
    'Return the case by closing time on the return date. Each further day is charged at the daily rate.\nThe deposit comes back in full once the case and its pieces pass inspection.',
};

/** Plays two months of a small counter, up to today. Asks before replacing anything. */
export async function loadSample({ repository, newId, now }: Services) {
  const today = dayOf(now());
  let clock = now();
  let minutes = 0;
  const store = createStore({ repository, newId, now: () => clock });
  const records = () => store.getState().records;

  const isFresh =
    (await store.dispatch(loadRecords())) &&
    Object.values(records().backupStatus).every(at => at === null);
  if (
    !isFresh &&
    !confirm('Replace the records in this browser with the sample counter?')
  )
    return;
  await store.dispatch(eraseRecords());

  const run: RunOn = async (day, command, input) => {
    minutes += 4;
    clock = dayjs(day < today ? day : addDays(today, -1))
      .hour(9)
      .minute(minutes)
      .toDate();
    const outcome = await store.dispatch(runCommand(command, input));
    if (!outcome.ok) throw new Error(outcome.reason);
  };

  const opening = addDays(today, -70);
  await run(opening, saveSettings, SETTINGS);
  await run(
    opening,
    importCases,
    SAMPLE_CASES.map(details => ({ id: newId(), details })),
  );

  for (const [
    traveller,
    destination,
    tag,
    departs,
    days,
    status,
    damage,
  ] of SAMPLE_TRIPS) {
    const suitcase = caseWithTag(records(), tag);
    const returnDate = addDays(today, departs + days - 1);
    const journey = {
      traveller,
      destination,
      contact: `+1 202 555 01${10 + days}`,
      departDate: addDays(today, departs),
      returnDate,
      clothingDays: days,
      shoePairs: 1,
      techItems: 2,
      needCabin: suitcase?.cabinSize ?? true,
      needRough: suitcase?.roughReady ?? false,
    };
    await playTrip(run, {
      rentalId: newId(),
      journey,
      suitcase,
      status,
      damage: damage?.reason,
    });
    const [hold] = holdsOf(records(), suitcase?.id ?? '');
    if (hold && damage?.repair)
      await run(addDays(returnDate, 2), releaseHold, {
        holdId: hold.id,
        note: damage.repair,
      });
  }
  await run(today, noteBackup, clock.toISOString());
}
