import { CHOLESTEROL_UNITS, TRIGLYCERIDE_UNITS } from '@/domain/numbers/units';
import { UNUSUAL_LAB_VALUE_MESSAGE } from '@/domain/tool/common-inputs';
import type { Inputs } from '@/domain/tool/inputs';

import { METHOD_LABELS } from './strings';

export const ldlInputs = {
  totalCholesterolMgDl: {
    kind: 'number',
    heading: 'Perfil lipídico',
    label: 'Colesterol total',
    units: CHOLESTEROL_UNITS,
    unitGroup: 'lipids',
    min: 50,
    max: 800,
    cautions: [{ below: 80, above: 500, message: UNUSUAL_LAB_VALUE_MESSAGE }],
  },
  hdlMgDl: {
    kind: 'number',
    label: 'HDL',
    units: CHOLESTEROL_UNITS,
    unitGroup: 'lipids',
    min: 5,
    max: 200,
    cautions: [{ below: 15, above: 120, message: UNUSUAL_LAB_VALUE_MESSAGE }],
  },
  triglyceridesMgDl: {
    kind: 'number',
    label: 'Triglicérides',
    units: TRIGLYCERIDE_UNITS,
    unitGroup: 'lipids',
    min: 10,
    max: 3000,
    cautions: [{ below: 30, message: UNUSUAL_LAB_VALUE_MESSAGE }],
  },
  method: {
    kind: 'choice',
    layout: 'rows',
    heading: 'Métodos',
    label: 'Método',
    defaultValue: 'friedewald',
    options: [
      { value: 'friedewald', label: METHOD_LABELS.friedewald, hint: 'Fator fixo, em jejum' },
      {
        value: 'martinHopkins',
        label: METHOD_LABELS.martinHopkins,
        hint: 'Fator ajustável, indicado pela SBC',
      },
      { value: 'sampson', label: METHOD_LABELS.sampson, hint: 'Equação quadrática' },
    ],
  },
  riskCategory: {
    kind: 'choice',
    layout: 'collapsible',
    heading: 'Meta da SBC 2025',
    label: 'Risco cardiovascular',
    hint: 'O perfil lipídico sozinho não define a categoria.',
    isOptional: true,
    options: [
      { value: 'low', label: 'Baixo' },
      { value: 'intermediate', label: 'Intermediário' },
      { value: 'high', label: 'Alto' },
      { value: 'veryHigh', label: 'Muito alto' },
      {
        value: 'extreme',
        label: 'Extremo',
        hint: 'Vários eventos cardiovasculares, ou um evento e duas ou mais condições de alto risco',
      },
    ],
  },
} as const satisfies Inputs;
