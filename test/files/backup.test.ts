import { deleteCase } from '@domain/commands/deletion';
import { noteBackup, saveSettings } from '@domain/commands/settings';
import { backUp } from '@app/features/backup/backUp';
import { checkBackup, readBackup } from '@app/features/backup/readBackup';
import { eraseRecords, replaceRecords } from '@app/store/thunks';

import { aFile, textOf } from '../support/builders';
import { openBusyCounter } from '../support/busyCounter';
import { openCounter } from '../support/counter';
import { dice } from '../support/dice';
import { expectAllOrNothing } from '../support/faults';
import { randomMove } from '../support/moves';

const ignore = () => {};

async function backupOf(counter) {
  let text;
  const save = async file => Boolean((text = await textOf(file)));
  const { createdAt } = await counter.store.dispatch(backUp({ save }, ignore));
  await counter.must(noteBackup, createdAt);
  return text;
}

const restore = (counter, content) =>
  counter.store.dispatch(replaceRecords(readBackup(aFile(content), ignore)));

async function smallCounter() {
  const counter = await openCounter();
  await counter.close(
    await counter.rent(await counter.addCase(), { traveller: 'Zenobia' }),
  );
  return counter;
}

let backup;
beforeAll(async () => (backup = await backupOf(await openBusyCounter())));

test('back up, delete all data, restore: the same records', async () => {
  const counter = await openBusyCounter();
  await counter.must(saveSettings, {
    ...counter.records.settings,
    terms: 'Line one\nСтрока 二 🧳',
  });
  await counter.must(deleteCase, 'a');
  const text = await backupOf(counter);
  const before = await counter.everything();
  await counter.store.dispatch(eraseRecords());

  expect(await checkBackup(aFile(text), ignore)).toMatchObject({
    closedCount: 150,
    cases: before.cases,
  });
  await restore(counter, text);
  expect(await counter.everything()).toEqual(before);
  expect(await (await counter.relaunch()).everything()).toEqual(before);
  expect(
    await counter.closed({ caseId: 'rare', from: '2026-03-02' }),
  ).toHaveLength(1);
});

test('whatever commands leave behind can be restored, and worked on afterwards', async () => {
  const counter = await openCounter();
  const roll = dice(11);
  for (let step = 1; step <= 600; step++) {
    const { command, input } = randomMove(
      counter,
      await counter.closed(),
      roll,
    );
    await counter.run(command, input);
    if (step % 20 > 0) continue;
    const text = await backupOf(counter);
    const before = await counter.everything();
    await restore(counter, text);
    expect(await (await counter.relaunch()).everything()).toEqual(before);
  }
});

test('a backup that an editor saved with a byte order mark and CRLF is the same backup', async () => {
  const resaved = `\uFEFF${backup.replaceAll('\n', '\r\n')}\r\n`;
  expect(await checkBackup(aFile(resaved), ignore)).toEqual(
    await checkBackup(aFile(backup), ignore),
  );
});

/** Edits the lines between the header and the end, and keeps the count true. */
const edited = change => text => {
  const [header, ...lines] = text.trim().split('\n');
  const records = change(lines.slice(0, -1));
  return [header, ...records, `["end",${records.length}]`].join('\n');
};
const without = pattern =>
  edited(lines => lines.filter(line => !pattern.test(line)));
const copiesOf = (pattern, rename) =>
  edited(lines => [
    ...lines,
    ...lines.filter(line => pattern.test(line)).map(rename),
  ]);

test.each([
  ['is empty', () => '', 'not a Valise backup'],
  ['is a spreadsheet', () => 'Tag,Category\nC-1,cabin', 'not a Valise backup'],
  ['is a picture', () => Buffer.alloc(3_000_000, 0xff), 'not a Valise backup'],
  [
    'is another app’s',
    () => '{"format":"other","version":1}',
    'not a Valise backup',
  ],
  ['is newer', () => '{"format":"valise-backup","version":2}', 'newer Valise'],
  ['is cut mid-line', text => text.slice(0, -500), 'cut short'],
  [
    'is cut at a line’s end',
    text => text.replace(/\["end".*\n/, ''),
    'cut short',
  ],
  [
    'is cut inside a letter',
    text => Buffer.from(text.slice(0, text.indexOf('É') + 1)).subarray(0, -1),
    'cut short',
  ],
  ['lost a line', text => text.replace(/\["closedRentals".*\n/, ''), 'damaged'],
  ['goes on after its end', text => text + text, 'damaged'],
  [
    'has an invalid record',
    text => text.replace('"capacityL":40', '"capacityL":4000'),
    'at line 3',
  ],
  [
    'repeats a tag',
    text => text.replace('"tag":"A"', '"tag":"rare"'),
    'two cases have the tag',
  ],
  [
    'repeats a record',
    copiesOf(/^\["releasedHolds/, line => line),
    'there twice',
  ],
  [
    'has a case out twice',
    copiesOf(/^\["(rentals|events)/, line => line.replaceAll('past-', 'copy-')),
    'B is booked twice',
  ],
  ['lacks a case', without(/^\["cases",\{"id":"a"/), 'case is missing'],
  ['lacks a rental', without(/^\["rentals/), 'rental is missing'],
  ['lacks an event', without(/^\["events.*"created"/), 'history is incomplete'],
  ['lacks the settings', without(/^\["settings/), 'settings are missing'],
])(
  'a file that %s is refused, and the present records stay',
  async (_, spoil, cause) => {
    const counter = await smallCounter();
    const stored = new Map(counter.storage.values);
    await expect(checkBackup(aFile(spoil(backup)), ignore)).rejects.toThrow(
      cause,
    );
    await expect(restore(counter, spoil(backup))).rejects.toThrow(cause);
    expect(counter.storage.values).toEqual(stored);
  },
);

test('a file past the limit is refused unread', async () => {
  await expect(checkBackup({ size: 2 ** 30 + 1 }, ignore)).rejects.toThrow(
    'over 1 GB',
  );
});

test('a restore is all or nothing, whichever storage call fails', async () => {
  const { storage } = await smallCounter();
  await expectAllOrNothing(storage.values, counter => restore(counter, backup));
});

test('what a restore replaced is removed, by the next save at the latest', async () => {
  const counter = await smallCounter();
  const stored = () => [...counter.storage.values].join();
  counter.storage.fails = name => name === 'removeMany';
  await restore(counter, backup);
  expect(stored()).toContain('Zenobia');
  counter.storage.fails = () => false;
  await (await counter.relaunch()).takeIn();
  expect(stored()).not.toContain('Zenobia');
});
