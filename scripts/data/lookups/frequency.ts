import { groupBy } from '@/domain/lookups/group-by';

/** Returns the distinct values with their counts, the most frequent first. */
export function countValues(values: Iterable<string>): { value: string; count: number }[] {
  return [...groupBy(values, (value) => value)]
    .map(([value, { length }]) => ({ value, count: length }))
    .sort((first, second) => second.count - first.count);
}

export function findMostFrequent(values: Iterable<string>): string {
  return countValues(values)[0]?.value ?? '';
}
