import { addDays } from '@domain/dates';

import { CLEAN, DAMAGED } from './builders';
import { openCounter } from './counter';
import { memoryStore } from './memoryStore';

async function build() {
  const counter = await openCounter(memoryStore(), 'past');
  for (const id of ['a', 'b', 'rare'])
    await counter.addCase({ tag: id.toUpperCase() }, id);
  for (let index = 0; index < 150; index++) {
    const departDate = addDays('2026-01-01', index * 3);
    const caseId = index === 20 ? 'rare' : 'ab'[index % 2];
    const journey = {
      traveller: `Émilie ${index}.`,
      departDate,
      returnDate: addDays(departDate, index % 40),
    };
    counter.today = departDate;
    await counter.close(
      await counter.rent(caseId, journey, index % 10 ? CLEAN : DAMAGED),
    );
    if (caseId !== 'rare' && index % 10 === 0)
      await counter.release(counter.holds().at(-1));
  }
  counter.today = '2027-06-10';
  await counter.handOut(await counter.book('b', { traveller: 'Still Away' }));
  return counter.storage.values;
}

let values;

/** 150 closed rentals over many pages. Case `a` is free, `b` is out, and `rare` has long been on hold. */
export async function openBusyCounter() {
  values ??= await build();
  return openCounter(memoryStore(values));
}
