/**
 * Lower-cases text and removes its accents.
 * Compatibility decomposition also turns subscripts into digits: "CHA₂DS₂" is "cha2ds2".
 */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Splits text into folded words without punctuation. */
export function tokenizeText(text: string): string[] {
  return foldText(text).match(/[a-z0-9]+/g) ?? [];
}

/** Tells whether each of prefixes starts one of words. */
export function hasEveryPrefix(words: readonly string[], prefixes: readonly string[]): boolean {
  return prefixes.every((prefix) => words.some((word) => word.startsWith(prefix)));
}

/** A word before folding: letters, with or without accents, and digits. */
export const WRITTEN_WORD = /[A-Za-z0-9À-ÖØ-öø-ɏ]+/g;

/** Returns, in lower case and with its accents, the word of text that is or starts with prefix. */
export function findSpelling(text: string, prefix: string): string | undefined {
  const words = text.toLowerCase().match(WRITTEN_WORD);
  return (
    words?.find((word) => foldText(word) === prefix) ??
    words?.find((word) => foldText(word).startsWith(prefix))
  );
}

/** "a", "e", "com" and "sem" are not among them: they tell one diagnosis from another. */
const STOP_WORD = /^(de|d[ao]s?|n[ao]s?|em|ou|por|pel[ao]|para)$/;

/** Returns the distinct words of text, without its stop words unless it has no others. */
export function extractKeywords(text: string): string[] {
  const words = [...new Set(tokenizeText(text))];
  const keywords = words.filter((word) => !STOP_WORD.test(word));
  return keywords.length > 0 ? keywords : words;
}
