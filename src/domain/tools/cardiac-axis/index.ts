import type { Tool } from '@/domain/tool/definition';

import { cardiacAxisDefinition } from './definition';

export const cardiacAxisTool: Tool = {
  id: 'cardiac-axis',
  title: 'Eixo elétrico cardíaco',
  subtitle: 'Em graus ou por quadrante',
  shortTitle: 'Eixo do QRS',
  shortSubtitle: 'ECG',
  categories: ['cardiology'],
  synonyms: [
    'eixo cardíaco',
    'SÂQRS',
    'ECG',
    'eletrocardiograma',
    'desvio do eixo',
    'hexaxial',
    'aVF',
    'EKG',
  ],
  getDefinition: () => cardiacAxisDefinition,
};
