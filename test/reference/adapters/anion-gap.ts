import { calculateAnionGap, correctAnionGap } from '@/domain/tools/anion-gap/calculation';

export function calculateCase({ albuminGDl, ...electrolytes }) {
  const anionGapMeqL = calculateAnionGap(electrolytes);
  return {
    anionGapMeqL,
    albuminCorrectedAnionGapMeqL: albuminGDl && correctAnionGap(anionGapMeqL, albuminGDl),
  };
}
