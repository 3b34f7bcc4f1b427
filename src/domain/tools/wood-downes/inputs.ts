import type { Inputs } from '@/domain/tool/inputs';
import { createLevel, GRADED_ITEM } from '@/domain/tool/score';

export const VARIANT_LABELS = { original: 'Asma (original)', ferres: 'Bronquiolite (Ferrés)' };

const ORIGINAL_ITEM = { ...GRADED_ITEM, visibleWhen: { variant: ['original'] } };
const FERRES_ITEM = { ...GRADED_ITEM, visibleWhen: { variant: ['ferres'] } };

export const woodDownesInputs = {
  variant: {
    kind: 'choice',
    layout: 'switch',
    label: 'Versão',
    defaultValue: 'original',
    options: [
      { value: 'original', label: VARIANT_LABELS.original },
      { value: 'ferres', label: VARIANT_LABELS.ferres },
    ],
  },
  oxygenation: {
    ...ORIGINAL_ITEM,
    label: 'Cianose ou PaO₂',
    options: [
      createLevel(0, 'Sem cianose', { hint: 'PaO₂ >\u00A070\u00A0mmHg sem O₂' }),
      createLevel(1, 'Cianose em ar ambiente', { hint: 'Ou PaO₂ ≤\u00A070\u00A0mmHg sem O₂' }),
      createLevel(2, 'Cianose com FiO₂ de 40%', { hint: 'Ou PaO₂ ≤\u00A070\u00A0mmHg nessa FiO₂' }),
    ],
  },
  breathSounds: {
    ...ORIGINAL_ITEM,
    label: 'Murmúrio vesicular',
    options: [
      createLevel(0, 'Normal'),
      createLevel(1, 'Desigual'),
      createLevel(2, 'Diminuído ou ausente'),
    ],
  },
  accessoryMuscles: {
    ...ORIGINAL_ITEM,
    label: 'Musculatura acessória',
    options: [
      createLevel(0, 'Sem uso'),
      createLevel(1, 'Uso moderado'),
      createLevel(2, 'Uso máximo'),
    ],
  },
  expiratoryWheezing: {
    ...ORIGINAL_ITEM,
    label: 'Sibilos expiratórios',
    options: [createLevel(0, 'Ausentes'), createLevel(1, 'Moderados'), createLevel(2, 'Intensos')],
  },
  cerebralFunction: {
    ...ORIGINAL_ITEM,
    label: 'Função cerebral',
    options: [
      createLevel(0, 'Normal'),
      createLevel(1, 'Deprimida ou agitação'),
      createLevel(2, 'Coma'),
    ],
  },
  wheezing: {
    ...FERRES_ITEM,
    label: 'Sibilos',
    options: [
      createLevel(0, 'Ausentes'),
      createLevel(1, 'Final da expiração'),
      createLevel(2, 'Toda a expiração'),
      createLevel(3, 'Inspiração e expiração'),
    ],
  },
  retractions: {
    ...FERRES_ITEM,
    label: 'Tiragem',
    hint: 'Cada nível inclui o anterior',
    options: [
      createLevel(0, 'Ausente'),
      createLevel(1, 'Subcostal e intercostal inferior', { shortLabel: 'Subcostal' }),
      createLevel(2, 'Supraclavicular e batimento de asa nasal', { shortLabel: 'Supraclavicular' }),
      createLevel(3, 'Intercostal superior e supraesternal', { shortLabel: 'Supraesternal' }),
    ],
  },
  respiratoryRate: {
    ...FERRES_ITEM,
    label: 'Frequência respiratória',
    shortLabel: 'FR',
    options: [
      createLevel(0, '≤\u00A030\u00A0irpm'),
      createLevel(1, '31 a 45\u00A0irpm'),
      createLevel(2, '46 a 60\u00A0irpm'),
      createLevel(3, '>\u00A060\u00A0irpm'),
    ],
  },
  heartRate: {
    ...FERRES_ITEM,
    label: 'Frequência cardíaca',
    shortLabel: 'FC',
    options: [createLevel(0, '≤\u00A0120\u00A0bpm'), createLevel(1, '>\u00A0120\u00A0bpm')],
  },
  airEntry: {
    ...FERRES_ITEM,
    label: 'Entrada de ar',
    options: [
      createLevel(0, 'Boa, simétrica'),
      createLevel(1, 'Regular, simétrica'),
      createLevel(2, 'Muito diminuída'),
      createLevel(3, 'Tórax silencioso'),
    ],
  },
  cyanosis: {
    ...FERRES_ITEM,
    label: 'Cianose',
    options: [createLevel(0, 'Ausente'), createLevel(1, 'Presente')],
  },
} as const satisfies Inputs;
