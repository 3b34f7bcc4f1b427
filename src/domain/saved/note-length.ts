export const MAX_NOTE_LENGTH = 500;

/** Counts code points, as SQLite's length() does, so that an emoji is not two characters. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}
