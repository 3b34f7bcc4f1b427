import { readFileSync } from 'node:fs';
import path from 'node:path';

import { pointsOnPath } from 'points-on-path';

import { AGE_COLUMNS, type BodyDrawing } from '@/data/burns/body-tables';
import { roundTo } from '@/domain/numbers/rounding';

import { readCsv, writeTable } from './table-files';

const DRAWING_DIRECTORY = path.join(__dirname, '../../assets/body');
const CURVE_TOLERANCE = 0.2;
const SIMPLIFICATION_DISTANCE = 0.6;

function readDrawing(fileName: string): BodyDrawing {
  const svg = readFileSync(path.join(DRAWING_DIRECTORY, fileName), 'utf8');
  const paths = [...svg.matchAll(/<path id="(\w+)"[^>]* d="([^"]+)"/g)].map(
    ([, partId = '', pathData = '']) => ({ partId, pathData }),
  );
  return {
    detailsPathData: paths.find(({ partId }) => partId === 'details')?.pathData ?? '',
    shapes: paths
      .filter(({ partId }) => partId !== 'details')
      .map((shape) => ({
        ...shape,
        outline: pointsOnPath(shape.pathData, CURVE_TOLERANCE, SIMPLIFICATION_DISTANCE)
          .flat()
          .map(([x, y]) => ({ x: roundTo(x, 1), y: roundTo(y, 1) })),
      })),
  };
}

export function buildTables(sourceDirectory: string): void {
  const rows = readCsv<string>(path.join(sourceDirectory, 'burns/lund-browder-front-back.csv'));
  writeTable(
    'burns/lund-browder.json',
    rows.map((row) => ({
      id: `${row.view}.${row.region_id}`,
      view: row.view,
      partId: row.region_id,
      label: row.label_pt,
      percentByAge: Object.fromEntries(
        AGE_COLUMNS.map((column) => [
          column,
          Number(row[column === 'adult' ? 'adult_percent' : `age_${column}_percent`]),
        ]),
      ),
    })),
  );
  writeTable(
    'burns/body-drawings.json',
    Object.fromEntries(
      ['infant', 'child', 'adult'].map((figure) => [
        figure,
        { front: readDrawing(`${figure}-front.svg`), back: readDrawing(`${figure}-back.svg`) },
      ]),
    ),
  );
}
