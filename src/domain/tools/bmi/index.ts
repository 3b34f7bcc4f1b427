import type { Tool } from '@/domain/tool/definition';

import { bmiDefinition } from './definition';

export const bmiTool: Tool = {
  id: 'bmi',
  title: 'Índice de massa corporal',
  subtitle: 'IMC de adultos e idosos',
  shortTitle: 'IMC',
  shortSubtitle: 'Massa corporal',
  categories: ['lab'],
  synonyms: [
    'BMI',
    'peso',
    'obesidade',
    'sobrepeso',
    'estado nutricional',
    'Quetelet',
    'antropometria',
  ],
  getDefinition: () => bmiDefinition,
};
