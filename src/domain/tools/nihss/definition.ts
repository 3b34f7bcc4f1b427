import type { RangeBand } from '@/domain/tool/bands';
import { defineScore } from '@/domain/tool/define-score';
import type { InputValues } from '@/domain/tool/inputs';
import type { Notice } from '@/domain/tool/result';

import { nihssInputs, NOT_TESTABLE_VALUE } from './inputs';
import { NIHSS_GUIDE } from './strings';

type NihssValues = InputValues<typeof nihssInputs>;

const BANDS: RangeBand[] = [
  { min: 0, label: 'Sem déficit mensurável', severity: 'normal', rangeText: '0' },
  { min: 1, label: 'Leve', severity: 'warning', rangeText: '1 a 4' },
  { min: 5, label: 'Moderado', severity: 'warning', rangeText: '5 a 15' },
  { min: 16, label: 'Moderado a grave', severity: 'critical', rangeText: '16 a 20' },
  { min: 21, label: 'Grave', severity: 'critical', rangeText: '21 a 42' },
];

const COMA_LEVEL = '3';
const COMA_ENTRIES = { sensory: '2', language: '3' };
const COMA_NOTICE: Notice = {
  severity: 'warning',
  text: 'No coma (item 1a igual a 3), a escala manda pontuar 2 na sensibilidade e 3 na linguagem.',
  action: { label: 'Corrigir itens 8 e 9', entries: COMA_ENTRIES },
};

function violatesComaRule({ consciousness, sensory, language }: NihssValues): boolean {
  return (
    consciousness === COMA_LEVEL &&
    (sensory !== COMA_ENTRIES.sensory || language !== COMA_ENTRIES.language)
  );
}

function summarizeExamination(totalPoints: number, values: NihssValues): string {
  const untestedCount = Object.values(values).filter(
    (value) => value === NOT_TESTABLE_VALUE,
  ).length;
  if (untestedCount > 1) return `${untestedCount} itens não testáveis, sem pontos`;
  if (untestedCount === 1) return '1 item não testável, sem pontos';
  return totalPoints === 0 ? 'Zero não exclui AVC' : 'Todos os itens testados';
}

export const nihssDefinition = defineScore({
  formulaVersion: 1,
  inputs: nihssInputs,
  bands: BANDS,
  guide: NIHSS_GUIDE,
  exampleInputs: {
    consciousness: '0',
    questions: '1',
    commands: '0',
    gaze: '1',
    visualFields: '0',
    facialPalsy: '2',
    leftArm: '0',
    rightArm: '3',
    leftLeg: '0',
    rightLeg: '2',
    ataxia: '0',
    sensory: '1',
    language: '1',
    dysarthria: '1',
    extinction: '0',
  },
  describeTotal: ({ totalPoints }, values) =>
    violatesComaRule(values)
      ? { summary: 'Coma: confira os itens 8 e 9', notices: [COMA_NOTICE] }
      : { summary: summarizeExamination(totalPoints, values) },
});
