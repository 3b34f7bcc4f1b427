import type { Tool } from '@/domain/tool/definition';

import { cha2ds2VascDefinition } from './definition';

export const cha2ds2VascTool: Tool = {
  id: 'cha2ds2-vasc',
  title: 'CHA₂DS₂-VASc',
  subtitle: 'Risco de AVC na fibrilação atrial',
  shortTitle: 'CHA₂DS₂-VASc',
  shortSubtitle: 'AVC na FA',
  categories: ['scores', 'cardiology'],
  synonyms: [
    'chads',
    'chadsvasc',
    'chads-vasc',
    'chads2',
    'cha2ds2-vasc',
    'CHA2DS2-VA',
    'FA',
    'flutter',
    'AVC',
    'AVE',
    'anticoagulação',
    'tromboembolismo',
    'chads2vasc',
  ],
  getDefinition: () => cha2ds2VascDefinition,
};
