import { type BodySize, calculateBsa } from '@/domain/anthropometry/body-size';
import { buildProportionNotices } from '@/domain/anthropometry/proportion-notices';
import { formatQuantity } from '@/domain/numbers/format-number';
import { ADULT_HEIGHT_INPUT, ADULT_WEIGHT_INPUT } from '@/domain/tool/common-inputs';
import type { ToolDefinition } from '@/domain/tool/definition';
import type { Inputs } from '@/domain/tool/inputs';
import { type Outcome, presentValue } from '@/domain/tool/result';

import { BSA_GUIDE } from './strings';

const RESULT_TITLE = 'Superfície corporal';
const BSA_UNIT = 'm²';

/** The limits reach down to preterm infants. */
const inputs = {
  weightKg: {
    ...ADULT_WEIGHT_INPUT,
    min: 0.4,
    aboveMaxHint: 'Não use gramas: 3.200\u00A0g são 3,2\u00A0kg.',
    cautions: [{ above: 200, message: 'Peso incomum. Confira a unidade.' }],
  },
  heightCm: {
    ...ADULT_HEIGHT_INPUT,
    min: 25,
    cautions: [{ above: 210, message: 'Altura incomum. Confira a medida.' }],
  },
} as const satisfies Inputs;

function buildResult(bodySize: BodySize): Outcome {
  const { weightKg, heightCm } = bodySize;
  const bsaM2 = calculateBsa(bodySize);
  return {
    status: 'complete',
    result: {
      title: RESULT_TITLE,
      variant: 'Mosteller',
      ...presentValue(bsaM2, 2),
      unit: BSA_UNIT,
      summary: `Para ${formatQuantity(weightKg, 'kg', 2)} e ${formatQuantity(heightCm, 'cm', 1)}`,
      notices: buildProportionNotices(bodySize),
      steps: [
        {
          kind: 'formula',
          title: 'Fórmula de Mosteller',
          explanation: 'Altura em centímetros e peso em quilos.',
          formula: 'sqrt(heightCm * weightKg / 3600)',
          terms: {
            heightCm: { symbol: 'altura', value: heightCm, isInput: true },
            weightKg: { symbol: 'peso', value: weightKg, isInput: true },
          },
          result: { value: bsaM2, decimals: 2, unit: BSA_UNIT },
        },
      ],
    },
  };
}

export const bsaDefinition: ToolDefinition<typeof inputs> = {
  formulaVersion: 1,
  resultTitle: RESULT_TITLE,
  inputs,
  bands: [],
  guide: BSA_GUIDE,
  exampleInputs: { weightKg: '70', heightCm: '170' },
  buildPreview: () => ({ unit: BSA_UNIT }),
  buildResult,
};
