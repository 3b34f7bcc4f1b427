import { highlightCode, highlightText } from './highlight';

function bracketMatches(segments) {
  return segments.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join('');
}

test('marks the start of each matching word, whatever its case and accents', () => {
  expect(bracketMatches(highlightText('Úlcera de decúbito', ['decub', 'ulcera']))).toBe(
    '[Úlcera] de [decúb]ito',
  );
});

test('does not mark the inside of a word', () => {
  expect(bracketMatches(highlightText('Norepinefrina', ['epi']))).toBe('Norepinefrina');
});

test.each([
  [['j18'], '[J18].9'],
  [['j189'], '[J18.9]'],
  [['dor', 'j'], 'J18.9'],
])('%j marks the code as %s', (queryWords, expectedText) => {
  expect(bracketMatches(highlightCode('J18.9', queryWords))).toBe(expectedText);
});
