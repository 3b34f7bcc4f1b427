import { convertToCanonical, INSPIRED_OXYGEN_UNITS } from '@/domain/numbers/units';
import { calculatePhoenix } from '@/domain/tools/phoenix/calculation';

const MIN_AGE_MONTHS = {
  under1Month: 0,
  from1Month: 1,
  from1Year: 12,
  from2Years: 24,
  from5Years: 60,
  from12Years: 144,
};

export function calculateCase(caseInputs) {
  const inputs = Object.fromEntries(
    Object.entries(caseInputs).filter(([, value]) => value !== null),
  );
  const { systemPoints, totalPoints, hasSepsis, hasSepticShock } = calculatePhoenix({
    ...inputs,
    ageGroup: Object.keys(MIN_AGE_MONTHS).findLast(
      (ageGroup) => inputs.ageMonths >= MIN_AGE_MONTHS[ageGroup],
    ),
    fio2Percent:
      inputs.fio2Fraction && convertToCanonical(inputs.fio2Fraction, INSPIRED_OXYGEN_UNITS[1]),
    hasSuspectedInfection: inputs.suspectedInfection,
    hasFixedPupils: inputs.bilateralFixedPupils,
  });
  return {
    respiratoryPoints: systemPoints.respiratory,
    cardiovascularPoints: systemPoints.cardiovascular,
    coagulationPoints: systemPoints.coagulation,
    neurologicPoints: systemPoints.neurologic,
    totalPoints,
    sepsis: hasSepsis,
    septicShock: hasSepticShock,
  };
}
