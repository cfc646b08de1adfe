const SLICE_DURATION_MS = 25;

/** Lets touches and renders run between the slices of a long computation. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Like `Array.forEach`, but yields to the event loop every 25 ms so that input is handled. */
export async function forEachInSlices<Item>(
  items: Iterable<Item>,
  callback: (item: Item, index: number) => void,
): Promise<void> {
  let sliceEndTime = Date.now() + SLICE_DURATION_MS;
  let index = 0;
  for (const item of items) {
    callback(item, index++);
    if (Date.now() >= sliceEndTime) {
      await yieldToEventLoop();
      sliceEndTime = Date.now() + SLICE_DURATION_MS;
    }
  }
}
