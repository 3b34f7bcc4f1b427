import { formatNumber, formatQuantity } from '@/domain/numbers/format-number';
import type { Preview, ToolDefinition } from '@/domain/tool/definition';
import { type InvalidOutcome, type Notice, type Outcome, presentValue } from '@/domain/tool/result';

import { QTC_BANDS } from './bands';
import { calculateQtc, calculateRrSeconds, QTC_METHODS, type QtcMethod } from './calculation';
import { qtcInputs, type QtcValues } from './inputs';
import { buildQtcSteps } from './steps';
import { METHOD_LABELS, QTC_GUIDE, QTC_STRINGS } from './strings';

/** 100 to 60 bpm. */
const BAZETT_RR_SECONDS = { min: 0.6, max: 1 };

function getRrSeconds({ heartRateBpm, rrMs }: Partial<QtcValues>): number | undefined {
  if (heartRateBpm !== undefined) return calculateRrSeconds(heartRateBpm);
  return rrMs === undefined ? undefined : rrMs / 1000;
}

function checkValues(values: Partial<QtcValues>): InvalidOutcome | undefined {
  const rrSeconds = getRrSeconds(values);
  if (values.qtMs === undefined || rrSeconds === undefined || values.qtMs / 1000 < rrSeconds)
    return undefined;
  return {
    status: 'invalid',
    errors: { qtMs: QTC_STRINGS.describeExcessiveQt(formatQuantity(rrSeconds * 1000, 'ms')) },
  };
}

function formatQtc(method: QtcMethod, values: Partial<QtcValues>): string {
  const rrSeconds = getRrSeconds(values);
  if (values.qtMs === undefined || rrSeconds === undefined || checkValues(values)) return '—';
  return formatNumber(calculateQtc(method, values.qtMs, rrSeconds));
}

function buildPreview(values: Partial<QtcValues>): Preview {
  const methodBadges = QTC_METHODS.map((method) => [method, formatQtc(method, values)]);
  return {
    unit: 'ms',
    bands: values.sex && QTC_BANDS[values.sex],
    optionBadges: { method: Object.fromEntries(methodBadges) },
  };
}

function buildNotices(method: QtcMethod, rrSeconds: number): Notice[] {
  const isFast = rrSeconds < BAZETT_RR_SECONDS.min;
  const isSlow = rrSeconds > BAZETT_RR_SECONDS.max;
  if (method !== 'bazett' || !(isFast || isSlow)) return [];
  return [
    {
      severity: 'warning',
      text: isFast ? QTC_STRINGS.bazettOverestimates : QTC_STRINGS.bazettUnderestimates,
      action: { label: QTC_STRINGS.useFridericia, entries: { method: 'fridericia' } },
    },
  ];
}

function buildResult(values: QtcValues): Outcome {
  const { method, qtMs, sex } = values;
  const rrSeconds = getRrSeconds(values);
  if (rrSeconds === undefined) throw new TypeError('values must hold heartRateBpm or rrMs');
  return {
    status: 'complete',
    result: {
      title: QTC_STRINGS.title,
      variant: METHOD_LABELS[method],
      ...presentValue(calculateQtc(method, qtMs, rrSeconds), 0, QTC_BANDS[sex]),
      unit: 'ms',
      summary: QTC_METHODS.filter((otherMethod) => otherMethod !== method)
        .map((otherMethod) => `${METHOD_LABELS[otherMethod]}: ${formatQtc(otherMethod, values)}`)
        .join(' · '),
      notices: buildNotices(method, rrSeconds),
      steps: buildQtcSteps(values, rrSeconds),
    },
  };
}

export const qtcDefinition: ToolDefinition<typeof qtcInputs> = {
  formulaVersion: 1,
  resultTitle: QTC_STRINGS.title,
  inputs: qtcInputs,
  bands: QTC_BANDS.male,
  guide: QTC_GUIDE,
  exampleInputs: { sex: 'female', qtMs: '420', heartRateBpm: '75', rrMs: '800' },
  checkValues,
  buildPreview,
  buildResult,
};
