import type { ToolSummary } from '@/domain/tool/summary';

export const vitalsSummary: ToolSummary = {
  id: 'vitals',
  title: 'Sinais vitais',
  subtitle: 'Conte FC e FR com toques',
  shortTitle: 'FC e FR',
  shortSubtitle: 'Sinais vitais',
  categories: ['timers'],
  synonyms: [
    'frequência cardíaca',
    'frequência respiratória',
    'pulso',
    'batimentos',
    'respiração',
    'bpm',
    'irpm',
    'SSVV',
    'cronômetro',
    'contador',
  ],
};
