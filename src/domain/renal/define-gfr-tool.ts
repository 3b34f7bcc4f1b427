import { ADULT_WEIGHT_INPUT } from '@/domain/tool/common-inputs';
import type { ToolDefinition, ToolGuide } from '@/domain/tool/definition';
import type { Inputs } from '@/domain/tool/inputs';
import { presentValue } from '@/domain/tool/result';
import type { FormulaStep, TextStep } from '@/domain/tool/steps';

import { compareEquations, summarizeRows } from './comparison';
import type { RenalPatient } from './equations';
import { RENAL_INPUTS } from './inputs';
import { KDIGO_BANDS } from './kdigo-bands';
import { GFR_UNIT } from './strings';

const RESULT_TITLE = 'TFG estimada';

const gfrInputs = {
  ...RENAL_INPUTS,
  weightKg: {
    ...ADULT_WEIGHT_INPUT,
    isOptional: true,
    hint: 'Só para comparar com Cockcroft-Gault.',
  },
} as const satisfies Inputs;

interface GfrEquation {
  label: string;
  formulaVersion: number;
  guide: ToolGuide;
  /** Lists the constants of both sexes. */
  constantsStep: TextStep;
  calculateGfr(patient: RenalPatient): number;
  buildFormula(patient: RenalPatient): Pick<FormulaStep, 'formula' | 'terms'>;
}

/** Defines a tool that estimates GFR from creatinine and classifies it by KDIGO. */
export function defineGfrTool(equation: GfrEquation): ToolDefinition<typeof gfrInputs> {
  return {
    formulaVersion: equation.formulaVersion,
    resultTitle: RESULT_TITLE,
    inputs: gfrInputs,
    bands: KDIGO_BANDS,
    guide: equation.guide,
    exampleInputs: { sex: 'female', ageYears: '60', creatinineMgDl: '1,5', weightKg: '68' },
    buildPreview: () => ({ unit: GFR_UNIT }),
    buildResult({ weightKg, ...patient }) {
      const gfrMlMin173M2 = equation.calculateGfr(patient);
      const comparison = compareEquations(equation.label, patient, weightKg);
      return {
        status: 'complete',
        result: {
          title: RESULT_TITLE,
          variant: equation.label,
          ...presentValue(gfrMlMin173M2, 0, KDIGO_BANDS),
          unit: GFR_UNIT,
          summary: summarizeRows(comparison.rows),
          details: [comparison],
          steps: [
            equation.constantsStep,
            {
              kind: 'formula',
              title: RESULT_TITLE,
              explanation: 'Cr é a creatinina sérica, em mg/dL.',
              ...equation.buildFormula(patient),
              result: { value: gfrMlMin173M2, decimals: 0, unit: GFR_UNIT },
            },
          ],
        },
      };
    },
  };
}
