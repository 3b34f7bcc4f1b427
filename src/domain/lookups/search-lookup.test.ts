import fc from 'fast-check';

import { findNames } from '@/domain/search/find-names';
import { searchIds, searchRows } from '@test/lookup-search';

import { openDrugRows } from './drug-rows';
import { LOOKUP_IDS } from './lookup-row';
import { searchLookup } from './search-lookup';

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
