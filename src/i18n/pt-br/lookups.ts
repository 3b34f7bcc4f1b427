export const lookups = {
  title: 'Consultas',
  table: 'Tabela',
  tables: { cid10: 'CID-10', cid11: 'CID-11', drugs: 'Medicamentos' },
  placeholders: {
    cid10: 'Buscar código, doença ou sigla',
    cid11: 'Buscar código, doença ou sigla',
    drugs: 'Buscar genérico ou marca',
  },
  results: 'Resultados da consulta',
  chapters: 'Capítulos',
  drugCount_one: '{{count}} medicamento com {{initial}}',
  drugCount_other: '{{count}} medicamentos com {{initial}}',
  resultCount_one: '{{countText}} resultado',
  resultCount_other: '{{countText}} resultados',
  aliases: {
    synonym: 'Termo de busca: ',
    related: 'Termo relacionado: ',
    brand: 'Marca: ',
    product: 'Produto: ',
    equivalent: 'Na CID-10: ',
  },
  equivalentsNotice:
    'Encontrado na CID-10. A lista mostra os equivalentes na CID-11, segundo a OMS.',
  corrected: 'Nada com essa grafia. Mostrando resultados para “{{word}}”.',
  ignoredWords: 'Nada com todas as palavras. Mostrando resultados sem “{{words}}”.',
  correctedDrugTitle: 'Confira o nome do medicamento',
  suggestionsTitle: 'Qual destes você procura?',
  suggestionsMessage: 'Nada com essa grafia, e há mais de um nome parecido.',
  noMatch: {
    title: 'Nenhum resultado',
    icd: 'Tente menos palavras, o termo técnico ou o início do código.',
    drugs: 'Tente o princípio ativo ou a marca. Alguns medicamentos não constam da lista da CMED.',
  },
  noWords: { title: 'Digite letras ou números', message: 'A busca ignora pontuação e símbolos.' },
  tooLong: {
    title: 'Busca longa demais',
    message: 'Use até {{max}} caracteres. Duas ou três palavras bastam.',
  },
  browse: { cid10: 'Ver capítulos', cid11: 'Ver capítulos', drugs: 'Ver de A a Z' },
  icd: {
    kinds: { chapter: 'Capítulo', block: 'Agrupamento', code: 'Código' },
    category: 'Categoria {{code}}',
    children: 'Subdivisões',
    ancestors: 'Onde se classifica',
    equivalent: 'Equivalente na {{table}}',
    candidates: 'Códigos próximos na {{table}}',
    equivalentNote: 'Segundo as tabelas da OMS.',
    candidatesNote:
      'As tabelas da OMS não dão um equivalente exato. Confira o título antes de usar.',
    cluster: 'Em conjunto: {{cluster}}',
    copyCode: 'Copiar código',
    copyWithTitle: 'Com título',
    notes: {
      laterAddition: 'Código incluído depois da versão 2008. Alguns sistemas ainda não o aceitam.',
      redefined:
        'A OMS mudou o significado deste código depois da versão 2008, que é a mostrada aqui.',
      untranslated: 'A OMS ainda não publicou este título em português.',
      extension: 'Código de extensão: detalha outro código e não se usa sozinho.',
    },
  },
  drug: {
    title: 'Medicamento',
    ingredient: 'Princípio ativo',
    combination: 'Associação de {{count}} princípios ativos',
    brands: 'Marcas',
    allBrands: 'Todas',
    moreBrands: 'Mais {{count}}',
    noBrands: 'Na lista da CMED, só consta sem marca.',
    unbranded: 'Sem marca',
    otherBrands: '{{names}} e mais {{count}}',
    presentations: 'Apresentações',
    brandPresentations: 'Apresentações de {{brand}}',
    unknownForm: 'Forma: consulte a bula',
    unknownStrength: 'Concentração: consulte a bula',
    strengthOrder:
      'As concentrações seguem a ordem do fabricante, que pode não ser a dos nomes acima. Confira na bula.',
  },
  label: {
    title: 'Bula online',
    of: 'Bula de {{product}}',
    offline: 'Disponível apenas com conexão',
    none: 'Sem bula no Bulário da ANVISA',
    scope:
      'A bula é deste produto e pode não cobrir outras formas. Se o PDF não abrir, use o navegador.',
    loading: 'Abrindo a bula…',
    openInBrowser: 'Abrir no navegador',
    browserFailed: 'Não foi possível abrir o navegador.',
    slowTitle: 'A bula está demorando',
    slowMessage: 'Verifique a conexão e tente de novo.',
    unavailableTitle: 'Bula indisponível',
    unavailableMessage:
      'Não foi possível abrir esta bula agora. O\u00a0restante do aplicativo funciona normalmente.',
  },
  credits: {
    cid10:
      'CID-10, versão 2008 (DATASUS), com inclusões posteriores do Ministério da Saúde. ©\u00a0OMS; tradução ©\u00a0CBCD/Faculdade de Saúde Pública da USP.',
    cid11:
      'CID-11, edição 2026-01. International Classification of Diseases, Eleventh Revision (ICD-11), World Health Organization (WHO) 2019 https://icd.who.int/browse11. Licensed under the Creative Commons Attribution-NoDerivatives 3.0 IGO licence (CC BY-ND 3.0 IGO).',
    icdSynonyms:
      'Os termos de busca e as siglas não são da OMS: foram rotulados por modelo de linguagem.',
    drugs:
      'Lista de Preços de Medicamentos, CMED/ANVISA, dezembro de 2026. Correções, sinônimos e formulações foram rotulados por modelo de linguagem, sem revisão farmacêutica. Confirme a concentração no rótulo.',
  },
} as const;
