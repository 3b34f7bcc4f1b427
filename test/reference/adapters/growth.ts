import {
  DAYS_PER_MONTH,
  INDICATORS,
  isImplausible,
  scoreIndicator,
} from '@/domain/tools/growth/calculation';

export function calculateCase(inputs) {
  const child = { ...inputs, ageDays: inputs.ageDays ?? inputs.ageMonths * DAYS_PER_MONTH };
  return Object.fromEntries(
    INDICATORS.flatMap((indicator) => {
      const score = scoreIndicator(indicator, child);
      return [
        [`${indicator}ZScore`, score && score.zScore],
        [`${indicator}Implausible`, score && isImplausible(indicator, score.zScore)],
      ];
    }),
  );
}
