import {
  CREATININE_LIMITATIONS,
  KDIGO_INTERPRETATION,
  KDIGO_REFERENCE,
} from '@/domain/renal/strings';
import type { ToolGuide } from '@/domain/tool/definition';

export const MDRD_GUIDE: ToolGuide = {
  interpretation: KDIGO_INTERPRETATION,
  whenToUse: [
    'Para comparar com laudos, protocolos ou estudos que usaram a MDRD. Nos demais casos, prefira a CKD-EPI 2021.',
  ],
  limitations: [
    'Foi derivada em pessoas com doença renal e subestima a TFG acima de 60\u00A0mL/min/1,73\u00A0m².',
    'A constante 175 pressupõe creatinina padronizada (IDMS). O fator de raça do artigo original não é aplicado.',
    ...CREATININE_LIMITATIONS,
  ],
  references: ['Levey AS et al. Ann Intern Med 2006;145:247-54.', KDIGO_REFERENCE],
};
