import type { RangeBand } from '@/domain/tool/bands';
import { defineScore } from '@/domain/tool/define-score';
import type { InputValues } from '@/domain/tool/inputs';
import type { Notice } from '@/domain/tool/result';

import { VARIANT_LABELS, woodDownesInputs } from './inputs';
import { WOOD_DOWNES_GUIDE } from './strings';

type WoodDownesValues = Partial<InputValues<typeof woodDownesInputs>>;

/** Respiratory failure also needs a PaCO2 that the score does not take, so this limit is no band. */
const RESPIRATORY_FAILURE_POINTS = 7;

const ORIGINAL_BANDS: RangeBand[] = [
  {
    min: 0,
    label: 'Abaixo do limiar de insuficiência iminente',
    shortLabel: 'Abaixo do limiar',
    severity: 'neutral',
    rangeText: '0 a 4',
  },
  {
    min: 5,
    label: 'Insuficiência respiratória iminente',
    shortLabel: 'Insuficiência iminente',
    severity: 'critical',
    rangeText: '5 a 10',
    description: 'Com 7 ou mais e PaCO₂ ≥\u00A065\u00A0mmHg, há insuficiência respiratória.',
  },
];

const MILD_BAND: RangeBand = { min: 0, label: 'Leve', severity: 'normal', rangeText: '0 a 3' };

const ALARMING_MILD_BAND: RangeBand = {
  ...MILD_BAND,
  label: 'Total baixo, com sinal de alarme',
  shortLabel: 'Sinal de alarme',
  severity: 'warning',
};

const UPPER_FERRES_BANDS: RangeBand[] = [
  { min: 4, label: 'Moderada', severity: 'warning', rangeText: '4 a 7' },
  { min: 8, label: 'Grave', severity: 'critical', rangeText: '8 a 14' },
];

const ALARM_SIGNS: { key: keyof WoodDownesValues; minPoints: number; name: string }[] = [
  { key: 'oxygenation', minPoints: 1, name: 'cianose ou hipoxemia' },
  { key: 'breathSounds', minPoints: 2, name: 'murmúrio diminuído ou ausente' },
  { key: 'cerebralFunction', minPoints: 2, name: 'coma' },
  { key: 'airEntry', minPoints: 3, name: 'tórax silencioso' },
  { key: 'cyanosis', minPoints: 1, name: 'cianose' },
];

function listAlarmSigns(values: WoodDownesValues): string[] {
  return ALARM_SIGNS.filter(({ key, minPoints }) => Number(values[key] ?? 0) >= minPoints).map(
    ({ name }) => name,
  );
}

function selectBands(values: WoodDownesValues): RangeBand[] {
  if (values.variant !== 'ferres') return ORIGINAL_BANDS;
  return [
    listAlarmSigns(values).length > 0 ? ALARMING_MILD_BAND : MILD_BAND,
    ...UPPER_FERRES_BANDS,
  ];
}

function buildAlarmNotices(values: WoodDownesValues): Notice[] {
  const signs = listAlarmSigns(values);
  if (signs.length === 0) return [];
  const text = `Sinal de alarme: ${signs.join('; ')}. Indica gravidade, qualquer que seja o total.`;
  return [{ severity: 'critical', text }];
}

function summarizeScore(totalPoints: number, values: WoodDownesValues): string {
  const isOriginal = values.variant === 'original';
  if (isOriginal && totalPoints >= RESPIRATORY_FAILURE_POINTS)
    return 'Insuficiência instalada se PaCO₂ ≥\u00A065\u00A0mmHg';
  if (listAlarmSigns(values).length > 0) return 'Há sinal de alarme: não se guie só pelo total';
  return isOriginal ? 'Insuficiência iminente a partir de 5 pontos' : 'Gravidade da bronquiolite';
}

export const woodDownesDefinition = defineScore({
  formulaVersion: 1,
  inputs: woodDownesInputs,
  bands: ORIGINAL_BANDS,
  guide: WOOD_DOWNES_GUIDE,
  exampleInputs: {
    oxygenation: '0',
    breathSounds: '1',
    accessoryMuscles: '1',
    expiratoryWheezing: '2',
    cerebralFunction: '1',
    wheezing: '2',
    retractions: '1',
    respiratoryRate: '1',
    heartRate: '1',
    airEntry: '1',
    cyanosis: '0',
  },
  selectBands,
  buildPreview: (values) => ({ notices: buildAlarmNotices(values) }),
  describeTotal: ({ totalPoints }, values) => ({
    variant: VARIANT_LABELS[values.variant],
    summary: summarizeScore(totalPoints, values),
  }),
});
