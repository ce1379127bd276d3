import { DAMAGED, june, PAPERWORK } from '../support/builders';
import { openCounter } from '../support/counter';

let counter, caseId, ana;
beforeEach(async () => {
  counter = await openCounter();
  caseId = await counter.addCase();
  ana = await counter.book(caseId, june(10, 15));
});

const typed = tag => ({ reading: { tag, method: 'typed' } });

test('needs the agreement', async () => {
  const paperwork = { ...PAPERWORK, agreementSigned: false };
  await expect(counter.handOut(ana, { paperwork })).rejects.toThrow(
    'agreement',
  );
});

test('needs the right tag, and says what was read', async () => {
  await expect(counter.handOut(ana, typed('C-0099'))).rejects.toThrow(
    /^Tag does not match assigned case\.\sRead C-0099/,
  );
  expect(counter.rental(ana).status).toBe('assigned');
});

test('takes a deposit of 0, and records how the tag was read', async () => {
  await counter.handOut(ana, {
    ...typed('c-0042'),
    paperwork: { ...PAPERWORK, depositAmount: '0' },
  });
  expect(counter.rental(ana)).toMatchObject({
    status: 'handed_out',
    depositAmount: '0.00',
  });
  expect(counter.history(ana).at(-1)).toMatchObject({
    type: 'handoff',
    detail: 'Handoff of C-0042, tag typed',
  });
});

test('verifies against the case’s current tag', async () => {
  await counter.editCase(caseId, { tag: 'C-1000' });
  await expect(counter.handOut(ana, typed('C-0042'))).rejects.toThrow(
    'does not match',
  );
  await counter.handOut(ana, typed('C-1000'));
  await expect(counter.editCase(caseId, { tag: 'C-2000' })).rejects.toThrow(
    'while the case is out',
  );
});

test('is refused once the case is retired', async () => {
  await counter.editCase(caseId, { retired: true });
  await expect(counter.handOut(ana)).rejects.toThrow('C-0042 is retired.');
});

describe('when Ben has the same case for 16–20 June', () => {
  let ben;
  beforeEach(
    async () =>
      (ben = await counter.book(caseId, { traveller: 'Ben', ...june(16, 20) })),
  );

  test('he can’t have it while Ana does, nor while it is on hold, and stays Assigned', async () => {
    await counter.handOut(ana);
    counter.today = '2027-06-16';
    await expect(counter.handOut(ben)).rejects.toThrow(
      'handed out to Ana, due 15 Jun 2027',
    );
    await counter.takeBack(ana, DAMAGED);
    await expect(counter.handOut(ben)).rejects.toThrow('on hold');
    expect(counter.rental(ben).status).toBe('assigned');
  });

  test('Ana may collect early, but he may not', async () => {
    counter.today = '2027-06-09';
    await expect(counter.handOut(ben)).rejects.toThrow('booked by Ana');
    await counter.handOut(ana);
  });

  test('Ana’s expired booking is refused during his dates', async () => {
    counter.today = '2027-06-16';
    await expect(counter.handOut(ana)).rejects.toThrow('booked by Ben');
  });

  test('Ana’s expired booking does not block his handoff', async () => {
    counter.today = '2027-06-16';
    await counter.handOut(ben);
    expect(counter.rental(ben).status).toBe('handed_out');
  });

  test('he may collect early once Ana has brought it back', async () => {
    await counter.handOut(ana);
    counter.today = '2027-06-13';
    await counter.takeBack(ana);
    await counter.handOut(ben);
    expect(counter.rental(ben).status).toBe('handed_out');
  });
});
