import { apgarDefinition } from '@/domain/tools/apgar/definition';
import { getResult } from '@test/evaluate';
import { createLevelEntries } from '@test/scores';

export function calculateCase(pointsByKey) {
  const entries = createLevelEntries(pointsByKey);
  return { totalPoints: getResult(apgarDefinition, entries).value };
}
