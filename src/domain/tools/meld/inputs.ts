import { BILIRUBIN_UNITS } from '@/domain/numbers/units';
import { INR_INPUT } from '@/domain/tool/coagulation-inputs';
import {
  ALBUMIN_INPUT,
  CREATININE_INPUT,
  SEX_INPUT,
  SODIUM_INPUT,
  UNUSUAL_LAB_VALUE_MESSAGE,
} from '@/domain/tool/common-inputs';
import type { Inputs } from '@/domain/tool/inputs';
import { YES_NO_INPUT } from '@/domain/tool/yes-no-input';

import { VARIANT_LABELS } from './strings';

export const meldInputs = {
  variant: {
    kind: 'choice',
    layout: 'switch',
    label: 'Versão',
    defaultValue: 'original',
    options: [
      { value: 'original', label: VARIANT_LABELS.original, shortLabel: 'Original' },
      { value: 'meld-na', label: VARIANT_LABELS['meld-na'] },
      { value: 'meld-3', label: VARIANT_LABELS['meld-3'] },
    ],
  },
  bilirubinMgDl: {
    kind: 'number',
    heading: 'Exames',
    label: 'Bilirrubina total',
    shortLabel: 'Bilirrubina',
    units: BILIRUBIN_UNITS,
    min: 0.1,
    max: 80,
    cautions: [{ above: 40, message: UNUSUAL_LAB_VALUE_MESSAGE }],
  },
  inr: INR_INPUT,
  creatinineMgDl: CREATININE_INPUT,
  sodiumMeqL: { ...SODIUM_INPUT, visibleWhen: { variant: ['meld-na', 'meld-3'] } },
  albuminGDl: { ...ALBUMIN_INPUT, visibleWhen: { variant: ['meld-3'] } },
  dialysis: {
    ...YES_NO_INPUT,
    heading: 'Paciente',
    label: 'Diálise',
    hint: 'Duas ou mais sessões, ou 24\u00A0h de terapia contínua, nos últimos 7\u00A0dias',
  },
  ageGroup: {
    kind: 'choice',
    layout: 'inline',
    label: 'Idade',
    visibleWhen: { variant: ['meld-3'] },
    options: [
      { value: 'adolescent', label: '12 a 17 anos' },
      { value: 'adult', label: '18 anos ou mais', shortLabel: '18 ou mais' },
    ],
  },
  // Under 18, sex does not change the score.
  sex: { ...SEX_INPUT, visibleWhen: { ageGroup: ['', 'adult'] } },
} as const satisfies Inputs;
