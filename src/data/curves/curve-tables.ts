/** L, M and S at evenly spaced ages or lengths: row i lies at start + i × interval. */
export interface LmsTable {
  start: number;
  interval: number;
  l: number[];
  m: number[];
  s: number[];
}

export type LmsTablesBySex = Record<'male' | 'female', LmsTable>;

export interface ThresholdCurve {
  /** The last curve of a list also serves every later week. */
  gestationalAgeWeeks: number;
  /** Index 0 is hour 1. */
  hourlyMgDl: number[];
}

export type ThresholdCurvesByRisk = Record<
  'withRiskFactor' | 'withoutRiskFactor',
  ThresholdCurve[]
>;

/** One file for each table, so that an indicator loads only its own. */
export const WHO_TABLE_LOADERS = {
  weightByDay: (): LmsTablesBySex => require('./who-2006-weight-for-age.json'),
  lengthHeightByDay: (): LmsTablesBySex => require('./who-2006-length-height-for-age.json'),
  bmiByDay: (): LmsTablesBySex => require('./who-2006-bmi-for-age.json'),
  headCircumferenceByDay: (): LmsTablesBySex =>
    require('./who-2006-head-circumference-for-age.json'),
  weightByLength: (): LmsTablesBySex => require('./who-2006-weight-for-length.json'),
  weightByHeight: (): LmsTablesBySex => require('./who-2006-weight-for-height.json'),
  heightByMonth: (): LmsTablesBySex => require('./who-2007-height-for-age.json'),
  bmiByMonth: (): LmsTablesBySex => require('./who-2007-bmi-for-age.json'),
};

export type FentonMeasure = 'weightG' | 'lengthCm' | 'headCircumferenceCm';

export function loadFentonTables(): Record<FentonMeasure, LmsTablesBySex> {
  return require('./fenton-2013.json');
}

export function loadBilirubinTables(): Record<'phototherapy' | 'exchange', ThresholdCurvesByRisk> {
  return require('./aap-2022.json');
}
