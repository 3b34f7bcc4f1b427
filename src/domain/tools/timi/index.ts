import type { Tool } from '@/domain/tool/definition';

import { timiDefinition } from './definition';

export const timiTool: Tool = {
  id: 'timi',
  title: 'Escore TIMI',
  subtitle: 'Risco na SCA, com ou sem supra',
  shortTitle: 'TIMI',
  shortSubtitle: 'Risco na SCA',
  categories: ['scores', 'cardiology', 'emergency'],
  synonyms: [
    'síndrome coronariana aguda',
    'IAM',
    'infarto',
    'angina instável',
    'IAMSSST',
    'IAMCSST',
    'NSTEMI',
    'STEMI',
    'supra de ST',
  ],
  getDefinition: () => timiDefinition,
};
