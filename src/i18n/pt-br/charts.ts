export const charts = {
  dragHint: 'Arraste para ler',
  description: 'Gráfico: {{yTitle}} por {{xTitle}}, de {{min}} a {{max}}. Curvas: {{curves}}.',
  pointDescription: 'Ponto marcado: {{point}}. Nessa posição, as curvas valem: {{readings}}.',
  selectSex: 'Escolha o sexo para ver as curvas',
  sexes: { male: 'Meninos', female: 'Meninas' },
  growth: {
    standards: 'OMS 2006',
    reference: 'OMS 2007',
    scale: 'Curvas do gráfico',
    scales: { zScore: 'Escore z', percentile: 'Percentil' },
  },
  fenton: {
    // The publisher requires this title, in English, on every chart.
    title: 'Fenton 2013 Preterm Growth Chart',
    citation: 'BMC Pediatr 2013;13:59',
    measure: 'Medida do gráfico',
    measures: { weightG: 'Peso', lengthCm: 'Comprimento', headCircumferenceCm: 'Per. cefálico' },
    showMeasure: 'Gráfico: {{measure}}',
  },
  phototherapy: {
    title: 'Limiares da AAP 2022',
    selectRiskGroup: 'Informe as semanas e os fatores de risco',
  },
} as const;
