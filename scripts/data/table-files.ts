import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { type Options, parse } from 'csv-parse/sync';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../src/data');

/** Reads a CSV file whose header has the given Column names. */
export function readCsv<Column extends string>(
  filePath: string,
  options: Pick<Options, 'delimiter' | 'quote' | 'relax_column_count'> = {},
): Record<Column, string>[] {
  return parse<Record<Column, string>>(readFileSync(filePath, 'utf8'), {
    ...options,
    bom: true,
    columns: true,
    skip_empty_lines: true,
  });
}

/** Writes table as compact JSON at relativePath under src/data. */
export function writeTable(relativePath: string, table: unknown): void {
  const outputPath = path.join(OUTPUT_DIRECTORY, relativePath);
  const json = `${JSON.stringify(table)}\n`;
  mkdirSync(path.dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, json);
  console.log(`${relativePath}: ${Buffer.byteLength(json)} bytes`);
}
