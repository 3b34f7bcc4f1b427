import {
  createFixedUnit,
  D_DIMER_UNITS,
  FIBRINOGEN_UNITS,
  GAS_PRESSURE_UNITS,
  INSPIRED_OXYGEN_UNITS,
  LACTATE_UNITS,
} from '@/domain/numbers/units';
import { INR_INPUT, PLATELETS_INPUT } from '@/domain/tool/coagulation-inputs';
import { UNUSUAL_LAB_VALUE_MESSAGE } from '@/domain/tool/common-inputs';
import type { Inputs } from '@/domain/tool/inputs';
import { YES_NO_INPUT } from '@/domain/tool/yes-no-input';

import { MAX_USABLE_SPO2_PERCENT } from './calculation';
import { SUPPORT_LABELS, SYSTEM_LABELS } from './strings';

const MEASUREMENT = { kind: 'number', isOptional: true } as const;
const BLOOD_PRESSURE = { ...MEASUREMENT, units: createFixedUnit('mmHg') } as const;
/** Without respiratory support, no ratio scores. */
const OXYGENATION = {
  ...MEASUREMENT,
  visibleWhen: { respiratorySupport: ['non-invasive', 'invasive'] },
} as const;

export const phoenixInputs = {
  suspectedInfection: { ...YES_NO_INPUT, label: 'Infecção suspeita', hint: 'Ou já confirmada' },
  ageGroup: {
    kind: 'choice',
    layout: 'collapsible',
    label: 'Idade',
    hint: 'Sem correção para a prematuridade',
    options: [
      { value: 'under1Month', label: 'Menos de 1 mês', shortLabel: '< 1 mês' },
      { value: 'from1Month', label: '1 a 11 meses', shortLabel: '1–11 meses' },
      { value: 'from1Year', label: '12 a 23 meses', shortLabel: '12–23 meses' },
      { value: 'from2Years', label: '2 a 4 anos', shortLabel: '2–4 anos' },
      { value: 'from5Years', label: '5 a 11 anos', shortLabel: '5–11 anos' },
      { value: 'from12Years', label: '12 a 17 anos', shortLabel: '12–17 anos' },
    ],
  },
  respiratorySupport: {
    kind: 'choice',
    layout: 'stacked',
    heading: SYSTEM_LABELS.respiratory,
    label: 'Suporte respiratório',
    hint: 'Qualquer oferta de oxigênio conta',
    isOptional: true,
    options: [
      { value: 'none', label: SUPPORT_LABELS.none },
      { value: 'non-invasive', label: SUPPORT_LABELS['non-invasive'], shortLabel: 'O₂ ou VNI' },
      { value: 'invasive', label: SUPPORT_LABELS.invasive, shortLabel: 'VM invasiva' },
    ],
  },
  fio2Percent: { ...OXYGENATION, label: 'FiO₂', units: INSPIRED_OXYGEN_UNITS, min: 21, max: 100 },
  spo2Percent: {
    ...OXYGENATION,
    label: 'SpO₂',
    units: createFixedUnit('%'),
    min: 20,
    max: 100,
    cautions: [
      {
        above: MAX_USABLE_SPO2_PERCENT,
        message: 'Acima de 97%, a SpO₂ não entra no escore. Só a PaO₂ conta.',
      },
    ],
  },
  pao2MmHg: { ...OXYGENATION, label: 'PaO₂', units: GAS_PRESSURE_UNITS, min: 15, max: 700 },
  vasoactiveDrugs: {
    kind: 'choice',
    layout: 'stacked',
    heading: SYSTEM_LABELS.cardiovascular,
    label: 'Drogas vasoativas',
    hint: 'Adrenalina, noradrenalina, dopamina, dobutamina, milrinona ou vasopressina, em qualquer dose sistêmica',
    isOptional: true,
    options: [
      { value: '0', label: 'Nenhuma' },
      { value: '1', label: 'Uma' },
      { value: '2', label: 'Duas ou mais' },
    ],
  },
  lactateMmolL: {
    ...MEASUREMENT,
    label: 'Lactato',
    hint: 'Arterial ou venoso',
    units: LACTATE_UNITS,
    min: 0.1,
    max: 30,
    cautions: [{ above: 4.5, message: 'Lactato alto. Confira se o laudo usa mmol/L ou mg/dL.' }],
  },
  systolicMmHg: { ...BLOOD_PRESSURE, label: 'PA sistólica', min: 20, max: 260 },
  diastolicMmHg: { ...BLOOD_PRESSURE, label: 'PA diastólica', min: 10, max: 180 },
  meanArterialMmHg: {
    ...BLOOD_PRESSURE,
    label: 'PAM medida',
    hint: 'Em branco, vem da sistólica e da diastólica',
    min: 10,
    max: 200,
  },
  plateletsPerMm3: { ...PLATELETS_INPUT, heading: SYSTEM_LABELS.coagulation, isOptional: true },
  inr: { ...INR_INPUT, isOptional: true },
  dDimerMgLFeu: {
    ...MEASUREMENT,
    label: 'D-dímero (FEU)',
    units: D_DIMER_UNITS,
    min: 0.01,
    max: 100,
    cautions: [{ above: 35, message: UNUSUAL_LAB_VALUE_MESSAGE }],
  },
  fibrinogenMgDl: {
    ...MEASUREMENT,
    label: 'Fibrinogênio',
    units: FIBRINOGEN_UNITS,
    min: 10,
    max: 1500,
  },
  glasgowPoints: {
    ...MEASUREMENT,
    heading: SYSTEM_LABELS.neurologic,
    label: 'Glasgow',
    units: createFixedUnit('pontos'),
    isInteger: true,
    min: 3,
    max: 15,
  },
  fixedPupils: {
    ...YES_NO_INPUT,
    label: 'Pupilas fixas',
    hint: 'As duas, sem reação à luz',
    isOptional: true,
  },
} as const satisfies Inputs;
