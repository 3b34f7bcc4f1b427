import type { Tool } from '@/domain/tool/definition';

import { wellsPeDefinition } from './definition';

export const wellsPeTool: Tool = {
  id: 'wells-pe',
  title: 'Wells para TEP',
  subtitle: 'Tromboembolismo pulmonar',
  shortTitle: 'Wells TEP',
  shortSubtitle: 'Embolia',
  categories: ['scores', 'emergency', 'cardiology'],
  synonyms: [
    'escore de Wells',
    'embolia pulmonar',
    'EP',
    'TEV',
    'D-dímero',
    'angiotomografia',
    'probabilidade pré-teste',
    'pneumologia',
  ],
  getDefinition: () => wellsPeDefinition,
};
