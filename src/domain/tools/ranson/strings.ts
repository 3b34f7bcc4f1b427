import type { ToolGuide } from '@/domain/tool/definition';

export const RANSON_GUIDE: ToolGuide = {
  whenToUse: [
    'Na pancreatite aguda, com os dados da admissão e das primeiras 48 horas.',
    'Use a forma biliar quando a causa for litíase. Os limites diferem, e cada forma guarda as próprias marcações.',
  ],
  limitations: [
    'Só fica completo em 48 horas, e não serve para reavaliações depois disso.',
    'Falência orgânica persistente define pancreatite grave, qualquer que seja o total.',
    'A mortalidade vem de séries antigas e superestima a atual.',
  ],
  references: [
    'Ranson JH et al. Surg Gynecol Obstet 1974;139:69-81.',
    'Ranson JH. Am J Gastroenterol 1982;77:633-8.',
  ],
};
