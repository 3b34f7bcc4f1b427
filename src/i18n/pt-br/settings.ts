export const settings = {
  tagline: 'Calculadoras médicas de bolso',
  welcome: {
    offline: 'Funciona sem internet',
    steps: 'Mostra cada passo do cálculo',
    privacy: 'Grátis, sem conta e sem anúncios',
    accept: 'Entendi, começar',
  },
  disclaimer: {
    title: 'A decisão é sempre sua',
    text: 'O Ábaco apoia a decisão de profissionais e estudantes de saúde e não substitui o julgamento clínico. Antes de agir, confira valores, unidades e doses e siga o protocolo do seu serviço.',
  },
} as const;
