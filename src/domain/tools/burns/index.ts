import type { Tool } from '@/domain/tool/definition';

import { burnsDefinition } from './definition';

export const burnsTool: Tool = {
  id: 'burns',
  title: 'Queimaduras',
  subtitle: 'Lund-Browder e Parkland',
  shortTitle: 'Queimaduras',
  shortSubtitle: 'Lund-Browder',
  categories: ['emergency', 'paediatrics'],
  synonyms: [
    'SCQ',
    'superfície corporal queimada',
    'grande queimado',
    'reposição volêmica',
    'hidratação',
    'ATLS',
    'ABLS',
    'TBSA',
    'regra dos nove',
  ],
  getDefinition: () => burnsDefinition,
};
