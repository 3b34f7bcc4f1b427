import type { ToolGuide } from '@/domain/tool/definition';

export const APGAR_GUIDE: ToolGuide = {
  whenToUse: [
    'Em todo recém-nascido, no 1º e no 5º minuto de vida.',
    'Se o total do 5º minuto for menor que 7, repita a cada 5 minutos, até o 20º.',
  ],
  limitations: [
    'Não decide a reanimação, que começa antes do 1º minuto.',
    'Sozinho, não diagnostica asfixia nem prevê o desfecho neurológico.',
    'Prematuridade, sedação materna, malformações e a própria reanimação alteram a pontuação.',
  ],
  references: [
    'Apgar V. Curr Res Anesth Analg 1953;32:260-7.',
    'AAP e ACOG. Pediatrics 2015;136:819-22.',
  ],
};
