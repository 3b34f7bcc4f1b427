import { foldText } from '@/domain/search/normalize-text';
import { createCatalogueSearch } from '@/domain/search/search-catalogue';
import type { ToolSummary } from '@/domain/tool/summary';

import type { SavedRecord } from './saved-record';

/** Keeps the "4" of "leito 4" from matching every record of a tool such as "SNAP-4". */
const MIN_TOOL_TERM_LENGTH = 3;

/** Also folds what keyboards vary: curly quotes, and the selector that follows some emoji. */
function foldNote(text: string): string {
  return foldText(text).replace(/[‘’]/g, "'").replace(/[“”]/g, '"').replaceAll('\uFE0F', '');
}

/**
 * Returns a search over records that keeps their order. A record matches when the query names its
 * tool, or when each of the query's terms is in its note or names its tool.
 */
export function createRecordSearch(
  records: readonly SavedRecord[],
  tools: readonly ToolSummary[],
): (query: string) => SavedRecord[] {
  const searchCatalogue = createCatalogueSearch(tools);
  let indexedRecords: { record: SavedRecord; title: string; note: string }[] | undefined;

  /** The title also finds a record whose tool has left the catalogue. */
  function createToolMatcher(text: string): (toolId: string, title: string) => boolean {
    const toolIds = new Set(searchCatalogue(text).map(({ id }) => id));
    return (toolId, title) => toolIds.has(toolId) || title.startsWith(text);
  }

  return (query) => {
    indexedRecords ??= records.map((record) => ({
      record,
      title: foldText(record.title),
      note: foldNote(record.note),
    }));
    const foldedQuery = foldNote(query).trim();
    const isToolOfQuery = createToolMatcher(foldedQuery);
    const terms = foldedQuery
      .split(/\s+/)
      .map((text) => ({ text, isTool: createToolMatcher(text) }));
    return indexedRecords
      .filter(
        ({ record: { toolId }, title, note }) =>
          isToolOfQuery(toolId, title) ||
          terms.every(
            ({ text, isTool }) =>
              note.includes(text) || (text.length >= MIN_TOOL_TERM_LENGTH && isTool(toolId, title)),
          ),
      )
      .map(({ record }) => record);
  };
}
