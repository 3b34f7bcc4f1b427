import type { Tool } from '@/domain/tool/definition';

import { ckdEpiDefinition } from './definition';

export const ckdEpiTool: Tool = {
  id: 'ckd-epi',
  title: 'CKD-EPI 2021',
  subtitle: 'Taxa de filtração glomerular',
  shortTitle: 'CKD-EPI',
  shortSubtitle: 'Função renal',
  categories: ['renal', 'lab'],
  synonyms: [
    'TFG',
    'TFGe',
    'eGFR',
    'RFG',
    'estimativa do clearance',
    'creatinina',
    'função renal',
    'doença renal crônica',
    'DRC',
    'KDIGO',
    'rim',
    'insuficiência renal',
  ],
  getDefinition: () => ckdEpiDefinition,
};
