import { chunk } from 'lodash-es';

/** Receives the completed fraction of a task, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Processes `items` in order, and lets input and rendering run between batches. */
export async function processInBatches<Item>(
  items: readonly Item[],
  batchSize: number,
  processBatch: (batch: Item[]) => void | Promise<void>,
  onProgress?: ProgressListener,
): Promise<void> {
  const batches = chunk(items, batchSize);
  for (const [index, batch] of batches.entries()) {
    await processBatch(batch);
    onProgress?.((index + 1) / batches.length);
    await yieldToEventLoop();
  }
}
