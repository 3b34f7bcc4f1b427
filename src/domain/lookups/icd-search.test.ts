import { searchIds, searchRows } from '@test/lookup-search';

import { searchLookup } from './search-lookup';

describe('CID-10', () => {
  test.each([
    'j189',
    'J18.9',
    'j18,9',
    'J 18 9',
    ' CID-10: J18.9 ',
    'cid j189',
    'J18.9 - Pneumonia não especificada',
  ])('"%s" finds only J18.9', (query) => {
    expect(searchIds('cid10', query)).toEqual(['J18.9']);
  });

  test('a category precedes its subcategories, which keep their order', () => {
    expect(searchIds('cid10', 'J18')).toEqual(['J18', 'J18.0', 'J18.1', 'J18.2', 'J18.8', 'J18.9']);
  });

  test.each([
    ['pneumonia lobar', 'J18.1'],
    ['LOBAR pneumonia', 'J18.1'],
    ['hipertensao', 'I10'],
    ['hipertensa\u0303o', 'I10'],
    ['infarto', 'I21'],
    ['infarto agudo de miocárdio', 'I21'],
    ['asma', 'J45'],
    ['covid', 'U07.1'],
    ['IAM', 'I21'],
    ['AVC', 'I64'],
    ['HAS', 'I10'],
    ['DPOC', 'J44'],
    ['ITU', 'N39.0'],
    ['DM2', 'E11'],
    ['diabetes tipo 2', 'E11'],
    ['lombalgia', 'M54.5'],
    ['pressão alta', 'I10'],
    ['iam parede inferior', 'I21.1'],
    ['câncer de pâncreas', 'C25'],
    ['hipercalcemia', 'E83.5'],
    ['vômito', 'R11'],
    ['gastrite', 'K29.7'],
    ['dor torácica', 'R07.4'],
    ['diabetes tipo II', 'E11'],
    ['parto normal', 'O80'],
    ['crise hipertensiva', 'I10'],
    ['mordida de cachorro', 'W54'],
    ['DRC estágio 3', 'N18.3'],
  ])('"%s" puts %s first', (query, expectedCode) => {
    expect(searchIds('cid10', query, 1)).toEqual([expectedCode]);
  });

  test('a phrase that several codes record finds each of them', () => {
    expect(searchIds('cid10', 'pé diabético')).toEqual(['E10.5', 'E11.5', 'E14.5']);
  });

  test.each([
    ['náuseas e vômitos', 'R11'],
    ['convulsão febril', 'R56.0'],
    ['cálculos renais', 'N20.0'],
    ['candidíase vaginal', 'B37.3'],
    ['DPOC exacerbado', 'J44.1'],
    ['insuficiencia renal agudo', 'N17'],
  ])('"%s" finds %s, whose title inflects it otherwise', (query, expectedCode) => {
    expect(searchIds('cid10', query, 1)).toEqual([expectedCode]);
  });

  test.each(['HD: febre', 'suspeita de febre', 'febre a esclarecer', 'febre a/e'])(
    '"%s" is searched without its mark of uncertainty',
    (query) => {
      expect(searchLookup('cid10', query).queryWords).toEqual(['febre']);
    },
  );

  test.each([
    ['entorse de tornozelo direito', 'S93.4', ['direito']],
    ['ITU de repetição', 'N39.0', ['repetição']],
    ['sepse de foco pulmonar', 'A41.9', ['foco', 'pulmonar']],
    ['pnemonia hospitalar', 'J18.9', ['hospitalar']],
  ])('"%s" finds %s by ignoring %j', (query, expectedCode, expectedWords) => {
    const { readRow, ignoredWords } = searchLookup('cid10', query);

    expect([readRow(0).code, ignoredWords]).toEqual([expectedCode, expectedWords]);
  });

  test('no word is ignored when those before it name no diagnosis', () => {
    expect(searchIds('cid10', 'síndrome metabólica')).toEqual([]);
  });

  test('a row found by a synonym names it', () => {
    expect(searchRows('cid10', 'dpoc')[0].alias).toEqual({ kind: 'synonym', text: 'DPOC' });
  });

  test.each([
    ['pnemonia', 'pneumonia'],
    ['pnuemonia', 'pneumonia'],
    ['hipertencao', 'hipertensão'],
    ['abcesso', 'abscesso'],
    ['bronquiectasia', 'bronquectasia'],
  ])('"%s" is searched with "%s"', (query, expectedWord) => {
    expect(searchLookup('cid10', query).correctedWord).toBe(expectedWord);
  });

  test.each([
    ['paupitaco', 'palpitações'],
    ['ezquizofr', 'esquizofrenia'],
  ])('the correction of the unfinished "%s" is the whole word "%s"', (query, expectedWord) => {
    expect(searchLookup('cid10', query).correctedWord).toBe(expectedWord);
  });

  test('a code that does not exist is not corrected to another', () => {
    expect(searchIds('cid10', 'J18.7')).toEqual([]);
  });
});

describe('CID-11', () => {
  test('a CID-10 code lists its equivalent, labelled with that code', () => {
    expect(searchRows('cid11', 'j18.9')).toMatchObject([
      { code: 'CA40.Z', alias: { kind: 'equivalent', text: 'J18.9' } },
    ]);
  });

  test('a name that only CID-10 has lists its equivalent', () => {
    expect(searchRows('cid11', 'fibromialgia')).toMatchObject([
      { code: 'MG30.01', alias: { kind: 'equivalent', text: 'M79.7' } },
    ]);
  });

  test('traditional medicine follows the other stem codes', () => {
    expect(searchIds('cid11', 'tonsilite').at(-1)).toBe('SL06');
  });

  test('extension codes follow every stem code, even with the exact title', () => {
    const kinds = searchIds('cid11', 'pulmão').map((code) => (code.startsWith('X') ? 'x' : 's'));

    expect(kinds.join('')).toMatch(/^s+x+$/);
  });

  test.each([
    ['IAM', 'BA41.Z'],
    ['TVP', 'BD71'],
    ['FA', 'BC81.3'],
    ['crise hipertensiva', 'BA03'],
    ['choque séptico', '1G41'],
    ['IAM sem supra', 'BA41.1'],
  ])('"%s" puts %s first', (query, expectedCode) => {
    expect(searchIds('cid11', query, 1)).toEqual([expectedCode]);
  });
});
