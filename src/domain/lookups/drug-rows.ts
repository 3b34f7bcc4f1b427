import { loadDrugTable } from '@/data/lookups/lookup-tables';
import { type Column, openLists, openTexts, readDigit } from '@/domain/search/packed-columns';
import { openSearchIndex } from '@/domain/search/search-index';
import type { SearchableTable } from '@/domain/search/search-table';

import type { LookupRow, RowList } from './lookup-row';

export interface Product {
  name: string;
  /** False for a generic and for any other product named after its substance. */
  isBrand: boolean;
  labelSetId?: string;
}

/** A field that the source does not state clearly is empty. */
export interface Presentation {
  form: string;
  strength: string;
  /** The routes of an injectable. */
  route: string;
  /** The content of one container of a liquid injectable. */
  volume: string;
}

export interface Drug {
  id: string;
  name: string;
  /** In alphabetical order, which is not the order of a combination's strengths. */
  ingredients: string[];
  drugClass: string;
  /** Original products first, then by how many presentations each sells. */
  products: Product[];
  presentations: (Presentation & { products: Product[] })[];
}

export const INGREDIENT_SEPARATOR = ' + ';

interface DrugRows extends SearchableTable {
  ids: string[];
  readRow: Column<LookupRow>;
  readProducts: Column<Product[]>;
  readPresentations(rowIndex: number, products: Product[]): Drug['presentations'];
}

function openProducts(): DrugRows['readProducts'] {
  const { productRows, products } = loadDrugTable();
  const readProductRows = openLists(productRows);
  const readName = openTexts(products.names);
  const readLabelSetId = openLists(products.labelSetIds);
  return (rowIndex) =>
    readProductRows(rowIndex).map((productRow) => ({
      name: readName(productRow),
      isBrand: readDigit(products.isBrand, productRow) === 1,
      labelSetId: readLabelSetId(productRow)[0]?.toString(),
    }));
}

function openPresentations(): DrugRows['readPresentations'] {
  const { presentationRows, presentations } = loadDrugTable();
  const readPresentationRows = openLists(presentationRows);
  const readForm = openTexts(presentations.forms);
  const readStrength = openTexts(presentations.strengths);
  const readRoute = openTexts(presentations.routes);
  const readVolume = openTexts(presentations.volumes);
  const readPositions = openLists(presentations.productPositions);
  return (rowIndex, products) =>
    readPresentationRows(rowIndex).map((presentationRow) => ({
      form: readForm(presentationRow),
      strength: readStrength(presentationRow),
      route: readRoute(presentationRow),
      volume: readVolume(presentationRow),
      products: readPositions(presentationRow).flatMap((position) => products[position] ?? []),
    }));
}

function createDrugRows(): DrugRows {
  const table = loadDrugTable();
  const ids = table.ids.split(' ');
  const readName = openTexts(table.names);
  const readClass = openTexts(table.classes);
  return {
    ids,
    index: openSearchIndex(table.index, ids.length),
    // Choosing between drug names that look alike is for the user.
    onAmbiguousTypo: 'suggest',
    readName,
    readRow: (rowIndex) => ({
      lookupId: 'drugs',
      id: ids[rowIndex] ?? '',
      title: readName(rowIndex),
      saltPrefixLength: readDigit(table.saltPrefixLengths, rowIndex),
      caption: readClass(rowIndex),
    }),
    readProducts: openProducts(),
    readPresentations: openPresentations(),
  };
}

let openedRows: DrugRows | undefined;

export function openDrugRows(): DrugRows {
  return (openedRows ??= createDrugRows());
}

export function listDrugInitials(): string[] {
  return Object.keys(loadDrugTable().initials);
}

export function listDrugsByInitial(initial: string): RowList {
  const { startIndex = 0, count = 0 } = loadDrugTable().initials[initial] ?? {};
  return { rowCount: count, readRow: (position) => openDrugRows().readRow(startIndex + position) };
}

export function findDrug(id: string): Drug | undefined {
  const rows = openDrugRows();
  const rowIndex = rows.ids.indexOf(id);
  if (rowIndex < 0) return undefined;
  const { title, caption = '' } = rows.readRow(rowIndex);
  const products = rows.readProducts(rowIndex);
  return {
    id,
    name: title,
    ingredients: title.split(INGREDIENT_SEPARATOR),
    drugClass: caption,
    products,
    presentations: rows.readPresentations(rowIndex, products),
  };
}
