import type { Tool } from '@/domain/tool/definition';

import { growthDefinition } from './definition';

export const growthTool: Tool = {
  id: 'growth',
  title: 'Curvas de crescimento OMS',
  subtitle: 'Escore z e percentil, de 0 a 19\u00A0anos',
  shortTitle: 'Crescimento',
  shortSubtitle: 'Curvas da OMS',
  categories: ['paediatrics'],
  synonyms: [
    'WHO',
    'peso para a idade',
    'estatura',
    'altura',
    'comprimento',
    'IMC infantil',
    'perímetro cefálico',
    'z-score',
    'puericultura',
    'antropometria',
    'desnutrição',
    'Caderneta da Criança',
    'PC',
    'percentil',
    'idade corrigida',
  ],
  getDefinition: () => growthDefinition,
};
