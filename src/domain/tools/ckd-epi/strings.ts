import {
  CREATININE_LIMITATIONS,
  KDIGO_INTERPRETATION,
  KDIGO_REFERENCE,
} from '@/domain/renal/strings';
import type { ToolGuide } from '@/domain/tool/definition';

export const CKD_EPI_GUIDE: ToolGuide = {
  interpretation: KDIGO_INTERPRETATION,
  whenToUse: [
    'Para rastrear, classificar e acompanhar a doença renal crônica em adultos.',
    'É mais exata que a MDRD, sobretudo acima de 60\u00A0mL/min/1,73\u00A0m². A versão de 2021 não usa raça.',
  ],
  limitations: [
    ...CREATININE_LIMITATIONS,
    'O resultado é indexado a 1,73\u00A0m². Para ajustar doses, veja qual equação a bula adota.',
  ],
  references: ['Inker LA et al. N Engl J Med 2021;385:1737-49.', KDIGO_REFERENCE],
};
