import path from 'node:path';

import { restoreCapitals } from './ingredient-names';
import {
  capitalizeText,
  indexByLowerCase,
  modernizeSpelling,
  replaceWords,
} from '../lookups/spelling';
import { readCsv } from '../table-files';

const ACRONYMS = `ALK AMP ARI BCR ABL BRAF MEK BTK CDK CFTR CGRP CoA DPOC DPP ECA EGFR GLP HDAC HER
  HIV HMG HPB IIb IIIa IV JAK PARP PCSK9 PD PDE4 PDE5 Ringer RSV SGLT2 SNRI SSRI TNF VEGF VEGFR Xa`;

/** The class's own code, and its references to other classes by their codes. */
const CLASS_CODES = /^\w+ ?- ?| \([A-Z]\d[A-Z]?\)| EXCLUINDO [A-Z]\d.*/g;

const SPELLINGS = new Map([
  ...indexByLowerCase(ACRONYMS),
  ...readCsv<'misspelling' | 'word'>(path.join(__dirname, 'class-misspellings.csv')).map(
    ({ misspelling, word }) => [misspelling, word] as const,
  ),
]);

/** Turns "C9A - INIBIDORES DA ECA PUROS" into "Inibidores da ECA puros". */
export function formatClassName(publishedClass: string): string {
  const name = publishedClass
    .replace(CLASS_CODES, '')
    .toLowerCase()
    .replace(/\((e?s)\)/g, '$1');
  const spelledName = modernizeSpelling(replaceWords(name, SPELLINGS))
    .replace(/(anti|ultra)-([rs])/g, '$1$2$2')
    .replace(/(\d)ml\b/g, '$1 mL')
    .replace(/(\d)mcg\b/g, '$1 mcg')
    .replace(/ ?\( /, ' (')
    .replace(/(?<=vitaminas? )a\b/, 'A')
    .replace(/\.$/, '');
  return capitalizeText(restoreCapitals(spelledName));
}
