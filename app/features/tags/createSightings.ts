import type { Code } from '@domain/tags';

/** A reader drops a frame now and then, so a code must be gone this long to have left. */
const OUT_OF_VIEW_MS = 1500;

/** Tells whether a frame shows a code that was not already in view. */
export function createSightings() {
  const lastSeen = new Map<string, number>();
  return (codes: Code[], at: number): boolean => {
    const hasNews = codes.some(
      ({ value }) =>
        Math.abs(at - (lastSeen.get(value) ?? -Infinity)) > OUT_OF_VIEW_MS,
    );
    for (const { value } of codes) lastSeen.set(value, at);
    return hasNews;
  };
}
