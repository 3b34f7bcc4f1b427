import { applyKey, BACKSPACE_KEY, MINUS_KEY } from './apply-key';

test.each([
  ['inserts at the caret', '20', 1, 1, '5', '250', 2],
  ['replaces the selection', '220', 0, 3, '5', '5', 1],
  ['deletes before the caret', '250', 2, 2, BACKSPACE_KEY, '20', 1],
  ['deletes the selection', '250', 0, 2, BACKSPACE_KEY, '0', 0],
  ['deletes nothing at the start', '25', 0, 0, BACKSPACE_KEY, '25', 0],
  ['adds the sign at the start', '25', 2, 2, MINUS_KEY, '−25', 3],
  ['removes the sign', '−25', 3, 3, MINUS_KEY, '25', 2],
  ['starts a negative number over a selection', '25', 0, 2, MINUS_KEY, '−', 1],
])('%s', (_name, text, start, end, key, expectedText, expectedCaretIndex) => {
  expect(applyKey(text, { start, end }, key)).toEqual({
    text: expectedText,
    caretIndex: expectedCaretIndex,
  });
});
