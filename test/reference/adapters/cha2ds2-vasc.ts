import { cha2ds2VascDefinition } from '@/domain/tools/cha2ds2-vasc/definition';
import { getResult } from '@test/evaluate';
import { createChecklistEntry, selectAgeEntry } from '@test/scores';

export function calculateCase({ sex, ageYears, ...history }) {
  const entries = { sex, age: selectAgeEntry(ageYears), history: createChecklistEntry(history) };
  return { totalPoints: getResult(cha2ds2VascDefinition, entries).value };
}
