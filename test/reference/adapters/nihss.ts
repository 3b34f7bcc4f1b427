import { nihssDefinition } from '@/domain/tools/nihss/definition';
import { getResult } from '@test/evaluate';
import { createLevelEntries } from '@test/scores';

export function calculateCase(pointsByKey) {
  const entries = createLevelEntries(pointsByKey);
  return { totalPoints: getResult(nihssDefinition, entries).value };
}
