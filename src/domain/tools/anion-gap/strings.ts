import type { ToolGuide } from '@/domain/tool/definition';

export const ANION_GAP_STRINGS = {
  title: 'Ânion gap',
  corrected: 'Corrigido pela albumina',
  uncorrected: 'Sem correção',
  checkReference: 'Confira a referência do laboratório',
  negativeGap:
    'Ânion gap negativo é raro e costuma ser erro de medida. Confira os valores e repita a coleta.',
  maskedGap: 'O gap só aparece elevado após a correção: a albumina baixa o escondia.',
};

export const ANION_GAP_GUIDE: ToolGuide = {
  interpretation:
    'Em mEq/L, que equivale a mmol/L. Confira a referência do laboratório: conforme o analisador, ela vai de 3 a 11 ou de 8 a 16.',
  whenToUse: [
    'Para separar a acidose metabólica por acúmulo de ácidos (gap elevado) da hiperclorêmica (gap normal).',
    'Para acompanhar a resposta ao tratamento de uma acidose com gap elevado.',
  ],
  limitations: [
    'Os três eletrólitos devem vir da mesma coleta.',
    'Um gap normal não exclui hiperlactatemia nem distúrbio misto.',
    'O potássio não entra na conta. Quem o inclui usa uma referência cerca de 4\u00A0mEq/L mais alta.',
  ],
  references: [
    'Kraut JA, Madias NE. Clin J Am Soc Nephrol 2007;2:162-74.',
    'Figge J et al. Crit Care Med 1998;26:1807-10.',
  ],
};
