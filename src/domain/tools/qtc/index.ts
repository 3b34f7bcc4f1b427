import type { Tool } from '@/domain/tool/definition';

import { qtcDefinition } from './definition';

export const qtcTool: Tool = {
  id: 'qtc',
  title: 'QT corrigido',
  subtitle: 'Bazett, Fridericia e Framingham',
  shortTitle: 'QTc',
  shortSubtitle: 'Intervalo QT',
  categories: ['cardiology'],
  synonyms: [
    'intervalo QT',
    'QT longo',
    'ECG',
    'eletrocardiograma',
    'torsades de pointes',
    'arritmia',
    'EKG',
  ],
  getDefinition: () => qtcDefinition,
};
