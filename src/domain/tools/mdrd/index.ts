import type { Tool } from '@/domain/tool/definition';

import { mdrdDefinition } from './definition';

export const mdrdTool: Tool = {
  id: 'mdrd',
  title: 'MDRD',
  subtitle: 'TFG pela equação de 4 variáveis',
  shortTitle: 'MDRD',
  shortSubtitle: 'Função renal',
  categories: ['renal', 'lab'],
  synonyms: [
    'TFG',
    'TFGe',
    'eGFR',
    'RFG',
    'taxa de filtração glomerular',
    'estimativa do clearance',
    'creatinina',
    'função renal',
    'doença renal crônica',
    'DRC',
    'rim',
  ],
  getDefinition: () => mdrdDefinition,
};
