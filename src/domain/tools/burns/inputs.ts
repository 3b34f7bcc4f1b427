import { createFixedUnit } from '@/domain/numbers/units';
import { WEIGHT_INPUT } from '@/domain/tool/common-inputs';
import type { Inputs } from '@/domain/tool/inputs';

import { parseMarks } from './marks';
import { describeMarks, PROTOCOL_LABELS } from './strings';

export const burnsInputs = {
  ageColumn: {
    kind: 'choice',
    layout: 'switch',
    label: 'Idade',
    options: [
      { value: '0', label: 'Menor de 1 ano', shortLabel: '< 1 ano' },
      { value: '1', label: '1 a 4 anos', shortLabel: '1–4' },
      { value: '5', label: '5 a 9 anos', shortLabel: '5–9' },
      { value: '10', label: '10 a 14 anos', shortLabel: '10–14' },
      { value: '15', label: '15 anos', shortLabel: '15' },
      { value: 'adult', label: 'Adulto' },
    ],
  },
  marks: {
    kind: 'custom',
    label: 'Regiões queimadas',
    visibleWhen: { areaSource: ['diagram'] },
    parseEntry: parseMarks,
    describeValue: describeMarks,
  },
  areaSource: {
    kind: 'choice',
    layout: 'switch',
    label: 'Medida da SCQ',
    defaultValue: 'diagram',
    options: [
      { value: 'diagram', label: 'Pelo diagrama' },
      { value: 'typed', label: 'SCQ já conhecida' },
    ],
  },
  tbsaPercent: {
    kind: 'number',
    label: 'SCQ total',
    hint: '2º e 3º graus; o 1º não conta',
    visibleWhen: { areaSource: ['typed'] },
    units: createFixedUnit('%'),
    min: 0.1,
    max: 100,
  },
  fullThicknessPercent: {
    kind: 'number',
    label: 'SCQ de 3º grau',
    isOptional: true,
    visibleWhen: { areaSource: ['typed'] },
    units: createFixedUnit('%'),
    min: 0,
    max: 100,
  },
  mechanism: {
    kind: 'choice',
    layout: 'stacked',
    label: 'Mecanismo',
    hint: 'Toda queimadura elétrica é de grande porte',
    isOptional: true,
    options: [
      { value: 'thermal', label: 'Térmica' },
      { value: 'chemical', label: 'Química' },
      { value: 'electrical', label: 'Elétrica' },
    ],
  },
  protocol: {
    kind: 'choice',
    layout: 'heading',
    heading: 'Reposição',
    label: 'Protocolo',
    defaultValue: 'parkland',
    options: [
      { value: 'parkland', label: PROTOCOL_LABELS.parkland },
      { value: 'atls', label: PROTOCOL_LABELS.atls },
    ],
  },
  atlsAgeGroup: {
    kind: 'choice',
    layout: 'stacked',
    label: 'Idade para o ATLS',
    hint: 'O coeficiente muda aos 14\u00A0anos',
    isOptional: true,
    visibleWhen: { protocol: ['atls'], ageColumn: ['10'] },
    options: [
      { value: 'child', label: '10 a 13 anos' },
      { value: 'adult', label: '14 anos' },
    ],
  },
  weightKg: { ...WEIGHT_INPUT, isOptional: true },
  timeSinceBurnHours: {
    kind: 'number',
    label: 'Queimadura há',
    shortLabel: 'Tempo de queimadura',
    isOptional: true,
    isRelativeToNow: true,
    units: [
      { label: 'h', decimals: 2 },
      { label: 'min', decimals: 0, conversion: { operator: '/', factor: 60 } },
    ],
    min: 0,
    max: 72,
  },
  fluidGivenMl: {
    kind: 'number',
    label: 'Já infundido',
    isOptional: true,
    isInteger: true,
    units: createFixedUnit('mL'),
    min: 0,
    max: 50000,
  },
} as const satisfies Inputs;
