import type { Tool } from '@/domain/tool/definition';

import { fentonDefinition } from './definition';

export const fentonTool: Tool = {
  id: 'fenton',
  title: 'Curvas de Fenton',
  subtitle: 'Peso ao nascer: PIG, AIG ou GIG',
  shortTitle: 'Fenton',
  shortSubtitle: 'Prematuros',
  categories: ['paediatrics'],
  synonyms: [
    'prematuro',
    'pré-termo',
    'recém-nascido',
    'RN',
    'neonatal',
    'crescimento',
    'percentil',
    'pequeno para a idade gestacional',
    'grande para a idade gestacional',
  ],
  getDefinition: () => fentonDefinition,
};
