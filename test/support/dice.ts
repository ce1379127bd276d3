import fc from 'fast-check';

/** Seeded: `roll(n)` gives the same numbers below n on every run. */
export function dice(seed, rolls = 20_000) {
  const numbers = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: rolls });
  let next = 0;
  return sides => numbers[next++ % rolls] % sides;
}
