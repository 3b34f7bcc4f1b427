import { tokenizeText } from '@/domain/search/normalize-text';

import { measureSaltPrefix, normalizeIngredient, toSortKey } from './ingredient-names';
import { capitalizeText, indexByLowerCase } from '../lookups/spelling';

const FIXED_CASE_WORDS =
  indexByLowerCase(`AAS AB ABC ABL AC ACU ACWY AD AP AS AT BA CA COVID DI EC ED EMS ER
  ES EV FUNED FURP HFA IBP II IM IPV IQUEGO IV IX LAFEPE LQFEX OB OD ODC ODG ODT PI RTU SDU TIV UBD
  UF VII VIII XIII mEq mL com contra da de do e para sem`);
/** A word without a vowel ("XR") or with a digit ("B12"). */
const SYMBOL = /^[b-df-hj-np-tv-xz]+$|^\p{L}{0,2}\d/u;
/** Shorter words, such as "de" and "b", say nothing of whether a product is named after a drug. */
const MIN_SHARED_WORD_LENGTH = 4;
const DESCRIPTIVE_NAME = /(^| )(vacina|soro|solucao(?! oral)|agua|ringer|cphd|fracao|extrato)( |$)/;

/** Turns "GLIFAGE® XR" into "Glifage XR". */
export function formatProductName(publishedName: string): string {
  const name = publishedName
    .toLowerCase()
    .replace(/[®™]/g, ' ')
    .replace(/\s*\+\s*(?=\p{L})/gu, ' + ')
    .replace(/\s*\(\s*(.*?)\s*\)/g, ' ($1)')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/[\p{L}\d]+/gu, (word) => {
      return (
        FIXED_CASE_WORDS.get(word) ??
        (SYMBOL.test(word) ? word.toUpperCase() : capitalizeText(word))
      );
    });
  // A last "e", or one after "Vitamina", is the letter and not the conjunction.
  return capitalizeText(name.replace(/(?<=[ -])e$|(?<=Vitamina )e\b/, 'E'));
}

/** Drops the legal form and the words that every laboratory has in its name. */
export function formatLaboratoryName(publishedName: string): string {
  const name = publishedName
    .replace(
      /^(LABORAT[OÓ]RIOS?|IND[UÚ]STRIA)( (QU[IÍ]MIC|FARMAC[EÊ]UTIC)[OA]S?)* (?!D[AEO] )/i,
      '',
    )
    .replace(
      /[\s,-]+(LTDA|S[./ ]?A\b|IND[UÚ. ]|FARMAC[EÊ]UT|LABORAT|PRODUTOS|COM[EÉ]RCIO|IMPORT|(DO )?BRASIL\b|& CIA|LIMITADA).*/i,
      '',
    )
    .replace(/ D?E$|^FUNDA.*- ?/i, '');
  return formatProductName(name);
}

/** Tells whether productName describes its content, as "FURP-AMOXICILINA" does. */
export function isNamedAfterSubstance(
  productName: string,
  ingredients: readonly string[],
): boolean {
  const productWords = tokenizeText(productName);
  const [firstWord = ''] = productWords;
  const ingredientWords = ingredients.map((name) =>
    toSortKey(normalizeIngredient(name)).split(' '),
  );
  return (
    DESCRIPTIVE_NAME.test(productWords.join(' ')) ||
    measureSaltPrefix(productName) > 0 ||
    (firstWord.length >= MIN_SHARED_WORD_LENGTH &&
      tokenizeText(ingredients.join()).includes(firstWord)) ||
    ingredientWords.every(([mainWord = '']) => productWords.includes(mainWord))
  );
}
