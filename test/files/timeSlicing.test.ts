import { mapInTimeSlices } from '@app/components/overlays/timeSlicing';

afterEach(() => jest.restoreAllMocks());

/** Returns a transform that doubles its item and advances a fake clock by `durationMs`. */
function createSlowTransform(durationMs) {
  let nowMs = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => nowMs);
  return jest.fn(item => {
    nowMs += durationMs;
    return item * 2;
  });
}

test('mapInTimeSlices returns the results in order', async () => {
  expect(await mapInTimeSlices([1, 2, 3], createSlowTransform(30))).toEqual([
    2, 4, 6,
  ]);
});

test('mapInTimeSlices reports progress after each time slice', async () => {
  const reportProgress = jest.fn();

  await mapInTimeSlices([1, 2, 3, 4], createSlowTransform(30), reportProgress);

  expect(reportProgress.mock.calls).toEqual([[0.5], [1]]);
});

test('mapInTimeSlices lets a timer run between time slices', async () => {
  const transform = createSlowTransform(30);
  let callCountAtTimer;
  setTimeout(() => (callCountAtTimer = transform.mock.calls.length), 0);

  await mapInTimeSlices([1, 2, 3, 4], transform);

  expect(callCountAtTimer).toBe(2);
});
