import path from 'node:path';

import { INGREDIENT_SEPARATOR, type Presentation } from '@/domain/lookups/drug-rows';

import { formatClassName } from './class-names';
import { findFormulation } from './formulations';
import {
  dropRepeatedBases,
  normalizeIngredient,
  restoreCapitals,
  toSortKey,
} from './ingredient-names';
import { parsePresentation } from './parse-presentation';
import { formatLaboratoryName, formatProductName, isNamedAfterSubstance } from './product-names';
import { capitalizeText, createAccentRestorer, foldWords } from '../lookups/spelling';
import { readCsv } from '../table-files';

/** One row of the CMED list, corrected and in readable form. */
export interface Listing {
  drugName: string;
  drugClass: string;
  productName: string;
  laboratory: string;
  isBrand: boolean;
  isOriginal: boolean;
  isSold: boolean;
  labelSetId?: string;
  presentation: Presentation;
}

export type SynonymRow = Record<'search_term' | 'substance_term' | 'relation', string>;

type CmedRow = Record<
  | 'SUBSTÂNCIA'
  | 'LABORATÓRIO'
  | 'CÓDIGO GGREM'
  | 'REGISTRO'
  | 'PRODUTO'
  | 'APRESENTAÇÃO'
  | 'CLASSE TERAPÊUTICA'
  | 'TIPO DE PRODUTO (STATUS DO PRODUTO)'
  | 'COMERCIALIZAÇÃO 2025',
  string
>;

/** The digits of a registration that identify the product, and so its label. */
const LABEL_SET_ID_LENGTH = 9;

/** Combinations for which some rows give the strength of only one ingredient. */
const PARTLY_STATED_PRODUCT = /^(ALENDIL C|CIMEGRIPE DIA|FORASEQ|GYNOPAC|SYSTEN SEQUI|TRELEGY)/;

function readCorrectedRows(directory: string): CmedRow[] {
  const corrections = new Map(
    readCsv<'ggrem_code' | 'issue_type' | 'corrected_substance'>(
      path.join(directory, 'substance_corrections.csv'),
    ).map((correction) => [correction.ggrem_code, correction]),
  );
  return readCsv<keyof CmedRow>(path.join(directory, 'cmed_2026_12.csv')).flatMap((row) => {
    const correction = corrections.get(row['CÓDIGO GGREM']);
    if (correction?.issue_type === 'test_record') return [];
    return { ...row, SUBSTÂNCIA: correction?.corrected_substance ?? row.SUBSTÂNCIA };
  });
}

/** Returns the function that names the drug of a row, the same for every spelling and order. */
function createDrugNamer(
  synonyms: readonly SynonymRow[],
  restoreAccents: (text: string) => string,
): (row: CmedRow) => string {
  const sourceVariants = new Map(
    synonyms
      .filter(({ relation }) => relation === 'source_variant')
      .map((synonym) => [foldWords(synonym.search_term), synonym.substance_term]),
  );
  return (row) => {
    const ingredients = row.SUBSTÂNCIA.split(';')
      .map((name) => restoreAccents((sourceVariants.get(foldWords(name)) ?? name).toLowerCase()))
      .map((name) => restoreCapitals(normalizeIngredient(name)));
    const substance = dropRepeatedBases(ingredients)
      .sort((first, second) =>
        toSortKey(first).localeCompare(toSortKey(second), 'en', { numeric: true }),
      )
      .join(INGREDIENT_SEPARATOR);
    const formulation = findFormulation(substance, row.PRODUTO, row.APRESENTAÇÃO);
    return capitalizeText(formulation ? `${substance} (${formulation})` : substance);
  };
}

function readPresentation(row: CmedRow): Presentation {
  const presentation = parsePresentation(row.APRESENTAÇÃO);
  const isPartial = PARTLY_STATED_PRODUCT.test(row.PRODUTO) && !presentation.strength.includes('+');
  return isPartial ? { ...presentation, strength: '' } : presentation;
}

export function readListings(directory: string, synonyms: readonly SynonymRow[]): Listing[] {
  const rows = readCorrectedRows(directory);
  const restoreAccents = createAccentRestorer(rows.flatMap((row) => [row.SUBSTÂNCIA, row.PRODUTO]));
  const nameDrug = createDrugNamer(synonyms, restoreAccents);
  const labelSetIds = new Set(
    readCsv<'numeroRegistro'>(path.join(directory, 'label_index.csv')).map(
      (label) => label.numeroRegistro,
    ),
  );
  return rows.map((row) => {
    const drugName = nameDrug(row);
    const productType = row['TIPO DE PRODUTO (STATUS DO PRODUTO)'];
    const labelSetId = row.REGISTRO.slice(0, LABEL_SET_ID_LENGTH);
    return {
      drugName,
      drugClass: formatClassName(row['CLASSE TERAPÊUTICA']),
      productName: formatProductName(restoreAccents(row.PRODUTO)),
      laboratory: formatLaboratoryName(row.LABORATÓRIO),
      isBrand:
        productType !== 'Genérico' &&
        !isNamedAfterSubstance(row.PRODUTO, row.SUBSTÂNCIA.split(';')),
      isOriginal: productType === 'Novo',
      isSold: row['COMERCIALIZAÇÃO 2025'] === 'Sim',
      labelSetId: labelSetIds.has(labelSetId) ? labelSetId : undefined,
      presentation: readPresentation(row),
    };
  });
}
