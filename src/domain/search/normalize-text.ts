/**
 * Splits text into lower-case words without accents or punctuation.
 * Compatibility decomposition also turns subscripts into digits: "CHA₂DS₂" is "cha2ds2".
 */
export function tokenizeText(text: string): string[] {
  const foldedText = text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
  return foldedText.match(/[a-z0-9]+/g) ?? [];
}

/** "a", "e", "com" and "sem" are not among them: they tell one diagnosis from another. */
const STOP_WORD = /^(de|d[ao]s?|n[ao]s?|em|ou|por|pel[ao]|para)$/;

/** Returns the distinct words of text, without its stop words unless it has no others. */
export function extractKeywords(text: string): string[] {
  const words = [...new Set(tokenizeText(text))];
  const keywords = words.filter((word) => !STOP_WORD.test(word));
  return keywords.length > 0 ? keywords : words;
}
