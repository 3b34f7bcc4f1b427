import type { ToolSummary } from '@/domain/tool/summary';

import { hasEveryPrefix, tokenizeText } from './normalize-text';

interface IndexedTool<Entry> {
  entry: Entry;
  /** The title and each synonym with their words joined, so that "ckdepi" finds "CKD-EPI". */
  joinedTitle: string;
  joinedSynonyms: string[];
  titleWords: string[];
  words: string[];
}

const MIN_INFIX_LENGTH = 4;

function indexTool<Entry extends ToolSummary>(entry: Entry): IndexedTool<Entry> {
  const synonyms = [entry.shortTitle, ...entry.synonyms];
  return {
    entry,
    joinedTitle: tokenizeText(entry.title).join(''),
    joinedSynonyms: synonyms.map((synonym) => tokenizeText(synonym).join('')),
    titleWords: tokenizeText(entry.title),
    words: tokenizeText([entry.title, entry.subtitle, ...synonyms].join(' ')),
  };
}

/** Returns the index of the strongest rule that matches, or -1 when none does. */
function rankMatch<Entry>(tool: IndexedTool<Entry>, queryWords: string[]): number {
  const joinedQuery = queryWords.join('');
  return [
    tool.joinedTitle === joinedQuery || tool.joinedSynonyms.includes(joinedQuery),
    tool.joinedTitle.startsWith(joinedQuery),
    hasEveryPrefix(tool.titleWords, queryWords),
    tool.joinedSynonyms.some((synonym) => synonym.startsWith(joinedQuery)),
    hasEveryPrefix(tool.words, queryWords),
    joinedQuery.length >= MIN_INFIX_LENGTH && tool.joinedTitle.includes(joinedQuery),
  ].indexOf(true);
}

/** Returns a search over entries. Matches of equal rank keep the order of entries. */
export function createCatalogueSearch<Entry extends ToolSummary>(
  entries: readonly Entry[],
): (query: string) => Entry[] {
  let indexedTools: IndexedTool<Entry>[] | undefined;
  return (query) => {
    const queryWords = tokenizeText(query);
    if (queryWords.length === 0) return [];
    indexedTools ??= entries.map(indexTool);
    return indexedTools
      .map((tool) => ({ entry: tool.entry, rank: rankMatch(tool, queryWords) }))
      .filter(({ rank }) => rank >= 0)
      .sort((first, second) => first.rank - second.rank)
      .map(({ entry }) => entry);
  };
}
