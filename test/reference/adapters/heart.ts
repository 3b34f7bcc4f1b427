import { heartDefinition } from '@/domain/tools/heart/definition';
import { getResult } from '@test/evaluate';
import { createLevelEntries } from '@test/scores';

function selectLevel(value: number, lowerLimits: number[]): string {
  return String(lowerLimits.filter((limit) => value >= limit).length);
}

export function calculateCase({
  ageYears,
  riskFactorCount,
  atheroscleroticDisease,
  ...pointsByKey
}) {
  const entries = {
    ...createLevelEntries(pointsByKey),
    age: selectLevel(ageYears, [45, 65]),
    riskFactors: atheroscleroticDisease
      ? 'atheroscleroticDisease'
      : selectLevel(riskFactorCount, [1, 3]),
  };
  return { totalPoints: getResult(heartDefinition, entries).value };
}
