export const formulas = {
  axis: {
    title: 'Sistema hexaxial',
    emptyDiagram: 'Diagrama hexaxial, sem eixo marcado',
    diagram: 'Diagrama hexaxial. Eixo: {{axis}}',
    caption:
      'Cada derivação aparece no seu polo positivo. Quanto mais perto do eixo, mais positivo o QRS.',
    sectors: { normal: 'Normal', left: 'Esquerda', right: 'Direita', extreme: 'Extremo' },
    leads: { i: 'DI', ii: 'DII', iii: 'DIII', avr: 'aVR', avl: 'aVL', avf: 'aVF' },
  },
  pregnancy: {
    title: 'Linha do tempo',
    progress: '{{age}} de gestação, no {{trimester}}º trimestre',
    trimester: '{{trimester}}º tri',
    weeks: '{{weeks}} semanas',
    dueDate: 'DPP',
    daysToDueDate_one: 'Falta {{count}} dia para a DPP',
    daysToDueDate_other: 'Faltam {{count}} dias para a DPP',
    daysToDueDate_zero: 'É o dia da DPP',
    daysPastDueDate_one: '{{count}} dia após a DPP',
    daysPastDueDate_other: '{{count}} dias após a DPP',
    startCaptions: { lmp: 'DUM informada', ultrasound: 'DUM pelo ultrassom' },
    milestones: {
      start: 'Início',
      secondTrimester: '2º trimestre',
      thirdTrimester: '3º trimestre',
      term: 'Termo',
      dueDate: 'Parto provável',
      postTerm: 'Pós-termo',
    },
  },
} as const;
