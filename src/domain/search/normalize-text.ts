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
