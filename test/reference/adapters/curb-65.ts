import { curb65Definition } from '@/domain/tools/curb-65/definition';
import { getResult } from '@test/evaluate';
import { createChecklistEntry } from '@test/scores';

export function calculateCase(inputs) {
  const entries = {
    criteria: createChecklistEntry({
      confusion: inputs.confusion,
      ureaOver50: inputs.ureaMgDl > 50,
      respiratoryRateAtLeast30: inputs.respiratoryRatePerMin >= 30,
      hypotension: inputs.systolicMmHg < 90 || inputs.diastolicMmHg <= 60,
      ageAtLeast65: inputs.ageYears >= 65,
    }),
  };
  return { totalPoints: getResult(curb65Definition, entries).value };
}
