import fc from 'fast-check';

import { findNames } from '@/domain/search/find-names';

import { findDrug, openDrugRows } from './drug-rows';
import { formatCode, openIcdRows } from './icd-rows';
import { LOOKUP_IDS } from './lookup-row';
import { searchLookup } from './search-lookup';

function searchRows(lookupId, query: string, maxCount = Infinity) {
  const { rowCount, readRow } = searchLookup(lookupId, query);
  return Array.from({ length: Math.min(rowCount, maxCount) }, (_, position) => readRow(position));
}

function searchIds(lookupId, query: string, maxCount?: number) {
  return searchRows(lookupId, query, maxCount).map(({ id }) => id);
}

function listCodes(version) {
  const rows = openIcdRows(version);
  return Array.from(rows.depths, (_, rowIndex) => ({
    code: formatCode(rows, rowIndex),
    title: rows.readName(rowIndex),
  })).filter(({ code }) => code);
}

/** Cuts a long name at a word, as a user who stops typing does. */
function cutToQueryLength(name: string) {
  return name.length > 100 ? name.slice(0, name.lastIndexOf(' ', 100)) : name;
}

describe('completeness', () => {
  test('CID-10 has the 14,233 codes of V2008', () => {
    const additions = Object.values(openIcdRows('cid10').notes).filter(
      (note) => note === 'laterAddition',
    );

    expect(listCodes('cid10').length - additions.length).toBe(14_233);
  });

  test('CID-11 has 18,505 stem codes and 17,159 extension codes', () => {
    const codes = listCodes('cid11');
    const extensionCount = codes.filter(({ code }) => code.startsWith('X')).length;

    expect([codes.length - extensionCount, extensionCount]).toEqual([18_505, 17_159]);
  });

  test.each(['cid10', 'cid11'])('every %s code is the first result for itself', (version) => {
    expect(
      listCodes(version).filter(({ code }) => searchIds(version, code, 1)[0] !== code),
    ).toEqual([]);
  });

  test('every CID-10 category is found by its title', () => {
    const missedCategories = listCodes('cid10').filter(
      ({ code, title }) =>
        code.length === 3 && !searchIds('cid10', cutToQueryLength(title)).includes(code),
    );

    expect(missedCategories).toEqual([]);
  });

  test('every drug is found by its name and by each of its brands', () => {
    const missedNames = openDrugRows().ids.flatMap((id) => {
      const drug = findDrug(id);
      const brands = drug.products.filter(({ isBrand }) => isBrand);
      return [drug, ...brands]
        .map(({ name }) => name)
        .filter((name) => !searchIds('drugs', cutToQueryLength(name)).includes(id));
    });

    expect(missedNames).toEqual([]);
  });
});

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

