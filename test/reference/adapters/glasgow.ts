import { glasgowDefinition } from '@/domain/tools/glasgow/definition';
import { getResult } from '@test/evaluate';
import { createLevelEntries } from '@test/scores';

const VARIANTS = { adult: 'adult', paediatric: 'infant' };

export function calculateCase({ variant, unreactivePupilCount, ...pointsByKey }) {
  const entries = createLevelEntries(pointsByKey);
  const { value, steps } = getResult(glasgowDefinition, {
    ...entries,
    variant: VARIANTS[variant],
    infantVerbal: entries.verbal,
    infantMotor: entries.motor,
    unreactivePupilCount: String(unreactivePupilCount ?? ''),
  });
  return {
    totalPoints: value,
    gcsPupilsPoints: steps.find(({ title }) => title === 'Glasgow-P')?.result.value,
  };
}
