import { woodDownesDefinition } from '@/domain/tools/wood-downes/definition';
import { getResult } from '@test/evaluate';
import { createLevelEntries } from '@test/scores';

const BAND_NAMES = { Leve: 'mild', Moderada: 'moderate', Grave: 'severe' };

export function calculateCase({ variant, ...pointsByKey }) {
  const entries = { variant, ...createLevelEntries(pointsByKey) };
  const { value, classification } = getResult(woodDownesDefinition, entries);
  return { totalPoints: value, band: BAND_NAMES[classification.band.label] };
}
