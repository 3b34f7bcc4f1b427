import type { ToolGuide } from '@/domain/tool/definition';

export const METHOD_LABELS = { katz: 'Katz', hillier: 'Hillier' };

export const SODIUM_STRINGS = {
  title: 'Sódio corrigido',
  variant: 'Katz, fator 1,6',
  comparisonTitle: 'Pelos dois métodos',
  noCorrection:
    'Com glicose de até 100\u00A0mg/dL (5,5\u00A0mmol/L), não há o que corrigir: vale o sódio medido.',
  describeHillier: (sodiumText: string): string => `Hillier, fator 2,4: ${sodiumText}\u00A0mEq/L`,
  describeDisagreement: (katzBand: string, hillierBand: string): string =>
    `Os métodos divergem quanto à faixa: “${katzBand}” por Katz e “${hillierBand}” por Hillier.`,
};

export const CORRECTED_SODIUM_GUIDE: ToolGuide = {
  interpretation:
    'Em mEq/L, que equivale a mmol/L. O resultado estima qual seria o sódio com a glicose normalizada.',
  whenToUse: [
    'Na hiperglicemia, para saber se o sódio baixo é só diluição.',
    'Na cetoacidose e no estado hiperosmolar, para orientar a escolha da solução de hidratação.',
  ],
  limitations: [
    'O fator 1,6 é teórico. Hillier mediu 2,4 em média, com queda maior do sódio acima de 400\u00A0mg/dL de glicose.',
    'Não corrige a pseudo-hiponatremia por excesso de lipídios ou proteínas.',
    'O ânion gap e a osmolaridade usam o sódio medido, não o corrigido.',
  ],
  references: [
    'Katz MA. N Engl J Med 1973;289:843-4.',
    'Hillier TA et al. Am J Med 1999;106:399-403.',
  ],
};
