import { qsofaDefinition } from '@/domain/tools/qsofa/definition';
import { getResult } from '@test/evaluate';
import { createChecklistEntry } from '@test/scores';

export function calculateCase({ respiratoryRateAtLeast22, systolicAtMost100, alteredMentation }) {
  const entries = {
    criteria: createChecklistEntry({
      respiratoryRateAtLeast22,
      systolicAtMost100,
      alteredMentation,
    }),
  };
  return { totalPoints: getResult(qsofaDefinition, entries).value };
}
