import { wellsPeDefinition } from '@/domain/tools/wells-pe/definition';
import { getResult } from '@test/evaluate';
import { createChecklistEntry } from '@test/scores';

export function calculateCase({ heartRateBpm, ...criteria }) {
  const entries = {
    criteria: createChecklistEntry({ ...criteria, heartRateOver100: heartRateBpm > 100 }),
  };
  return { totalPoints: getResult(wellsPeDefinition, entries).value };
}
