/** Starts `runTask` for each item in order, with at most `maxConcurrency` tasks running. */
export async function runConcurrently<Item>(
  items: Item[],
  maxConcurrency: number,
  runTask: (item: Item) => Promise<void>,
): Promise<void> {
  const sharedIterator = items.values();
  const runWorker = async (): Promise<void> => {
    for (const item of sharedIterator) await runTask(item);
  };
  await Promise.all(Array.from({ length: maxConcurrency }, runWorker));
}
