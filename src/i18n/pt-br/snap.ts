export const snap = {
  goToItem: 'Ir ao item {{itemNumber}}',
  limitSource:
    'O limite marca os 5% de maior pontuação entre crianças dos EUA. Não é uma norma brasileira.',
} as const;
