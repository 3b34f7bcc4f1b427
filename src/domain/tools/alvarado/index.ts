import type { Tool } from '@/domain/tool/definition';

import { alvaradoDefinition } from './definition';

export const alvaradoTool: Tool = {
  id: 'alvarado',
  title: 'Escore de Alvarado',
  subtitle: 'Probabilidade de apendicite aguda',
  shortTitle: 'Alvarado',
  shortSubtitle: 'Apendicite',
  categories: ['scores', 'emergency'],
  synonyms: ['MANTRELS', 'apêndice', 'abdome agudo', 'dor abdominal', 'FID', 'cirurgia'],
  getDefinition: () => alvaradoDefinition,
};
