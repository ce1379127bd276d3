import { june } from '../support/builders';
import { openCounter } from '../support/counter';

test.each([
  ['2027-05-29', 0],
  ['2027-05-30', 1],
  ['2027-07-02', 1],
  ['2027-07-03', 0],
])(
  'the date filter %s finds %i of a June booking that was out from 30 May to 2 July',
  async (day, expectedCount) => {
    const counter = await openCounter();
    const rentalId = await counter.book(await counter.addCase(), june(10, 15));
    counter.today = '2027-05-30';
    await counter.handOut(rentalId);
    counter.today = '2027-07-02';
    await counter.takeBack(rentalId);
    await counter.close(rentalId);

    expect(await counter.closed({ from: day, to: day })).toHaveLength(
      expectedCount,
    );
  },
);
