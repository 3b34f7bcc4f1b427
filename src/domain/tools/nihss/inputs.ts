import type { Inputs, Option } from '@/domain/tool/inputs';
import { createLevel, GRADED_ITEM } from '@/domain/tool/score';

export const NOT_TESTABLE_VALUE = 'NT';

function createNotTestableOption(hint: string): Option {
  return { value: NOT_TESTABLE_VALUE, label: 'Não testável', hint, points: 0, badge: 'NT' };
}

const UNTESTABLE_LIMB = createNotTestableOption('Amputação ou fusão articular');
const LIMB_OPTIONS = [
  createLevel(0, 'Sem queda'),
  createLevel(1, 'Queda, sem tocar o leito'),
  createLevel(2, 'Algum esforço contra a gravidade', { shortLabel: 'Cai ao leito' }),
  createLevel(3, 'Nenhum esforço contra a gravidade', { shortLabel: 'Sem esforço' }),
  createLevel(4, 'Nenhum movimento'),
  UNTESTABLE_LIMB,
];
const ARM_ITEM = {
  ...GRADED_ITEM,
  hint: '10\u00A0s a 90° (sentado) ou 45° (deitado)',
  options: LIMB_OPTIONS,
};
const LEG_ITEM = {
  ...GRADED_ITEM,
  hint: '5\u00A0s a 30°, em decúbito dorsal',
  options: LIMB_OPTIONS,
};

export const nihssInputs = {
  consciousness: {
    ...GRADED_ITEM,
    label: '1a. Nível de consciência',
    options: [
      createLevel(0, 'Alerta'),
      createLevel(1, 'Desperta com estímulo mínimo', { shortLabel: 'Sonolento' }),
      createLevel(2, 'Requer estímulo repetido ou doloroso', { shortLabel: 'Torporoso' }),
      createLevel(3, 'Só reflexos ou irresponsivo', { shortLabel: 'Coma' }),
    ],
  },
  questions: {
    ...GRADED_ITEM,
    label: '1b. Perguntas',
    hint: 'Mês atual e idade. Não compreende (afasia, estupor): 2. Intubação ou disartria grave: 1.',
    options: [
      createLevel(0, 'Ambas corretas'),
      createLevel(1, 'Uma correta'),
      createLevel(2, 'Nenhuma correta'),
    ],
  },
  commands: {
    ...GRADED_ITEM,
    label: '1c. Comandos',
    hint: 'Abrir e fechar os olhos; fechar e abrir a mão não parética',
    options: [
      createLevel(0, 'Realiza ambos'),
      createLevel(1, 'Realiza um'),
      createLevel(2, 'Não realiza nenhum'),
    ],
  },
  gaze: {
    ...GRADED_ITEM,
    label: '2. Olhar conjugado',
    hint: 'Só os movimentos horizontais',
    options: [
      createLevel(0, 'Normal'),
      createLevel(1, 'Paralisia parcial'),
      createLevel(2, 'Desvio forçado', {
        hint: 'Ou paralisia total, que a manobra oculocefálica não vence',
      }),
    ],
  },
  visualFields: {
    ...GRADED_ITEM,
    label: '3. Campos visuais',
    hint: 'Por confrontação, nos quatro quadrantes',
    options: [
      createLevel(0, 'Sem perda'),
      createLevel(1, 'Hemianopsia parcial'),
      createLevel(2, 'Hemianopsia completa'),
      createLevel(3, 'Hemianopsia bilateral', { hint: 'Ou cegueira de qualquer causa' }),
    ],
  },
  facialPalsy: {
    ...GRADED_ITEM,
    label: '4. Paralisia facial',
    hint: 'Mostrar os dentes e fechar os olhos',
    options: [
      createLevel(0, 'Ausente'),
      createLevel(1, 'Mínima', { hint: 'Sulco apagado, sorriso assimétrico' }),
      createLevel(2, 'Parcial', { hint: 'Metade inferior da face' }),
      createLevel(3, 'Completa', { hint: 'Metades superior e inferior' }),
    ],
  },
  leftArm: { ...ARM_ITEM, label: '5a. Braço esquerdo' },
  rightArm: { ...ARM_ITEM, label: '5b. Braço direito' },
  leftLeg: { ...LEG_ITEM, label: '6a. Perna esquerda' },
  rightLeg: { ...LEG_ITEM, label: '6b. Perna direita' },
  ataxia: {
    ...GRADED_ITEM,
    label: '7. Ataxia',
    hint: 'Índex-nariz e calcanhar-joelho. Só conta se desproporcional à fraqueza.',
    options: [
      createLevel(0, 'Ausente', { hint: 'Também se há paralisia ou não compreende' }),
      createLevel(1, 'Em um membro'),
      createLevel(2, 'Em dois membros'),
      UNTESTABLE_LIMB,
    ],
  },
  sensory: {
    ...GRADED_ITEM,
    label: '8. Sensibilidade',
    hint: 'À picada ou à dor. No coma, vale 2.',
    options: [
      createLevel(0, 'Normal'),
      createLevel(1, 'Perda leve a moderada'),
      createLevel(2, 'Perda grave ou total'),
    ],
  },
  language: {
    ...GRADED_ITEM,
    label: '9. Linguagem',
    hint: 'Descrever, nomear e ler. No coma, vale 3.',
    options: [
      createLevel(0, 'Normal'),
      createLevel(1, 'Afasia leve a moderada', { hint: 'Ainda se faz entender' }),
      createLevel(2, 'Afasia grave', { hint: 'Comunica-se por fragmentos' }),
      createLevel(3, 'Mudez ou afasia global'),
    ],
  },
  dysarthria: {
    ...GRADED_ITEM,
    label: '10. Disartria',
    hint: 'Ler ou repetir palavras',
    options: [
      createLevel(0, 'Ausente'),
      createLevel(1, 'Leve a moderada', { hint: 'Fala arrastada, mas compreensível' }),
      createLevel(2, 'Grave ou anartria', { hint: 'Fala ininteligível ou ausente' }),
      createNotTestableOption('Intubação ou outra barreira física'),
    ],
  },
  extinction: {
    ...GRADED_ITEM,
    label: '11. Extinção ou desatenção',
    hint: 'Visual, tátil, auditiva, espacial ou pessoal',
    options: [
      createLevel(0, 'Ausente'),
      createLevel(1, 'Em uma modalidade'),
      createLevel(2, 'Profunda ou em mais de uma'),
    ],
  },
} as const satisfies Inputs;
