import { type Band, selectBand } from '@/domain/tool/bands';
import type { ToolDefinition } from '@/domain/tool/definition';
import type { InputValues } from '@/domain/tool/inputs';
import type { DetailGroup, Outcome } from '@/domain/tool/result';

import { calculateSnap, SCALES, type SnapScore, SUBSCALES } from './calculation';
import { buildCountGroup, buildMeanRows, type MeanRow } from './details';
import { type SnapInputs, snapInputs } from './inputs';
import { getItemKey, SNAP_ITEMS } from './items';
import { buildSnapSteps } from './steps';
import { RATER_LABELS, SHORT_SCALE_LABELS, SNAP_GUIDE, SNAP_STRINGS } from './strings';

export interface SnapOutput {
  countGroup: DetailGroup;
  meanRows: readonly MeanRow[];
}

const NEGATIVE_BAND: Band = {
  label: 'Triagem negativa',
  severity: 'normal',
  rangeText: '0',
  description: 'Nenhuma contagem e nenhuma média atinge o limite.',
};

const MEAN_ONLY_BAND: Band = {
  label: 'Média elevada',
  severity: 'warning',
  rangeText: '0',
  description: 'Nenhuma contagem é positiva, mas alguma média atinge o limite.',
};

const POSITIVE_BAND: Band = {
  label: 'Triagem positiva',
  severity: 'critical',
  rangeText: '1 a 3',
  description: 'Ao menos uma subescala atinge a contagem de sintomas.',
};

const BANDS = [NEGATIVE_BAND, MEAN_ONLY_BAND, POSITIVE_BAND];

const EXAMPLE_POINTS = [
  [3, 2, 1, 2, 2, 3, 1, 3, 1],
  [2, 1, 0, 1, 1, 2, 1, 2, 0],
  [1, 1, 0, 0, 1, 2, 0, 0],
].flat();

function findScreeningBand(score: SnapScore): Band {
  if (SCALES.some((scale) => score[scale].meetsCountRule)) return POSITIVE_BAND;
  return SCALES.some((scale) => score[scale].reachesLimit) ? MEAN_ONLY_BAND : NEGATIVE_BAND;
}

function buildResult(values: InputValues<SnapInputs>): Outcome<SnapOutput> {
  const itemPoints = SNAP_ITEMS.map(({ inputKey }) => Number(values[inputKey]));
  const score = calculateSnap(values.rater, itemPoints);
  const positiveLabels = SUBSCALES.filter((subscale) => score[subscale].meetsCountRule).map(
    (subscale) => SHORT_SCALE_LABELS[subscale],
  );
  const countGroup = buildCountGroup(score);
  const meanRows = buildMeanRows(score);
  return {
    status: 'complete',
    result: {
      title: SNAP_STRINGS.resultTitle,
      variant: RATER_LABELS[values.rater],
      value: null,
      valueText: String(positiveLabels.length),
      unit: SNAP_STRINGS.resultUnit,
      classification: selectBand(BANDS, findScreeningBand(score)),
      summary: positiveLabels.join(' · ') || SNAP_STRINGS.noPositiveSubscale,
      // A warning, unlike a neutral notice, is also copied and saved with the result.
      notices: [{ severity: 'warning', text: SNAP_STRINGS.disclaimer }],
      details: [countGroup, { title: SNAP_STRINGS.meanTitle, rows: meanRows }],
      steps: buildSnapSteps(values.rater, itemPoints, score),
      output: { countGroup, meanRows },
    },
  };
}

export const snapDefinition: ToolDefinition<SnapInputs, SnapOutput> = {
  formulaVersion: 1,
  resultTitle: SNAP_STRINGS.resultTitle,
  inputs: snapInputs,
  bands: BANDS,
  guide: SNAP_GUIDE,
  exampleInputs: Object.fromEntries(
    EXAMPLE_POINTS.map((points, index) => [getItemKey(index + 1), String(points)]),
  ),
  buildPreview: () => ({ summary: SNAP_STRINGS.shortDisclaimer }),
  buildResult,
};
