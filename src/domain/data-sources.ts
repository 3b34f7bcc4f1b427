export interface DataSource {
  title: string;
  edition: string;
  credit: string;
  terms: string;
}

/** The origin of each bundled table, as "Sobre" shows it. Update it with the tables in src/data. */
export const DATA_SOURCES: readonly DataSource[] = [
  {
    title: 'CID-10',
    edition: '2008 e 2019',
    credit:
      'DATASUS e CC BR-FIC, Ministério da Saúde. Os sinônimos da busca foram rotulados por um modelo de IA, sem revisão clínica.',
    terms: '© OMS; tradução © CBCD/USP. Uso gratuito, com crédito.',
  },
  {
    title: 'CID-11',
    edition: '2026-01',
    credit:
      'Tradução oficial e tabelas de correspondência da OMS. Os sinônimos da busca foram rotulados por um modelo de IA e não são da OMS.',
    // WHO's terms of use prescribe this citation.
    terms:
      'International Classification of Diseases, Eleventh Revision (ICD-11), World Health Organization (WHO) 2019 https://icd.who.int/browse11. Licensed under the Creative Commons Attribution-NoDerivatives 3.0 IGO licence (CC BY-ND 3.0 IGO).',
  },
  {
    title: 'Medicamentos',
    edition: 'dez. 2026',
    credit:
      'Lista de preços da CMED/ANVISA e índice do Bulário Eletrônico. Sinônimos, correções de substâncias e abreviaturas por extenso foram rotulados por um modelo de IA, sem revisão farmacêutica.',
    terms: 'Dados públicos federais, sem licença específica.',
  },
  {
    title: 'Curvas da OMS',
    edition: '2006 e 2007',
    credit:
      'Padrões e referência de crescimento da Organização Mundial da Saúde. Classificação do Ministério da Saúde: SISVAN (2011) e Caderneta da Criança (2020).',
    terms:
      '© OMS; tabelas dos pacotes anthro e anthroplus (GPL-3). SISVAN: uso não comercial, com crédito.',
  },
  {
    title: 'Curvas de Fenton',
    edition: '2013',
    credit:
      'Fenton 2013 Preterm Growth Chart. Fenton TR, Kim JH. BMC Pediatr 2013;13:59. Universidade de Calgary.',
    terms: 'CC BY-NC-ND 4.0; outros usos dependem de permissão da autora.',
  },
  {
    title: 'Fototerapia',
    edition: '2022',
    credit: 'Academia Americana de Pediatria. Kemper AR et al. Pediatrics 2022;150:e2022058859.',
    terms: '© AAP, sem licença aberta.',
  },
  {
    title: 'Emergência pediátrica',
    edition: '2020',
    credit:
      'Doses calculadas a partir das diretrizes da American Heart Association (PALS e ACLS). Faixas de comprimento de transcrições públicas da fita de Broselow, sem edição declarada.',
    terms:
      'Valores publicados, citados com crédito. Broselow é marca de terceiros, sem vínculo com o Ábaco.',
  },
  {
    title: 'Queimaduras',
    edition: '1944',
    credit:
      'Lund CC, Browder NC. Surg Gynecol Obstet 1944;79:352-8. Gravidade conforme o SIGTAP, Ministério da Saúde (out. 2025).',
    terms: 'Valores publicados, citados com crédito.',
  },
  {
    title: 'Colesterol LDL',
    edition: '2013 e 2021',
    credit:
      'Fatores de Martin SS et al., JAMA 2013, e de Sajja A et al., JAMA Netw Open 2021. Metas da Sociedade Brasileira de Cardiologia.',
    terms: 'Valores publicados, citados com crédito.',
  },
  {
    title: 'SNAP-IV',
    edition: '2006',
    credit:
      'Instrumento de James M. Swanson, Edith Nolan e William Pelham. Redação adaptada da versão brasileira: Mattos P et al. Rev Psiquiatr Rio Gd Sul 2006;28:290-7.',
    terms: 'Descrito como de domínio público; sem licença declarada pelos autores.',
  },
];
