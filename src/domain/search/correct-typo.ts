import { findNames } from './find-names';
import { findCompletion, type SearchIndex } from './search-index';

export interface Correction {
  /** The word that replaced the mistyped one. */
  word: string;
  queryWords: string[];
  nameIndexes: number[];
}

const ALPHABET = 'abcdefghijklmnopqrstuvwxyz';
/** A code or an abbreviation with one character changed is another code or abbreviation. */
const CORRECTABLE_WORD = /^[a-z]{5,30}$/;
/** Bounds the work when every word exists and any of them may be the wrong one. */
const MAX_SUSPECT_COUNT = 3;

/** Lists the texts that one deletion, transposition, substitution or insertion makes of word. */
function listEdits(word: string): string[] {
  const edits: string[] = [];
  for (let offset = 0; offset < word.length; offset++) {
    const head = word.slice(0, offset);
    const tail = word.slice(offset);
    const rest = tail.slice(1);
    edits.push(head + rest, head + rest.charAt(0) + tail.charAt(0) + rest.slice(1));
    for (const letter of ALPHABET) edits.push(head + letter + rest, head + letter + tail);
  }
  return edits;
}

/** Drops what spellings of one word differ in: its ending, silent and doubled letters, weak vowels. */
function toSoundKey(word: string): string {
  return word
    .replace(/[aeo]*s?$|h|s(?=c)/g, '')
    .replace(/[aeiouy]+/g, (vowels) => (vowels.includes('a') ? 'a' : 'e'))
    .replace(/m(?=[^ae])/g, 'n')
    .replace(/(.)\1/g, '$1');
}

/** True for "abcesso" and "abscesso" or "agudo" and "aguda"; false for "confusão" and "contusão". */
export function isSpellingVariant(word: string, otherWord: string): boolean {
  return toSoundKey(word) === toSoundKey(otherWord);
}

/**
 * Prefers whole words; the start of a word serves while the user is still typing it.
 * A known word is not a typo, so only another spelling or inflection may replace it.
 */
function listReplacements(index: SearchIndex, word: string, isKnown: boolean): string[] {
  const prefixes = listEdits(word).filter((edit) => edit !== word && findCompletion(index, edit));
  const wholeWords = prefixes.filter((prefix) => findCompletion(index, prefix) === prefix);
  if (isKnown) return [...new Set(wholeWords)].filter((edit) => isSpellingVariant(word, edit));
  return [...new Set(wholeWords.length > 0 ? wholeWords : prefixes)];
}

/** Lists the one-letter changes that give queryWords a match, that with the most matches first. */
export function findCorrections(index: SearchIndex, queryWords: readonly string[]): Correction[] {
  const unknownWords = queryWords.filter((word) => !findCompletion(index, word));
  if (unknownWords.length > 1) return [];
  const areAllKnown = unknownWords.length === 0;
  return (areAllKnown ? queryWords : unknownWords)
    .filter((word) => CORRECTABLE_WORD.test(word))
    .slice(-MAX_SUSPECT_COUNT)
    .flatMap((suspect) =>
      listReplacements(index, suspect, areAllKnown).map((word) => {
        const words = queryWords.map((queryWord) => (queryWord === suspect ? word : queryWord));
        return { word, queryWords: words, nameIndexes: findNames(index, words) };
      }),
    )
    .filter(({ nameIndexes }) => nameIndexes.length > 0)
    .sort((first, second) => second.nameIndexes.length - first.nameIndexes.length);
}
