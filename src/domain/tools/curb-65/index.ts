import type { Tool } from '@/domain/tool/definition';

import { curb65Definition } from './definition';

export const curb65Tool: Tool = {
  id: 'curb-65',
  title: 'CURB-65',
  subtitle: 'Gravidade da pneumonia',
  shortTitle: 'CURB-65',
  shortSubtitle: 'Pneumonia',
  categories: ['scores', 'emergency'],
  synonyms: [
    'curb65',
    'PAC',
    'pneumonia adquirida na comunidade',
    'pneumonia comunitária',
    'internação',
    'pneumologia',
  ],
  getDefinition: () => curb65Definition,
};
