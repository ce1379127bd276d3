import { chooseCase } from '@domain/commands/bookings';
import { saveCase } from '@domain/commands/cases';
import { handOut } from '@domain/commands/handoff';
import { releaseHold } from '@domain/commands/holds';
import { saveJourney } from '@domain/commands/journeys';
import { closeRental, takeBack } from '@domain/commands/returns';
import { historyOf } from '@domain/lookups';
import { createRepository } from '@app/storage/createRepository';
import { createStore } from '@app/store/createStore';
import { loadRecords, runCommand } from '@app/store/thunks';

import { aCase, aJourney, CLEAN, PAPERWORK } from './builders';
import { memoryStore } from './memoryStore';

/** Launches the app without its screens: the real store, queue and repository. */
export async function openCounter(storage = memoryStore(), idPrefix = 'id') {
  let ids = 0;
  const newId = () => `${idPrefix}-${++ids}`;
  const repository = createRepository(storage);
  const store = createStore({
    repository,
    newId,
    now: () => new Date(`${counter.today}T12:00`),
  });
  const rental = id => counter.records.rentals.get(id);
  const readingFor = id => ({
    tag: rental(id)?.caseTerms?.tag ?? 'none',
    method: 'scanned',
  });

  async function readAll(collection, query = {}) {
    const all = [];
    for await (const { rows } of repository.readArchive(collection, query))
      all.push(...rows);
    return all;
  }

  const counter = {
    today: '2027-06-10',
    storage,
    repository,
    store,
    newId,
    rental,
    get records() {
      return store.getState().records;
    },
    holds: () => [...counter.records.holds.values()],
    history: id => historyOf(counter.records, id),
    closed: query => readAll('closedRentals', query),
    released: () => readAll('releasedHolds'),
    everything: async () => ({
      ...counter.records,
      closed: await counter.closed(),
      released: await counter.released(),
    }),
    relaunch: () => openCounter(storage, `${idPrefix}r`),

    /** Gives the outcome, whatever it is. */
    run: (command, input) => store.dispatch(runCommand(command, input)),
    /** Throws on a refusal. */
    async must(command, input) {
      const outcome = await counter.run(command, input);
      if (!outcome.ok) throw new Error(outcome.reason);
    },

    async addCase(fields, id = newId()) {
      await counter.must(saveCase, { id, details: aCase(fields) });
      return id;
    },
    editCase: (id, fields) =>
      counter.must(saveCase, {
        id,
        details: { ...counter.records.cases.get(id), ...fields },
      }),
    async takeIn(fields, id = newId()) {
      await counter.must(saveJourney, { id, journey: aJourney(fields) });
      return id;
    },
    async book(caseId, fields) {
      const rentalId = await counter.takeIn(fields);
      await counter.must(chooseCase, { rentalId, caseId });
      return rentalId;
    },
    handOut: (rentalId, fields) =>
      counter.must(handOut, {
        rentalId,
        paperwork: PAPERWORK,
        reading: readingFor(rentalId),
        ...fields,
      }),
    takeBack: (rentalId, inspection = CLEAN, fields = {}) =>
      counter.must(takeBack, {
        rentalId,
        inspection,
        accessoriesIn: [],
        reading: readingFor(rentalId),
        ...fields,
      }),
    /** Books the case, hands it out and takes it back. */
    async rent(caseId, journey, inspection) {
      const rentalId = await counter.book(caseId, journey);
      await counter.handOut(rentalId);
      await counter.takeBack(rentalId, inspection);
      return rentalId;
    },
    close: rentalId => counter.must(closeRental, rentalId),
    release: (hold, note = 'Mended') =>
      counter.must(releaseHold, { holdId: hold.id, note }),
  };
  await store.dispatch(loadRecords());
  return counter;
}
