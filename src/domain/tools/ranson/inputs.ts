import type { Inputs } from '@/domain/tool/inputs';

export const VARIANT_LABELS = { nonBiliary: 'Não biliar', biliary: 'Biliar' };

const ADMISSION_GROUP = {
  kind: 'checklist',
  label: 'Na admissão',
  shortLabel: 'Critérios da admissão',
} as const;
const FOLLOW_UP_GROUP = {
  kind: 'checklist',
  label: 'Em 48 horas',
  hint: 'Antes disso, deixe em branco',
  isOptional: true,
} as const;

const AST = { value: 'ast', label: 'AST (TGO) >\u00A0250\u00A0U/L', points: 1 };
const HEMATOCRIT_FALL = {
  value: 'hematocritFall',
  label: 'Queda do hematócrito >\u00A010\u00A0pontos percentuais',
  points: 1,
};
const CALCIUM = {
  value: 'calcium',
  label: 'Cálcio <\u00A08\u00A0mg/dL',
  hint: 'Ou 2\u00A0mmol/L',
  points: 1,
};
const FLUID_BALANCE_HINT = 'Balanço hídrico acumulado';

export const ransonInputs = {
  variant: {
    kind: 'choice',
    layout: 'switch',
    label: 'Causa',
    defaultValue: 'nonBiliary',
    options: [
      { value: 'nonBiliary', label: VARIANT_LABELS.nonBiliary },
      { value: 'biliary', label: VARIANT_LABELS.biliary },
    ],
  },
  nonBiliaryAdmission: {
    ...ADMISSION_GROUP,
    visibleWhen: { variant: ['nonBiliary'] },
    options: [
      { value: 'age', label: 'Idade >\u00A055\u00A0anos', points: 1 },
      { value: 'leukocyte', label: 'Leucócitos >\u00A016.000/mm³', points: 1 },
      {
        value: 'glucose',
        label: 'Glicemia >\u00A0200\u00A0mg/dL',
        hint: 'Ou 11,1\u00A0mmol/L',
        points: 1,
      },
      { value: 'ldh', label: 'LDH (DHL) >\u00A0350\u00A0U/L', points: 1 },
      AST,
    ],
  },
  nonBiliaryFollowUp: {
    ...FOLLOW_UP_GROUP,
    visibleWhen: { variant: ['nonBiliary'] },
    options: [
      HEMATOCRIT_FALL,
      {
        value: 'ureaRise',
        label: 'Aumento da ureia >\u00A010,7\u00A0mg/dL',
        hint: 'Ou 1,8\u00A0mmol/L (5\u00A0mg/dL de BUN)',
        points: 1,
      },
      CALCIUM,
      { value: 'pao2', label: 'PaO₂ <\u00A060\u00A0mmHg', points: 1 },
      {
        value: 'baseDeficit',
        label: 'Déficit de bases >\u00A04\u00A0mEq/L',
        hint: 'Excesso de bases abaixo de −4',
        points: 1,
      },
      {
        value: 'fluidSequestration',
        label: 'Sequestro de líquidos >\u00A06\u00A0L',
        hint: FLUID_BALANCE_HINT,
        points: 1,
      },
    ],
  },
  biliaryAdmission: {
    ...ADMISSION_GROUP,
    visibleWhen: { variant: ['biliary'] },
    options: [
      { value: 'age', label: 'Idade >\u00A070\u00A0anos', points: 1 },
      { value: 'leukocyte', label: 'Leucócitos >\u00A018.000/mm³', points: 1 },
      {
        value: 'glucose',
        label: 'Glicemia >\u00A0220\u00A0mg/dL',
        hint: 'Ou 12,2\u00A0mmol/L',
        points: 1,
      },
      { value: 'ldh', label: 'LDH (DHL) >\u00A0400\u00A0U/L', points: 1 },
      AST,
    ],
  },
  biliaryFollowUp: {
    ...FOLLOW_UP_GROUP,
    visibleWhen: { variant: ['biliary'] },
    options: [
      HEMATOCRIT_FALL,
      {
        value: 'ureaRise',
        label: 'Aumento da ureia >\u00A04,3\u00A0mg/dL',
        hint: 'Ou 0,7\u00A0mmol/L (2\u00A0mg/dL de BUN)',
        points: 1,
      },
      CALCIUM,
      {
        value: 'baseDeficit',
        label: 'Déficit de bases >\u00A05\u00A0mEq/L',
        hint: 'Excesso de bases abaixo de −5',
        points: 1,
      },
      {
        value: 'fluidSequestration',
        label: 'Sequestro de líquidos >\u00A04\u00A0L',
        hint: FLUID_BALANCE_HINT,
        points: 1,
      },
    ],
  },
} as const satisfies Inputs;
