import type { Tool } from '@/domain/tool/definition';

import { wellsDvtDefinition } from './definition';

export const wellsDvtTool: Tool = {
  id: 'wells-dvt',
  title: 'Wells para TVP',
  subtitle: 'Trombose venosa profunda',
  shortTitle: 'Wells TVP',
  shortSubtitle: 'Trombose',
  categories: ['scores', 'emergency', 'cardiology'],
  synonyms: [
    'escore de Wells',
    'DVT',
    'TEV',
    'tromboembolismo venoso',
    'D-dímero',
    'probabilidade pré-teste',
    'vascular',
  ],
  getDefinition: () => wellsDvtDefinition,
};
