import { BILIRUBIN_UNITS, createFixedUnit } from '@/domain/numbers/units';
import { UNUSUAL_LAB_VALUE_MESSAGE } from '@/domain/tool/common-inputs';
import type { Inputs, InputValues } from '@/domain/tool/inputs';
import { YES_NO_INPUT } from '@/domain/tool/yes-no-input';

const WITH_TIMES = { ageSource: ['times'] };

export const phototherapyInputs = {
  gestationalWeeks: {
    kind: 'choice',
    layout: 'switch',
    heading: 'Semanas completas ao nascer',
    label: 'Idade gestacional',
    shortLabel: 'Semanas',
    options: [
      { value: 'under35', label: 'Menos de 35 semanas', shortLabel: '<35' },
      { value: '35', label: '35 semanas', shortLabel: '35' },
      { value: '36', label: '36 semanas', shortLabel: '36' },
      { value: '37', label: '37 semanas', shortLabel: '37' },
      { value: '38', label: '38 semanas', shortLabel: '38' },
      { value: '39', label: '39 semanas', shortLabel: '39' },
      { value: '40', label: '40 semanas ou mais', shortLabel: '≥40' },
    ],
  },
  riskFactors: {
    kind: 'checklist',
    label: 'Risco de neurotoxicidade',
    shortLabel: 'Risco',
    options: [
      {
        value: 'haemolysis',
        label: 'Doença hemolítica',
        hint: 'Isoimune, deficiência de G6PD ou outra',
      },
      { value: 'lowAlbumin', label: 'Albumina abaixo de 3\u00A0g/dL' },
      { value: 'sepsis', label: 'Sepse' },
      {
        value: 'instability',
        label: 'Instabilidade clínica',
        hint: 'Significativa, nas últimas 24\u00A0h',
      },
    ],
  },
  hasEncephalopathy: {
    ...YES_NO_INPUT,
    label: 'Sinais de encefalopatia',
    shortLabel: 'Encefalopatia',
    hint: 'Hipertonia, retrocolo, opistótono, choro agudo ou apneias',
  },
  hasHadPhototherapy: {
    ...YES_NO_INPUT,
    label: 'Recebeu fototerapia',
    shortLabel: 'Fototerapia',
    hint: 'Em curso ou já suspensa',
  },
  isRising: {
    ...YES_NO_INPUT,
    label: 'Bilirrubina subindo',
    hint: 'Apesar da fototerapia',
    visibleWhen: { hasHadPhototherapy: ['yes'] },
  },
  ageSource: {
    kind: 'choice',
    layout: 'inline',
    heading: 'Dosagem',
    label: 'Idade',
    defaultValue: 'hours',
    options: [
      { value: 'hours', label: 'Em horas' },
      { value: 'times', label: 'Por datas' },
    ],
  },
  ageHours: {
    kind: 'number',
    label: 'Horas de vida',
    shortLabel: 'Horas',
    visibleWhen: { ageSource: ['hours'] },
    units: createFixedUnit('h'),
    min: 0,
    max: 999,
  },
  birthDate: { kind: 'date', label: 'Nascimento', visibleWhen: WITH_TIMES },
  birthTime: { kind: 'time', label: 'Hora do parto', visibleWhen: WITH_TIMES },
  sampleDate: { kind: 'date', label: 'Coleta', visibleWhen: WITH_TIMES },
  sampleTime: { kind: 'time', label: 'Hora da coleta', visibleWhen: WITH_TIMES },
  method: {
    kind: 'choice',
    layout: 'inline',
    label: 'Medida',
    defaultValue: 'serum',
    options: [
      { value: 'serum', label: 'Sérica' },
      { value: 'transcutaneous', label: 'Transcutânea' },
    ],
  },
  bilirubinMgDl: {
    kind: 'number',
    label: 'Bilirrubina total',
    shortLabel: 'Bilirrubina',
    units: BILIRUBIN_UNITS,
    min: 0.1,
    max: 50,
    // A value in mg/dL that is typed as µmol/L falls under the lower limit.
    cautions: [{ below: 2, above: 35, message: UNUSUAL_LAB_VALUE_MESSAGE }],
  },
} as const satisfies Inputs;

export type PhototherapyValues = InputValues<typeof phototherapyInputs>;
