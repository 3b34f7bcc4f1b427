import type { ToolGuide } from '@/domain/tool/definition';

export const RATER_LABELS = { parent: 'Pais', teacher: 'Professor' };

export const SCALE_LABELS = {
  inattention: 'Desatenção',
  hyperactivity: 'Hiperatividade/impulsividade',
  combined: 'Combinado',
  opposition: 'Oposição/desafio',
};

export const SHORT_SCALE_LABELS = {
  ...SCALE_LABELS,
  hyperactivity: 'Hiperatividade',
  opposition: 'Oposição',
};

export const SNAP_STRINGS = {
  resultTitle: 'Triagem',
  resultUnit: 'de 3 subescalas',
  disclaimer: 'Instrumento de triagem; não estabelece diagnóstico.',
  shortDisclaimer: 'Não estabelece diagnóstico',
  noPositiveSubscale: 'Nenhuma atinge a contagem de sintomas',
  countTitle: 'Contagem de sintomas',
  countFootnote: 'Conta como sintoma cada “Bastante” ou “Demais”.',
  positive: 'Positiva',
  negative: 'Negativa',
  combinedRule: 'Exige as duas anteriores',
  meanTitle: 'Médias e limites',
  reachesLimit: 'Atinge o limite',
  underLimit: 'Abaixo do limite',
  describeCountRule: (minCount: number): string => `Exige ${minCount} ou mais`,
  describeLimit: (limitText: string): string => `Limite ${limitText}`,
};

export const SNAP_GUIDE: ToolGuide = {
  interpretation:
    'O resultado principal é a contagem de sintomas, a regra usual no Brasil: 6 itens de desatenção, 6 de hiperatividade/impulsividade ou 4 de oposição. A contagem e a média podem discordar.',
  whenToUse: [
    'Na triagem de sintomas de TDAH e de transtorno de oposição desafiante, dos 6 aos 18 anos.',
    'Para acompanhar os sintomas ao longo do tempo, com o mesmo informante.',
    'Para transcrever um formulário em papel: a numeração dos itens é a mesma.',
  ],
  limitations: [
    'O diagnóstico exige avaliação clínica, com idade de início, prejuízo funcional e sintomas em mais de um ambiente.',
    'A redação dos itens é adaptada e não foi validada. Mantém o sentido e a ordem da versão brasileira.',
    'Os limites das médias são provisórios e vêm de crianças dos EUA. Não são normas brasileiras.',
  ],
  references: [
    'Instrumento de James M. Swanson, Edith Nolan e William Pelham.',
    'Versão brasileira: Mattos P et al. Rev Psiquiatr Rio Gd Sul 2006;28:290-7.',
  ],
};
