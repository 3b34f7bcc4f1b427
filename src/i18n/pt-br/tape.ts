export const tape = {
  situations: {
    arrest: 'Parada',
    airway: 'Via aérea',
    arrhythmia: 'Arritmia',
    seizure: 'Convulsão',
    anaphylaxis: 'Anafilaxia',
    metabolic: 'Metabólico',
    poisoning: 'Intoxicação',
  },
  empty: {
    title: 'As doses e os equipamentos aparecem aqui',
    message:
      'Meça a criança deitada, do topo da cabeça ao calcanhar, ou toque na cor que a fita mostra.',
  },
} as const;
