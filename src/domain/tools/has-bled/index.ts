import type { Tool } from '@/domain/tool/definition';

import { hasBledDefinition } from './definition';

export const hasBledTool: Tool = {
  id: 'has-bled',
  title: 'HAS-BLED',
  subtitle: 'Sangramento na anticoagulação',
  shortTitle: 'HAS-BLED',
  shortSubtitle: 'Sangramento',
  categories: ['scores', 'cardiology'],
  synonyms: [
    'hasbled',
    'FA',
    'fibrilação atrial',
    'anticoagulante',
    'varfarina',
    'hemorragia',
    'risco de sangramento',
  ],
  getDefinition: () => hasBledDefinition,
};
