import { appendUnit } from '@/domain/numbers/format-number';
import type { DoseId } from '@/domain/resuscitation/dose-rules';
import { describeDose, describeDoseRule } from '@/domain/resuscitation/paediatric-doses';
import type { DetailRow } from '@/domain/tool/result';

import type { Patient } from './code-log';
import { CPR_STRINGS } from './strings';

export const TREATMENTS = ['shock', 'adrenaline', 'amiodarone'] as const;
export type Treatment = (typeof TREATMENTS)[number];

/** Successive doses. The last one repeats. */
type Sequence<Dose> = readonly [Dose, ...Dose[]];

const ADULT_DOSES: Record<Treatment, Sequence<string>> = {
  shock: [appendUnit('120–200', 'J')],
  adrenaline: [appendUnit('1', 'mg')],
  amiodarone: [appendUnit('300', 'mg'), appendUnit('150', 'mg')],
};

const CHILD_DOSE_IDS: Record<Treatment, Sequence<DoseId>> = {
  shock: ['defibrillationFirst', 'defibrillationSecond', 'defibrillationSubsequent'],
  adrenaline: ['adrenalineArrest'],
  amiodarone: ['amiodaroneArrestFirst', 'amiodaroneArrestRepeat'],
};

const MAX_AMIODARONE_COUNTS = { adult: 2, child: 3 };

function selectDose<Dose>(doses: Sequence<Dose>, givenCount: number): Dose {
  return doses[Math.min(givenCount, doses.length - 1)] ?? doses[0];
}

function formatChildDose(doseId: DoseId, weightKg: number | null): string {
  return weightKg === null
    ? describeDoseRule(doseId).perKgText
    : describeDose(doseId, weightKg).doseText;
}

/** Words the next shock or dose, such as "1 mg · 2ª dose". Has no amount until a group is chosen. */
export function describeNextDose(
  treatment: Treatment,
  givenCount: number,
  { group, weightKg }: Patient,
): string {
  const ordinalText =
    treatment === 'shock'
      ? CPR_STRINGS.describeShockNumber(givenCount + 1)
      : CPR_STRINGS.describeDoseNumber(givenCount + 1);
  if (group === null) return ordinalText;
  if (treatment === 'amiodarone' && givenCount >= MAX_AMIODARONE_COUNTS[group]) {
    return CPR_STRINGS.maxDoseReached;
  }
  const doseText =
    group === 'adult'
      ? selectDose(ADULT_DOSES[treatment], givenCount)
      : formatChildDose(selectDose(CHILD_DOSE_IDS[treatment], givenCount), weightKg);
  return `${doseText} · ${ordinalText}`;
}

/** Words a drug's volume with its concentration or, without weightKg, the limit of the dose. */
function describeChildDetail(doseId: DoseId, weightKg: number | null): string | undefined {
  if (weightKg === null) {
    const { maxDoseText } = describeDoseRule(doseId);
    return maxDoseText ? CPR_STRINGS.describeMaxDose(maxDoseText) : undefined;
  }
  const { volumeText, concentrationText } = describeDose(doseId, weightKg);
  return volumeText && concentrationText
    ? CPR_STRINGS.describeVolume(volumeText, concentrationText)
    : undefined;
}

/** For example "0,105 mg = 1,05 mL de 0,1 mg/mL". */
export function describeChildAdrenaline(weightKg: number): string {
  const [doseId] = CHILD_DOSE_IDS.adrenaline;
  return `${formatChildDose(doseId, weightKg)} = ${describeChildDetail(doseId, weightKg)}`;
}

/** Lists every dose for patient. Empty until a group is chosen. */
export function listDoseRows({ group, weightKg }: Patient): DetailRow[] {
  if (group === null) return [];
  return TREATMENTS.flatMap((treatment) => {
    const amounts =
      group === 'adult'
        ? ADULT_DOSES[treatment].map((valueText) => ({ valueText }))
        : CHILD_DOSE_IDS[treatment].map((doseId) => ({
            valueText: formatChildDose(doseId, weightKg),
            unit: describeChildDetail(doseId, weightKg),
          }));
    return amounts.map((amount, index) => ({
      label: CPR_STRINGS.treatments[treatment],
      caption: CPR_STRINGS.doseCaptions[group][treatment][index],
      ...amount,
    }));
  });
}
