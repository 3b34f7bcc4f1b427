import type { Tool } from '@/domain/tool/definition';

import { ldlDefinition } from './definition';

export const ldlTool: Tool = {
  id: 'ldl',
  title: 'Colesterol LDL',
  subtitle: 'Friedewald, Martin/Hopkins e Sampson',
  shortTitle: 'LDL',
  shortSubtitle: 'Colesterol',
  categories: ['lab', 'cardiology'],
  synonyms: [
    'LDL-c',
    'lipídios',
    'lípides',
    'perfil lipídico',
    'lipidograma',
    'dislipidemia',
    'triglicérides',
    'triglicerídeos',
    'não-HDL',
    'meta SBC',
    'Friedwald',
  ],
  getDefinition: () => ldlDefinition,
};
