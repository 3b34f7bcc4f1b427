import { wellsDvtDefinition } from '@/domain/tools/wells-dvt/definition';
import { getResult } from '@test/evaluate';
import { createChecklistEntry } from '@test/scores';

export function calculateCase(criteria) {
  const entries = { criteria: createChecklistEntry(criteria) };
  return { totalPoints: getResult(wellsDvtDefinition, entries).value };
}
