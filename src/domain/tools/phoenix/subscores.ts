import type { DetailGroup, DetailRow, Notice } from '@/domain/tool/result';
import { TOOL_STRINGS } from '@/domain/tool/strings';

import {
  hasMeasurement,
  listUnmeasured,
  MAX_POINTS,
  ORGAN_SYSTEMS,
  type OrganSystem,
  type PhoenixPatient,
  type PhoenixScore,
  type Variable,
} from './calculation';
import { PHOENIX_STRINGS, SYSTEM_ABBREVIATIONS, SYSTEM_LABELS, VARIABLE_LABELS } from './strings';

/** A system with no measurement shows a dash, since a zero would read as a normal finding. */
function formatSubscore(score: PhoenixScore, system: OrganSystem): string {
  return hasMeasurement(score, system) ? String(score.systemPoints[system]) : '–';
}

function describeUnmeasured(variables: readonly Variable[]): string {
  return PHOENIX_STRINGS.describeMissing(
    variables.map((variable) => VARIABLE_LABELS[variable]).join(', '),
  );
}

export function summarizeSubscores(score: PhoenixScore): string {
  return ORGAN_SYSTEMS.map(
    (system) => `${SYSTEM_ABBREVIATIONS[system]} ${formatSubscore(score, system)}`,
  ).join(' · ');
}

function buildSubscoreRow(score: PhoenixScore, system: OrganSystem): DetailRow {
  const row = {
    label: SYSTEM_LABELS[system],
    valueText: formatSubscore(score, system),
    unit: TOOL_STRINGS.describeMaximum(String(MAX_POINTS[system])),
  };
  if (!hasMeasurement(score, system)) {
    return { ...row, status: { label: PHOENIX_STRINGS.unmeasured, severity: 'neutral' } };
  }
  const unmeasured = listUnmeasured(score, system);
  if (unmeasured.length === 0) return row;
  return {
    ...row,
    caption: describeUnmeasured(unmeasured),
    status: { label: PHOENIX_STRINGS.partial, severity: 'neutral' },
  };
}

export function buildSubscoreGroup(score: PhoenixScore): DetailGroup {
  return {
    title: PHOENIX_STRINGS.subscoresTitle,
    rows: ORGAN_SYSTEMS.map((system) => buildSubscoreRow(score, system)),
  };
}

export function buildPhoenixNotices(patient: PhoenixPatient, score: PhoenixScore): Notice[] {
  const texts: string[] = [];
  if (
    score.hasSepsis &&
    !score.hasSepticShock &&
    listUnmeasured(score, 'cardiovascular').length > 0
  ) {
    texts.push(PHOENIX_STRINGS.shockNotExcluded);
  }
  const unmeasured = ORGAN_SYSTEMS.flatMap((system) => listUnmeasured(score, system));
  if (unmeasured.length > 0) {
    texts.push(`${describeUnmeasured(unmeasured)}. ${PHOENIX_STRINGS.unmeasuredScoresZero}`);
  }
  if (patient.respiratorySupport && unmeasured.includes('oxygenation')) {
    texts.push(PHOENIX_STRINGS.needsRatio);
  }
  if (
    (patient.systolicMmHg ?? patient.diastolicMmHg) &&
    unmeasured.includes('meanArterialPressure')
  ) {
    texts.push(PHOENIX_STRINGS.needsBothPressures);
  }
  return texts.map((text) => ({ severity: 'warning', text }));
}
