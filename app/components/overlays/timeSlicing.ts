const TIME_SLICE_MS = 50;

/** Resolves after the JavaScript thread has handled pending renders and input. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** Like `items.map(transform)`, but reports progress and yields after each time slice. */
export async function mapInTimeSlices<Item, Result>(
  items: readonly Item[],
  transform: (item: Item) => Result,
  reportProgress?: (fraction: number) => void,
): Promise<Result[]> {
  const results: Result[] = [];
  let sliceStartTime = Date.now();
  for (const item of items) {
    results.push(transform(item));
    if (Date.now() - sliceStartTime < TIME_SLICE_MS) continue;
    reportProgress?.(results.length / items.length);
    await yieldToEventLoop();
    sliceStartTime = Date.now();
  }
  return results;
}
