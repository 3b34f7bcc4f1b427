import type { Tool } from '@/domain/tool/definition';

import { heartDefinition } from './definition';

export const heartTool: Tool = {
  id: 'heart',
  title: 'Escore HEART',
  subtitle: 'Risco na dor torácica aguda',
  shortTitle: 'HEART',
  shortSubtitle: 'Dor torácica',
  categories: ['scores', 'cardiology', 'emergency'],
  synonyms: [
    'SCA',
    'síndrome coronariana aguda',
    'IAM',
    'infarto',
    'MACE',
    'dor no peito',
    'precordialgia',
    'troponina',
  ],
  getDefinition: () => heartDefinition,
};
