import type { Tool } from '@/domain/tool/definition';

import { cockcroftGaultDefinition } from './definition';

export const cockcroftGaultTool: Tool = {
  id: 'cockcroft-gault',
  title: 'Cockcroft-Gault',
  subtitle: 'Clearance de creatinina',
  shortTitle: 'Cockcroft',
  shortSubtitle: 'Clearance',
  categories: ['renal', 'lab'],
  synonyms: [
    'TFG',
    'clearance de creatinina',
    'ClCr',
    'CrCl',
    'depuração de creatinina',
    'taxa de filtração glomerular',
    'função renal',
    'ajuste de dose',
    'peso ideal',
    'peso ajustado',
    'rim',
    'clearence',
    'Cockroft',
  ],
  getDefinition: () => cockcroftGaultDefinition,
};
