import { alvaradoDefinition } from '@/domain/tools/alvarado/definition';
import { getResult } from '@test/evaluate';
import { createChecklistEntry } from '@test/scores';

export function calculateCase(findings) {
  const entries = { findings: createChecklistEntry(findings) };
  return { totalPoints: getResult(alvaradoDefinition, entries).value };
}
