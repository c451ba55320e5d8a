import { scaleProgress } from '@/utils/scaleProgress';
import type { Steps } from '@/utils/steps';

/** Maps the items one after another, each with an equal share of the progress. */
export function* mapInSteps<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Steps<Result>,
): Steps<Result[]> {
  const results: Result[] = [];
  for (const [index, item] of items.entries()) {
    const start = index / items.length;
    const end = (index + 1) / items.length;
    results.push(yield* scaleProgress(mapItem(item), start, end));
  }
  return results;
}
