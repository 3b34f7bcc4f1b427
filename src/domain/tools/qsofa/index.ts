import type { Tool } from '@/domain/tool/definition';

import { qsofaDefinition } from './definition';

export const qsofaTool: Tool = {
  id: 'qsofa',
  title: 'qSOFA',
  subtitle: 'Risco na suspeita de infecção',
  shortTitle: 'qSOFA',
  shortSubtitle: 'Sepse',
  categories: ['scores', 'emergency'],
  synonyms: ['quick SOFA', 'sepse', 'sepsis-3', 'choque séptico', 'infecção'],
  getDefinition: () => qsofaDefinition,
};
