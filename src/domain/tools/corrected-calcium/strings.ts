import type { ToolGuide } from '@/domain/tool/definition';

export const CORRECTED_CALCIUM_GUIDE: ToolGuide = {
  interpretation:
    'A referência varia entre laboratórios. Confirme com o cálcio iônico antes de tratar.',
  whenToUse: [
    'Para interpretar o cálcio total quando a albumina está alterada e não há cálcio iônico.',
  ],
  limitations: [
    'A correção não é confiável no paciente crítico nem na doença renal. Nesses casos, dose o cálcio iônico.',
    'Não considera o pH, que muda a ligação do cálcio à albumina, nem as paraproteínas.',
    'Com albumina muito baixa, tende a superestimar o cálcio e pode esconder uma hipocalcemia.',
  ],
  references: ['Payne RB et al. Br Med J 1973;4:643-6.'],
};
