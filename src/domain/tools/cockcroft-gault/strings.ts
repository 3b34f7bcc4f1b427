import { CREATININE_LIMITATIONS } from '@/domain/renal/strings';
import type { ToolGuide } from '@/domain/tool/definition';

export const WEIGHT_BASIS_LABELS = {
  actual: 'Peso real',
  ideal: 'Peso ideal',
  adjusted: 'Peso ajustado',
};

export const CLEARANCE_STRINGS = {
  title: 'Clearance',
  weightGroupTitle: 'Conforme o peso usado',
  usualBasis: 'Usual',
  describeWeightRule: (bmiText: string): string =>
    `IMC de ${bmiText}. É usual adotar o peso real com IMC abaixo de 18,5, o menor entre real e ideal até 24,9 e o ajustado a partir de 25.`,
  describeOverestimate: (clearanceText: string): string =>
    `Na obesidade, o peso real superestima o clearance. Pelo peso ajustado, ele é de ${clearanceText}.`,
};

export const COCKCROFT_GAULT_GUIDE: ToolGuide = {
  interpretation:
    'Compare o resultado com os limites da bula de cada medicamento. As categorias do KDIGO não se aplicam, pois o clearance não é indexado à superfície corporal.',
  whenToUse: [
    'Para ajustar doses em adultos, quando a bula ou o protocolo define os limites pelo clearance de creatinina.',
  ],
  limitations: [
    'O peso real superestima o clearance na obesidade e no edema. Veja qual peso a bula adota.',
    'É anterior à padronização da creatinina e tende a superestimar a TFG.',
    ...CREATININE_LIMITATIONS,
  ],
  references: [
    'Cockcroft DW, Gault MH. Nephron 1976;16:31-41.',
    'Devine BJ. Drug Intell Clin Pharm 1974;8:650-5.',
  ],
};
