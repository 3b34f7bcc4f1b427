import { hasBledDefinition } from '@/domain/tools/has-bled/definition';
import { getResult } from '@test/evaluate';
import { createChecklistEntry } from '@test/scores';

export function calculateCase({ ageYears, alcoholDrinksPerWeek, ...riskFactors }) {
  const entries = {
    riskFactors: createChecklistEntry({
      ...riskFactors,
      ageOver65: ageYears > 65,
      alcohol: alcoholDrinksPerWeek >= 8,
    }),
  };
  return { totalPoints: getResult(hasBledDefinition, entries).value };
}
