import type { Inputs } from '@/domain/tool/inputs';

export const VARIANT_LABELS = { nstemi: 'Sem supra de ST', stemi: 'Com supra de ST' };

export const timiInputs = {
  variant: {
    kind: 'choice',
    layout: 'switch',
    label: 'Apresentação',
    defaultValue: 'nstemi',
    options: [
      { value: 'nstemi', label: VARIANT_LABELS.nstemi },
      { value: 'stemi', label: VARIANT_LABELS.stemi },
    ],
  },
  nstemiCriteria: {
    kind: 'checklist',
    label: 'Critérios',
    visibleWhen: { variant: ['nstemi'] },
    options: [
      { value: 'ageAtLeast65', label: 'Idade ≥\u00A065\u00A0anos', points: 1 },
      {
        value: 'atLeastThreeRiskFactors',
        label: '3 ou mais fatores de risco',
        hint: 'Hipertensão, hipercolesterolemia, diabetes, tabagismo atual e história familiar de doença coronariana',
        points: 1,
      },
      {
        value: 'knownCoronaryStenosis',
        label: 'Estenose coronariana ≥\u00A050%',
        hint: 'Já conhecida',
        points: 1,
      },
      { value: 'aspirinWithin7Days', label: 'AAS nos últimos 7 dias', points: 1 },
      {
        value: 'severeAngina',
        label: 'Angina recorrente',
        hint: '2 ou mais episódios em 24\u00A0h',
        points: 1,
      },
      { value: 'stDeviation', label: 'Desvio de ST ≥\u00A00,5\u00A0mm', points: 1 },
      {
        value: 'elevatedCardiacMarkers',
        label: 'Marcadores elevados',
        hint: 'Troponina ou CK-MB',
        points: 1,
      },
    ],
  },
  stemiAge: {
    kind: 'choice',
    layout: 'stacked',
    label: 'Idade',
    visibleWhen: { variant: ['stemi'] },
    options: [
      { value: 'under65', label: 'Menos de 65 anos', shortLabel: '< 65', points: 0 },
      { value: 'from65', label: '65 a 74 anos', shortLabel: '65–74', points: 2 },
      { value: 'from75', label: '75 anos ou mais', shortLabel: '≥ 75', points: 3 },
    ],
  },
  stemiCriteria: {
    kind: 'checklist',
    label: 'Critérios',
    visibleWhen: { variant: ['stemi'] },
    options: [
      { value: 'systolicUnder100', label: 'PAS <\u00A0100\u00A0mmHg', points: 3 },
      { value: 'heartRateOver100', label: 'FC >\u00A0100\u00A0bpm', points: 2 },
      {
        value: 'killipAtLeast2',
        label: 'Killip II a IV',
        hint: 'Estertores, B3, turgência jugular, edema pulmonar ou choque',
        points: 2,
      },
      {
        value: 'diabetesHypertensionOrAngina',
        label: 'Diabetes, hipertensão ou angina',
        hint: 'Como antecedente',
        points: 1,
      },
      { value: 'weightUnder67', label: 'Peso <\u00A067\u00A0kg', points: 1 },
      {
        value: 'anteriorStElevationOrLbbb',
        label: 'Supra anterior ou BRE',
        hint: 'BRE: bloqueio de ramo esquerdo',
        points: 1,
      },
      {
        value: 'treatmentDelayOver4Hours',
        label: 'Tempo até o tratamento >\u00A04\u00A0h',
        hint: 'Dos sintomas à reperfusão',
        points: 1,
      },
    ],
  },
} as const satisfies Inputs;