describe('drugs', () => {
  test('a brand puts its ingredient first and is named', () => {
    expect(searchRows('drugs', 'novalgina')[0]).toMatchObject({
      title: 'Dipirona',
      alias: { kind: 'brand', text: 'Novalgina' },
    });
  });

  test('single ingredients precede combinations', () => {
    const kinds = searchRows('drugs', 'diclofenaco').map(({ title }) =>
      title.includes(' + ') ? 'c' : 's',
    );

    expect(kinds.join('')).toMatch(/^s+c+$/);
  });

  test('"adrenalina" finds epinefrina and not norepinefrina', () => {
    const ids = searchIds('drugs', 'adrenalina');

    expect(ids[0]).toBe('epinefrina');
    expect(ids).not.toContain('hemitartarato-de-norepinefrina');
  });

  test('a term that is not an equivalent is labelled as related', () => {
    expect(searchRows('drugs', 'ketamina')[0]).toMatchObject({
      title: 'Cloridrato de escetamina',
      alias: { kind: 'related' },
    });
  });

  test.each([
    'losartana 50mg',
    'Losartana 12,5 mg comprimido',
    'losartana monoidratada',
    'losartana compri',
    'losartana 50mg 1x ao dia',
    'losartana 12/12h',
    'losartana VO de 12 em 12 horas por 30 dias',
    'losartana à noite',
    'losartana s/n',
    'losartana se PA alta',
    '1) Tomar 1 cp de losartana, uso contínuo',
    'losartna 50mg 1x/dia',
  ])('"%s" is searched by its name alone', (query) => {
    expect(searchLookup('drugs', query).queryWords).toEqual(['losartana']);
  });

  test.each([
    ['amoxicilina com clavulanato', 'amoxicilina-clavulanato-de-potassio'],
    ['amoxicilina e clavulanato susp', 'amoxicilina-clavulanato-de-potassio'],
    ['losartana 50 mg + hidroclorotiazida 12,5 mg 1x/dia', 'hidroclorotiazida-losartana-potassica'],
    ['paracetamol gts', 'paracetamol'],
    ['dipirona 6/6h se dor ou febre', 'dipirona'],
    ['vitamina A 1x ao dia', 'palmitato-de-retinol'],
    ['vit C 1 g', 'acido-ascorbico'],
    ['vitamina E 400 UI', 'acetato-de-racealfatocoferol'],
    ['SMX-TMP', 'sulfametoxazol-trimetoprima'],
    ['vitamina B 1', 'cloridrato-de-tiamina'],
    ['KCl 19,1%', 'cloreto-de-potassio'],
    ['nora', 'hemitartarato-de-norepinefrina'],
    ['tiroxina', 'levotiroxina-sodica'],
  ])('"%s" puts %s first', (query, expectedId) => {
    expect(searchIds('drugs', query, 1)).toEqual([expectedId]);
  });

  test.each([
    ['ceftriaxona', 'ceftriaxona-sodica'],
    ['insulina NPH', 'insulina-humana-nph'],
    ['piperacilina', 'piperacilina-sodica-tazobactam-sodico'],
  ])('the published names of %s are one entry', (query, expectedId) => {
    expect(searchIds('drugs', query)).toEqual([expectedId]);
  });

  test('a wrong letter is forgiven, and the word that was used is reported', () => {
    expect(searchLookup('drugs', 'dipirrona').correctedWord).toBe('dipirona');
  });

  test('a typo between two look-alike names lists neither and suggests both', () => {
    const { rowCount, suggestions } = searchLookup('drugs', 'prednisoona');

    expect([rowCount, suggestions.sort()]).toEqual([0, ['prednisolona', 'prednisona']]);
  });

  test('a drug that the list lacks finds no look-alike', () => {
    expect(searchIds('drugs', 'nimodipino')).toEqual([]);
  });
});

test.each([
  ['cid10', 'marcha normal', 'anormal'],
  ['cid10', 'macrossomia', 'macrostomia'],
  ['cid10', 'entesite', 'enterite'],
  ['cid11', 'flebite', 'blebite'],
  ['cid11', 'macroftalmia', 'microftalmia'],
  ['drugs', 'econazol', 'conazol'],
  ['drugs', 'inulina', 'insulina'],
])('in %s, "%s" is not taken for a typo of "%s"', (lookupId, query) => {
  expect(searchLookup(lookupId, query).correctedWord).toBeUndefined();
});

test.each([
  ['...?!', 'noWords'],
  ['a'.repeat(101), 'tooLong'],
  ['a'.repeat(100), undefined],
])('the rejection of "%s" is %s', (query, expectedRejection) => {
  expect(searchLookup('cid10', query).rejection).toBe(expectedRejection);
});

test('the matches of a broad prefix are the same within and past their prebuilt first page', () => {
  const { index, ids } = openDrugRows();
  const expectedIds = findNames(index, ['c']).map((nameIndex) => ids[index.getRowIndex(nameIndex)]);

  expect(searchIds('drugs', 'c')).toEqual(expectedIds);
});

test('any text gives only rows that have a title', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...LOOKUP_IDS),
      fc.oneof(fc.string(), fc.string({ unit: 'binary' })),
      (lookupId, query) => searchRows(lookupId, query, 3).every(({ title }) => title !== ''),
    ),
  );
});
