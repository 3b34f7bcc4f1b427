import { extractKeywords, foldText, tokenizeText } from '@/domain/search/normalize-text';
import {
  NO_MATCHES,
  searchCorrectedWords,
  type SearchResult,
  searchWords,
} from '@/domain/search/search-table';

import { openDrugRows } from './drug-rows';

/** The units, forms, routes and connectives that a prescription or a box puts among the names. */
const PRESENTATION_WORDS =
  tokenizeText(`a e de com mg mcg g ml meq ui tri cp cps comp comprimidos caps
  cápsulas revestidos gotas gts xarope xpe amp ampolas fa frascos sachês inj injetável sol solução
  susp suspensão spray bombinha jatos puffs creme pomada gel colírio xampu shampoo adesivos
  supositórios retard xr infantil pediátrico bebê adulto via oral nasal vaginal tópico sublingual
  ev iv im sc sl vo bic`);
/** The words that start the directions for use. */
const DIRECTION_WORDS = tokenizeText(`uso usar tomar aplicar pingar fazer iniciar manter dose x vez
  vezes h hs horas cada dias semanal semanas mensal manhã tarde noite jejum agora ao antes após em
  na no pela por se sem s sn sos acm kg`);
const STRENGTH_OR_HYDRATION = /^\d|idratad[oa]$/;

/** Writes "vit. B 6" as "vitamina b6": its number is part of the name, and not a strength. */
function expandVitamins(foldedQuery: string): string {
  return foldedQuery
    .replace(/\bvit\W+(?=[a-k]\d*\b)/g, 'vitamina ')
    .replace(/\b(vitamina b)[ -](?=\d{1,2}\b)/g, '$1');
}

/** A plural in vocabulary also stands for its singular, and the last word may be unfinished. */
function isListed(vocabulary: readonly string[], word: string, isLast: boolean): boolean {
  return vocabulary.some((listedWord) =>
    isLast ? listedWord.startsWith(word) : listedWord === word || listedWord === `${word}s`,
  );
}

function classifyWord(
  word: string,
  position: number,
  words: readonly string[],
): 'name' | 'presentation' | 'direction' {
  if (words[position - 1] === 'vitamina') return 'name';
  const isLast = position > 0 && position === words.length - 1;
  if (isListed(DIRECTION_WORDS, word, isLast)) return 'direction';
  return STRENGTH_OR_HYDRATION.test(word) || isListed(PRESENTATION_WORDS, word, isLast)
    ? 'presentation'
    : 'name';
}

/** Keeps of "tomar losartana 50 mg VO se PA alta" only the name, which is all that the index has. */
function extractName(query: string): string {
  const words = tokenizeText(query);
  const nameWords: string[] = [];
  for (const [position, word] of words.entries()) {
    const kind = classifyWord(word, position, words);
    if (kind === 'direction' && nameWords.length > 0) break;
    if (kind === 'name') nameWords.push(word);
  }
  return nameWords.join(' ');
}

export function searchDrugs(typedQuery: string): SearchResult {
  const rows = openDrugRows();
  const query = expandVitamins(foldText(typedQuery));
  const nameWords = extractKeywords(extractName(query));
  return (
    searchWords(rows, extractKeywords(query)) ??
    searchWords(rows, nameWords) ??
    searchCorrectedWords(rows, nameWords) ??
    NO_MATCHES
  );
}
