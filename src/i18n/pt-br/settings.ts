export const settings = {
  title: 'Ajustes',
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
  sections: { calculations: 'Cálculos', device: 'Aparelho', privacy: 'Privacidade' },
  units: {
    label: 'Unidades',
    conventional: 'Convencionais',
    si: 'Internacionais (SI)',
    captions: {
      conventional: 'Os exames abrem em mg/dL e g/dL',
      si: 'Os exames abrem em mmol/L e µmol/L',
    },
  },
  gfr: {
    label: 'Equação padrão da TFG',
    caption: 'Aparece primeiro em Renal e na busca',
    'ckd-epi': 'CKD-EPI',
    mdrd: 'MDRD',
    'cockcroft-gault': 'Cockcroft-Gault',
  },
  theme: { label: 'Tema', system: 'Sistema', light: 'Claro', dark: 'Escuro' },
  haptics: { label: 'Resposta tátil', caption: 'Vibra nos toques e nas contagens' },
  analytics: {
    label: 'Estatísticas anônimas',
    caption: 'Envia apenas qual ferramenta foi aberta e quando, sem os valores',
  },
  history: {
    label: 'Limpar histórico',
    caption: 'Apaga recentes e registros salvos',
    confirmTitle: 'Limpar o histórico?',
    confirmMessage:
      'Isso apaga {{calculations}}, {{codeLogs}} e a lista de recentes, e não pode ser desfeito. Favoritos, ajustes e uma PCR em andamento são mantidos.',
    calculationCount_zero: '0 cálculos',
    calculationCount_one: '1 cálculo',
    calculationCount_other: '{{count}} cálculos',
    codeLogCount_zero: '0 registros de PCR',
    codeLogCount_one: '1 registro de PCR',
    codeLogCount_other: '{{count}} registros de PCR',
    confirm: 'Apagar histórico',
    cleared: 'Histórico apagado',
    failed: 'Não foi possível limpar. Nada foi apagado.',
  },
  about: {
    title: 'Sobre',
    rowTitle: 'Sobre o Ábaco',
    rowCaption: 'Versão, privacidade e fontes',
    version: 'Versão {{version}}',
    privateTitle: 'O que nunca é coletado',
    privateItems: [
      'Valores digitados, resultados, notas, buscas e registros de PCR.',
      'Nome, localização ou identificadores do aparelho. Não há conta nem anúncios.',
      'Os registros salvos ficam neste aparelho. No iPhone, entram no backup do sistema; no Android, não.',
    ],
    sentTitle: 'O que pode ser enviado',
    sentItems: [
      'Se você ligar as estatísticas anônimas: qual ferramenta foi aberta e quando. Desligá-las apaga o que ainda não foi enviado.',
      'Se você tocar em “Bula online”: o registro do medicamento, para o site que exibe a bula.',
      'Nos dois casos, como em todo acesso à internet, o servidor vê o endereço IP da conexão.',
    ],
    sourcesTitle: 'Fontes dos dados',
    sourcesFootnote:
      'Cada fórmula e cada escore cita suas publicações em “Referências”, na própria tela.',
  },
} as const;
