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
