import { groupBy } from '@/domain/lookups/group-by';
import { tokenizeText } from '@/domain/search/normalize-text';

import { findMostFrequent } from './frequency';

/** Shorter words differ in meaning by their accent: "e" and "é", "a" and "à". */
const WORD = /\p{L}{3,}/gu;

export function foldWords(text: string): string {
  return tokenizeText(text).join(' ');
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns a function that spells each unaccented word as corpus most often does. */
export function createAccentRestorer(corpus: readonly string[]): (text: string) => string {
  const spellingsByWord = groupBy(corpus.join(' ').toLowerCase().match(WORD) ?? [], foldWords);
  return (text) =>
    text.replace(WORD, (word) => {
      const spelling = findMostFrequent(spellingsByWord.get(word.toLowerCase()) ?? []);
      if (!spelling || spelling === word.toLowerCase()) return word;
      return word === word.toLowerCase() ? spelling : capitalizeText(spelling);
    });
}

/** Replaces each whole word of text that is a key of replacements. */
export function replaceWords(text: string, replacements: ReadonlyMap<string, string>): string {
  return text.replace(/[\p{L}\d]+/gu, (word) => replacements.get(word) ?? word);
}

/** Maps the lower-case form of each of the space-separated words to the word. */
export function indexByLowerCase(words: string): Map<string, string> {
  return new Map(words.split(/\s+/).map((word) => [word.toLowerCase(), word]));
}

/** Drops the accents that the 2009 orthography abolished: "toxóide" and "uréia". */
export function modernizeSpelling(text: string): string {
  return text.replace(/ói(?=[cd])/g, 'oi').replaceAll('éia', 'eia');
}
