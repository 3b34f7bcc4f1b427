import { roundTo } from '@/domain/numbers/rounding';
import { BILIRUBIN_UNITS, type Unit } from '@/domain/numbers/units';
import type { Band } from '@/domain/tool/bands';
import type { Notice } from '@/domain/tool/result';

import {
  calculateMargin,
  findTreatmentLevel,
  getDisplayedValue,
  getThresholds,
  requiresSerumConfirmation,
  type RiskGroup,
  type Thresholds,
  type Treatment,
  type TreatmentLevel,
} from './calculation';
import { FIRST_DAY_HOURS, NARROW_MARGIN_MG_DL } from './follow-up';
import type { PhototherapyValues } from './inputs';
import { BANDS_BY_LEVEL, PHOTOTHERAPY_STRINGS, TREATMENT_STRINGS } from './strings';

/** One bilirubin measurement, placed among its thresholds. */
export interface Assessment {
  riskGroup: RiskGroup;
  ageHours: number;
  unit: Unit;
  /** In unit, rounded as it is displayed. */
  displayedBilirubin: number;
  thresholds: Thresholds;
  level: TreatmentLevel;
  /** The most urgent treatment that is reached, or phototherapy when none is. */
  comparedTreatment: Treatment;
  phototherapyMarginMgDl: number;
  hasEncephalopathy: boolean;
  hasHadPhototherapy: boolean;
  needsSerum: boolean;
}

export function assessBilirubin(
  values: PhototherapyValues,
  riskGroup: RiskGroup,
  ageHours: number,
  unit: Unit,
): Assessment {
  const { bilirubinMgDl } = values;
  const thresholds = getThresholds(riskGroup, ageHours);
  const level = findTreatmentLevel(bilirubinMgDl, thresholds, unit);
  const hasHadPhototherapy = values.hasHadPhototherapy === 'yes';
  return {
    riskGroup,
    ageHours,
    unit,
    displayedBilirubin: getDisplayedValue(bilirubinMgDl, unit),
    thresholds,
    level,
    comparedTreatment: level === 'belowThreshold' ? 'phototherapy' : level,
    phototherapyMarginMgDl: calculateMargin(
      bilirubinMgDl,
      thresholds.phototherapy,
      BILIRUBIN_UNITS[0],
    ),
    hasEncephalopathy: values.hasEncephalopathy === 'yes',
    hasHadPhototherapy,
    needsSerum:
      values.method === 'transcutaneous' &&
      (hasHadPhototherapy || requiresSerumConfirmation(bilirubinMgDl, thresholds)),
  };
}

/** Returns the displayed threshold of treatment, and the displayed bilirubin minus it. */
export function compareWithThreshold(
  { displayedBilirubin, thresholds, unit }: Assessment,
  treatment: Treatment,
): { threshold: number; difference: number } {
  const threshold = getDisplayedValue(thresholds[treatment], unit);
  return { threshold, difference: roundTo(displayedBilirubin - threshold, unit.decimals) };
}

export function getBand(assessment: Assessment): Band {
  if (assessment.hasEncephalopathy) return BANDS_BY_LEVEL.exchange;
  if (assessment.level !== 'belowThreshold') return BANDS_BY_LEVEL[assessment.level];
  const needsCaution =
    assessment.phototherapyMarginMgDl < NARROW_MARGIN_MG_DL ||
    assessment.ageHours < FIRST_DAY_HOURS ||
    assessment.riskGroup.isRisingDespitePhototherapy ||
    assessment.needsSerum;
  return needsCaution ? BANDS_BY_LEVEL.belowWithCaution : BANDS_BY_LEVEL.belowThreshold;
}

export function buildNotices(assessment: Assessment): Notice[] {
  const { level, hasHadPhototherapy } = assessment;
  // Advice for a lower level would contradict the urgent exchange.
  if (assessment.hasEncephalopathy) return [];
  const notices: Notice[] = [];
  if (assessment.needsSerum) {
    notices.push({
      severity: 'warning',
      text: hasHadPhototherapy
        ? PHOTOTHERAPY_STRINGS.confirmAfterPhototherapy
        : PHOTOTHERAPY_STRINGS.confirmInSerum,
    });
  }
  if (level !== 'belowThreshold') {
    notices.push({
      severity: BANDS_BY_LEVEL[level].severity,
      text: TREATMENT_STRINGS[level].advice,
    });
  }
  if (assessment.riskGroup.isRisingDespitePhototherapy) {
    notices.push({ severity: 'warning', text: PHOTOTHERAPY_STRINGS.rising });
  } else if (hasHadPhototherapy && level === 'belowThreshold') {
    notices.push({ severity: 'neutral', text: PHOTOTHERAPY_STRINGS.stopCriterion });
  }
  return notices;
}
