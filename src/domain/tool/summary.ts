/** In the order that the home screen lists them. */
export const CATEGORIES = [
  'renal',
  'obstetrics',
  'paediatrics',
  'cardiology',
  'emergency',
  'lab',
  'scores',
  'timers',
  'lookups',
] as const;

export type Category = (typeof CATEGORIES)[number];

/** What the catalogue shows and searches, available without loading the tool's definition. */
export interface ToolSummary {
  /** Part of the stored format and of links. */
  id: string;
  title: string;
  /** One line under the title in lists. */
  subtitle: string;
  /** For the favourites grid and the recents row: at most 12 characters. */
  shortTitle: string;
  /** For the favourites grid: at most 14 characters. */
  shortSubtitle: string;
  /** The tool is listed under the first category and found by every one. */
  categories: readonly [Category, ...Category[]];
  synonyms: readonly string[];
}
