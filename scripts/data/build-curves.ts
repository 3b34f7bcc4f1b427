import path from 'node:path';

import type {
  LmsTable,
  LmsTablesBySex,
  ThresholdCurve,
  ThresholdCurvesByRisk,
} from '@/data/curves/curve-tables';
import { removeFloatError } from '@/domain/numbers/rounding';

import { readCsv, writeTable } from './table-files';

type PositionColumn = 'age_days' | 'age_months' | 'length_cm' | 'height_cm' | 'completed_weeks';
type LmsColumn = PositionColumn | 'measure' | 'sex' | 'l' | 'm' | 's';
type ThresholdColumn =
  'has_neurotoxicity_risk_factor' | 'gestational_age_weeks' | 'age_hours' | 'threshold_mg_dl';

interface RowSpacing {
  column: PositionColumn;
  interval: number;
  /** Added to the value in column to give the position of the row. */
  offset?: number;
}

const WHO_SPACINGS: Record<string, RowSpacing> = {
  who_2006_weight_for_age: { column: 'age_days', interval: 1 },
  who_2006_length_height_for_age: { column: 'age_days', interval: 1 },
  who_2006_bmi_for_age: { column: 'age_days', interval: 1 },
  who_2006_head_circumference_for_age: { column: 'age_days', interval: 1 },
  who_2006_weight_for_length: { column: 'length_cm', interval: 0.1 },
  who_2006_weight_for_height: { column: 'height_cm', interval: 0.1 },
  who_2007_height_for_age: { column: 'age_months', interval: 1 },
  who_2007_bmi_for_age: { column: 'age_months', interval: 1 },
};

/** A Fenton row covers a whole completed week, so it lies at the middle of that week. */
const FENTON_SPACING: RowSpacing = { column: 'completed_weeks', interval: 1, offset: 0.5 };

/** The tables store no positions, so a missing source row would shift every later one. */
function assertEvenSpacing(positions: number[], start: number, interval: number): void {
  for (const [index, position] of positions.entries()) {
    const expectedPosition = removeFloatError(start + index * interval);
    if (position !== expectedPosition) {
      throw new Error(`positions[${index}] must be ${expectedPosition}, received ${position}`);
    }
  }
}

function buildLmsTables(
  rows: Record<LmsColumn, string>[],
  { column, interval, offset = 0 }: RowSpacing,
): LmsTablesBySex {
  function buildTable(sex: string): LmsTable {
    const readColumn = (name: LmsColumn): number[] =>
      rows.filter((row) => row.sex === sex).map((row) => Number(row[name]));
    const start = Math.min(...readColumn(column));
    assertEvenSpacing(readColumn(column), start, interval);
    return {
      start: start + offset,
      interval,
      l: readColumn('l'),
      m: readColumn('m'),
      s: readColumn('s'),
    };
  }
  return { male: buildTable('male'), female: buildTable('female') };
}

function buildThresholdCurves(rows: Record<ThresholdColumn, string>[]): ThresholdCurvesByRisk {
  function buildCurves(hasRiskFactor: boolean): ThresholdCurve[] {
    const riskRows = rows.filter(
      (row) => row.has_neurotoxicity_risk_factor === String(hasRiskFactor),
    );
    return [...new Set(riskRows.map((row) => row.gestational_age_weeks))].sort().map((week) => {
      const curveRows = riskRows.filter((row) => row.gestational_age_weeks === week);
      assertEvenSpacing(
        curveRows.map((row) => Number(row.age_hours)),
        1,
        1,
      );
      return {
        gestationalAgeWeeks: Number(week),
        hourlyMgDl: curveRows.map((row) => Number(row.threshold_mg_dl)),
      };
    });
  }
  return { withRiskFactor: buildCurves(true), withoutRiskFactor: buildCurves(false) };
}

export function buildTables(sourceDirectory: string): void {
  const getSourcePath = (name: string): string => path.join(sourceDirectory, `curves/${name}.csv`);

  for (const [name, spacing] of Object.entries(WHO_SPACINGS)) {
    writeTable(
      `curves/${name.replaceAll('_', '-')}.json`,
      buildLmsTables(readCsv(getSourcePath(name)), spacing),
    );
  }

  const fentonRows = readCsv<LmsColumn>(getSourcePath('fenton_2013_completed_weeks'));
  const buildFentonTables = (measure: string): LmsTablesBySex =>
    buildLmsTables(
      fentonRows.filter((row) => row.measure === measure),
      FENTON_SPACING,
    );
  writeTable('curves/fenton-2013.json', {
    weightG: buildFentonTables('weight_g'),
    lengthCm: buildFentonTables('length_cm'),
    headCircumferenceCm: buildFentonTables('head_circumference_cm'),
  });

  writeTable('curves/aap-2022.json', {
    phototherapy: buildThresholdCurves(readCsv(getSourcePath('aap_2022_phototherapy'))),
    exchange: buildThresholdCurves(readCsv(getSourcePath('aap_2022_exchange_transfusion'))),
  });
}
