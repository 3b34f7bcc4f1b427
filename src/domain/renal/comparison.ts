import { formatNumber } from '@/domain/numbers/format-number';
import { findBand } from '@/domain/tool/bands';
import { type DetailGroup, type DetailRow, presentValue } from '@/domain/tool/result';

import {
  calculateCkdEpi,
  calculateCockcroftGault,
  calculateMdrd,
  type RenalPatient,
} from './equations';
import { KDIGO_BANDS } from './kdigo-bands';
import { CLEARANCE_UNIT, EQUATION_LABELS, GFR_UNIT } from './strings';

function buildGfrRow(label: string, gfrMlMin173M2: number): DetailRow {
  const { value, valueText } = presentValue(gfrMlMin173M2, 0);
  const { category, severity } = findBand(KDIGO_BANDS, value);
  return { label, valueText, unit: GFR_UNIT, status: { label: category, severity } };
}

export function buildClearanceRow(
  label: string,
  patient: RenalPatient,
  weightKg: number,
): DetailRow {
  return {
    label,
    valueText: formatNumber(calculateCockcroftGault(patient, weightKg)),
    unit: CLEARANCE_UNIT,
  };
}

/** Applies every equation but the one labelled ownLabel. Cockcroft-Gault needs weightKg. */
export function compareEquations(
  ownLabel: string,
  patient: RenalPatient,
  weightKg: number | undefined,
): DetailGroup {
  const rows = [
    buildGfrRow(EQUATION_LABELS.ckdEpi, calculateCkdEpi(patient)),
    buildGfrRow(EQUATION_LABELS.mdrd, calculateMdrd(patient)),
    ...(weightKg === undefined
      ? []
      : [buildClearanceRow(EQUATION_LABELS.cockcroftGault, patient, weightKg)]),
  ].filter(({ label }) => label !== ownLabel);
  return { title: 'Pelas outras equações', rows };
}

/** Puts the figures of rows on one line, for the result card. */
export function summarizeRows(rows: readonly DetailRow[]): string {
  return rows.map(({ label, valueText }) => `${label}: ${valueText}`).join(' · ');
}
