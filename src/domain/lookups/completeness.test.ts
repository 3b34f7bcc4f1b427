import { searchIds } from '@test/lookup-search';

import { findDrug, openDrugRows } from './drug-rows';
import { formatCode, openIcdRows } from './icd-rows';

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
  expect(listCodes(version).filter(({ code }) => searchIds(version, code, 1)[0] !== code)).toEqual(
    [],
  );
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
