import { findUnit, LENGTH_UNITS, type Unit, WEIGHT_UNITS } from '@/domain/numbers/units';
import type { ToolContext } from '@/domain/tool/definition';

import type { Indicator } from './calculation';

const BMI_UNIT: Unit = { label: 'kg/m²', decimals: 1 };

/** Returns the displayed unit of the measurement of indicator; with no units, the canonical one. */
export function getMeasurementUnit(indicator: Indicator, units: ToolContext['units'] = {}): Unit {
  switch (indicator) {
    case 'weightForAge':
    case 'weightForLengthHeight':
      return findUnit(WEIGHT_UNITS, units.weightKg);
    case 'lengthHeightForAge':
      return findUnit(LENGTH_UNITS, units.lengthHeightCm);
    case 'headCircumferenceForAge':
      return findUnit(LENGTH_UNITS, units.headCircumferenceCm);
    case 'bmiForAge':
      return BMI_UNIT;
  }
}
