import type { Tool } from '@/domain/tool/definition';

import { rodwellDefinition } from './definition';

export const rodwellTool: Tool = {
  id: 'rodwell',
  title: 'Escore de Rodwell',
  subtitle: 'Sepse neonatal, pelo hemograma',
  shortTitle: 'Rodwell',
  shortSubtitle: 'Sepse neonatal',
  categories: ['scores', 'paediatrics', 'lab'],
  synonyms: [
    'escore hematológico',
    'recém-nascido',
    'RN',
    'neonatologia',
    'infecção neonatal',
    'leucograma',
    'relação I/T',
    'índice neutrofílico',
    'Manroe',
  ],
  getDefinition: () => rodwellDefinition,
};
