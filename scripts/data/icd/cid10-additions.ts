import path from 'node:path';

import { capitalizeText, replaceWords } from '../lookups/spelling';
import { readCsv } from '../table-files';

/** Truncated or mistranslated titles, and codes that neither DATASUS nor WHO lists. */
const UNSOUND_CODE = /^(U82\.[02]|U83\.0|C91\.6|B50\.1|N97\.5|S44\.6|S57\.1|X59\.[1-8]|Y44\.8)$/;

/** The supplemental titles of these are a billing remark or a copy of their subcategory's. */
const CODES_WITH_BETTER_2019_TITLE = ['A97', 'U09'];

/** Spellings that the older titles cannot supply. */
const SPELLINGS = new Map([
  ['covid', 'COVID'],
  ['Covid', 'COVID'],
  ['estadio', 'estádio'],
  ['Hemorróidas', 'Hemorroidas'],
  ['hemorróidas', 'hemorroidas'],
  ['Reincidencia', 'Reincidência'],
  ['Terapêutica', 'terapêutica'],
  ['incluidas', 'incluídas'],
  ['hipereosinofilica', 'hipereosinofílica'],
  ['unissistemica', 'unissistêmica'],
  ['polio', 'pólio'],
  ['retroperitonial', 'retroperitoneal'],
  ['angioimunoblasticas', 'angioimunoblásticas'],
  ['tuberculostaticas', 'tuberculostáticas'],
  ['antifungicas', 'antifúngicas'],
  ['antiparasitarias', 'antiparasitárias'],
  ['antineoplasicas', 'antineoplásicas'],
  ['betalactamicos', 'betalactâmicos'],
]);

function cleanTitle(title: string): string {
  return title
    .replace(/^\((.*)\)$/, '$1')
    .replace(' ,', ',')
    .replace(/( [A-Z-]{2,}){3,}/, (capitalizedWords) => capitalizedWords.toLowerCase());
}

/** Reads the titles of the active codes of the 2019 edition, by code. */
export function readLaterTitles(
  directory: string,
  isAddition: (code: string) => boolean,
  restoreAccents: (text: string) => string,
): Map<string, string> {
  const supplementalTitles = new Map(
    readCsv<'code' | 'title'>(path.join(directory, 'supplemental_titles.csv'))
      .filter(({ code }) => !CODES_WITH_BETTER_2019_TITLE.includes(code))
      .map(({ code, title }) => [code, title]),
  );
  return new Map(
    readCsv<'codigo' | 'titulo' | 'ativo'>(path.join(directory, 'cid10_v2019.csv'))
      .filter(
        (row) => row.ativo === '1' && isAddition(row.codigo) && !UNSOUND_CODE.test(row.codigo),
      )
      .map((row) => {
        const title = cleanTitle(supplementalTitles.get(row.codigo) ?? row.titulo);
        return [row.codigo, capitalizeText(replaceWords(restoreAccents(title), SPELLINGS))];
      }),
  );
}
