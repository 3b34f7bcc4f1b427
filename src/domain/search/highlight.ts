import { canBeCode } from './code-column';
import { foldText, WRITTEN_WORD } from './normalize-text';

interface TextSegment {
  text: string;
  isMatch: boolean;
}

function measureMatch(word: string, queryWords: readonly string[]): number {
  const foldedWord = foldText(word);
  const matchingWords = queryWords.filter((queryWord) => foldedWord.startsWith(queryWord));
  return Math.max(0, ...matchingWords.map(({ length }) => length));
}

/** Splits text so that each start of a word that one of queryWords matches is its own segment. */
export function highlightText(text: string, queryWords: readonly string[]): TextSegment[] {
  if (queryWords.length === 0) return [{ text, isMatch: false }];
  const segments: TextSegment[] = [];
  let endOffset = 0;
  for (const { 0: word, index: offset } of text.matchAll(WRITTEN_WORD)) {
    const matchLength = measureMatch(word, queryWords);
    if (matchLength === 0) continue;
    segments.push(
      { text: text.slice(endOffset, offset), isMatch: false },
      { text: word.slice(0, matchLength), isMatch: true },
    );
    endOffset = offset + matchLength;
  }
  segments.push({ text: text.slice(endOffset), isMatch: false });
  return segments.filter((segment) => segment.text !== '');
}

/** As highlightText, for a code whose dot queryWords lack. */
export function highlightCode(code: string, queryWords: readonly string[]): TextSegment[] {
  const codeWords = queryWords.filter((word) => canBeCode(word, queryWords.length));
  const matchLength = measureMatch(code.replace('.', ''), codeWords);
  const endOffset = code.slice(0, matchLength).includes('.') ? matchLength + 1 : matchLength;
  return [
    { text: code.slice(0, endOffset), isMatch: true },
    { text: code.slice(endOffset), isMatch: false },
  ].filter((segment) => segment.text !== '');
}
