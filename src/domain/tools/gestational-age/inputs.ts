import { createFixedUnit } from '@/domain/numbers/units';
import type { Inputs } from '@/domain/tool/inputs';

const WITH_SCAN = { method: ['ultrasound', 'both'] };

export const gestationInputs = {
  method: {
    kind: 'choice',
    layout: 'switch',
    label: 'Datação',
    defaultValue: 'lmp',
    options: [
      { value: 'lmp', label: 'Última menstruação', shortLabel: 'DUM' },
      { value: 'ultrasound', label: 'Ultrassom' },
      { value: 'both', label: 'DUM e USG' },
    ],
  },
  lmpDate: {
    kind: 'date',
    label: 'DUM',
    hidesShortcut: true,
    hint: 'O primeiro dia da última menstruação.',
    visibleWhen: { method: ['lmp', 'both'] },
  },
  scanDate: {
    kind: 'date',
    heading: 'Primeiro ultrassom',
    label: 'Data do USG',
    visibleWhen: WITH_SCAN,
  },
  scanWeeks: {
    kind: 'number',
    label: 'Semanas no USG',
    shortLabel: 'Semanas',
    visibleWhen: WITH_SCAN,
    units: createFixedUnit('sem'),
    min: 4,
    max: 42,
    isInteger: true,
    cautions: [{ above: 21, message: 'A partir de 22 semanas, a datação é menos exata.' }],
  },
  scanDays: {
    kind: 'number',
    label: 'Dias no USG',
    shortLabel: 'Dias',
    hint: 'A idade gestacional que consta no laudo.',
    visibleWhen: WITH_SCAN,
    units: createFixedUnit('dias'),
    min: 0,
    max: 6,
    isInteger: true,
  },
  referenceDate: {
    kind: 'date',
    heading: 'Data do cálculo',
    label: 'IG em',
    shortLabel: 'Data do cálculo',
    hint: 'Em branco, calcula para hoje.',
    isOptional: true,
    allowsFuture: true,
  },
} as const satisfies Inputs;
