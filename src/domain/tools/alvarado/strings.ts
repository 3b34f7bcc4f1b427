import type { ToolGuide } from '@/domain/tool/definition';

export const ALVARADO_GUIDE: ToolGuide = {
  whenToUse: [
    'Na dor abdominal com suspeita de apendicite, para orientar observação, imagem ou avaliação cirúrgica.',
  ],
  limitations: [
    'Serve mais para afastar do que para confirmar: um total alto, sozinho, não indica cirurgia.',
    'É menos exato em crianças, idosos, gestantes e mulheres em idade fértil.',
    'O hemograma vale 3 dos 10 pontos. Sem ele, o total subestima a probabilidade.',
  ],
  references: ['Alvarado A. Ann Emerg Med 1986;15:557-64.'],
};
