import type { Tool } from '@/domain/tool/definition';

import { phototherapyDefinition } from './definition';

export const phototherapyTool: Tool = {
  id: 'phototherapy',
  title: 'Fototerapia neonatal',
  subtitle: 'Limiares de bilirrubina, AAP 2022',
  shortTitle: 'Fototerapia',
  shortSubtitle: 'AAP 2022',
  categories: ['paediatrics'],
  synonyms: [
    'icterícia',
    'hiperbilirrubinemia',
    'exsanguineotransfusão',
    'kernicterus',
    'recém-nascido',
    'RN',
    'curvas de bilirrubina',
    'transcutânea',
    'bilirrubina',
  ],
  getDefinition: () => phototherapyDefinition,
};
