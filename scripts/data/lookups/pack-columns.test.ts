import fc from 'fast-check';

import { openLists, openTexts } from '@/domain/search/packed-columns';

import { packDigits, packLists, packTexts } from './pack-columns';

test('packed lists read back unchanged', () => {
  fc.assert(
    fc.property(fc.array(fc.array(fc.nat())), (lists) => {
      const readList = openLists(packLists(lists));

      expect(lists.map((_, rowIndex) => readList(rowIndex))).toEqual(lists);
    }),
  );
});

test('packed texts read back unchanged', () => {
  fc.assert(
    fc.property(fc.array(fc.oneof(fc.string(), fc.string({ unit: 'grapheme' }))), (texts) => {
      const readText = openTexts(packTexts(texts));

      expect(texts.map((_, rowIndex) => readText(rowIndex))).toEqual(texts);
    }),
  );
});

test('packed texts are ASCII', () => {
  expect(JSON.stringify(packTexts(['Infecção por β-hemolítico']))).toMatch(/^[ -~]+$/);
});

test('a digit that needs two characters is refused', () => {
  expect(() => packDigits([57])).toThrow('digits must be below 57, received 57');
});
