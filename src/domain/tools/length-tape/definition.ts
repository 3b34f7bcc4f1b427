import { appendUnit } from '@/domain/numbers/format-number';
import { findUnit } from '@/domain/numbers/units';
import type { Preview, ToolContext, ToolDefinition } from '@/domain/tool/definition';
import type { InputValues } from '@/domain/tool/inputs';
import { describeRange } from '@/domain/tool/read-number';
import type { DetailGroup, Notice, Outcome } from '@/domain/tool/result';

import { ZONE_CARD_COLORS } from './card-colors';
import { type DosingWeight, isOutlyingWeight, selectDosingWeight } from './dosing-weight';
import { lengthTapeInputs } from './inputs';
import { buildRows, convertToDetailRow, type TapePatient } from './rows';
import { TAPE_GROUPS } from './situations';
import { buildTapeSteps } from './steps';
import {
  COLOR_LABELS,
  formatLengthLimits,
  formatLimits,
  formatWeight,
  LENGTH_TAPE_GUIDE,
  WEIGHT_SOURCE_LABELS,
} from './strings';
import { estimateWeightKg, findZoneByLength, type Zone, ZONES } from './zones';

type TapeValues = InputValues<typeof lengthTapeInputs>;

const RESULT_TITLE = 'Faixa';

function findZone({ lengthCm, color, greyZone }: TapeValues): Zone | undefined {
  if (lengthCm !== undefined) return findZoneByLength(lengthCm);
  const zoneId = color === 'grey' ? greyZone : color;
  return zoneId && ZONES[zoneId];
}

function buildWeightNotices(
  zone: Zone,
  measuredKg: number | undefined,
  { source }: DosingWeight,
): Notice[] {
  if (measuredKg === undefined || !isOutlyingWeight(zone, measuredKg)) return [];
  const measuredText = formatWeight(measuredKg);
  const differenceText = `O peso de ${measuredText} difere mais de 50% do estimado (${formatWeight(estimateWeightKg(zone))}).`;
  if (source === 'measured') {
    return [
      {
        severity: 'warning',
        text: `${differenceText} Foi confirmado e vale para as doses. Os equipamentos seguem a faixa.`,
      },
    ];
  }
  return [
    {
      severity: 'critical',
      text: `${differenceText} Ele só entra nas doses depois de confirmado.`,
      action: { label: `Confirmar ${measuredText}`, entries: { weightConfirmation: 'confirmed' } },
    },
  ];
}

function buildWeightGroup(zone: Zone, { weightKg, source }: DosingWeight): DetailGroup {
  return {
    title: 'Peso',
    rows: [
      { label: 'Peso da faixa', valueText: appendUnit(formatLimits(zone.weightRangeKg), 'kg') },
      {
        label: 'Peso usado nas doses',
        valueText: formatWeight(weightKg),
        caption: WEIGHT_SOURCE_LABELS[source],
      },
    ],
  };
}

function buildDoseGroups(patient: TapePatient): DetailGroup[] {
  return TAPE_GROUPS.map(({ title, itemIds }) => ({
    title,
    // A getter, so that every dose is formatted on a copy or a save rather than on each key press.
    get rows() {
      return buildRows(itemIds, patient).map(convertToDetailRow);
    },
  }));
}

function buildResult(values: TapeValues): Outcome<TapePatient> {
  const zone = findZone(values);
  if (!zone) return { status: 'incomplete', missingKeys: ['lengthCm'] };
  const weight = selectDosingWeight(
    zone,
    values.weightKg,
    values.weightConfirmation === 'confirmed',
  );
  const patient: TapePatient = { zone, weightKg: weight.weightKg };
  return {
    status: 'complete',
    result: {
      title: RESULT_TITLE,
      variant: appendUnit(formatLengthLimits(zone), 'cm'),
      value: null,
      valueText: COLOR_LABELS[zone.color],
      secondaryValue: { valueText: formatLimits(zone.weightRangeKg), unit: 'kg' },
      summary: `Doses para ${formatWeight(weight.weightKg)} (${WEIGHT_SOURCE_LABELS[weight.source]})`,
      cardColors: ZONE_CARD_COLORS[zone.color],
      notices: buildWeightNotices(zone, values.weightKg, weight),
      details: [buildWeightGroup(zone, weight), ...buildDoseGroups(patient)],
      steps: buildTapeSteps(zone, weight),
      output: patient,
    },
  };
}

function buildPreview({ lengthCm, color }: Partial<TapeValues>, { units }: ToolContext): Preview {
  const lengthInput = lengthTapeInputs.lengthCm;
  const needsZone = lengthCm === undefined && color === undefined;
  return {
    summary: needsZone ? 'Informe o comprimento ou toque na cor' : undefined,
    // The default caption would call the length optional.
    captions: { lengthCm: describeRange(lengthInput, findUnit(lengthInput.units, units.lengthCm)) },
  };
}

export const lengthTapeDefinition: ToolDefinition<typeof lengthTapeInputs, TapePatient> = {
  formulaVersion: 1,
  resultTitle: RESULT_TITLE,
  inputs: lengthTapeInputs,
  bands: [],
  guide: LENGTH_TAPE_GUIDE,
  exampleInputs: { lengthCm: '80' },
  buildPreview,
  buildResult,
};
