import { findBand, type RangeBand } from './bands';
import type { ToolResult } from './result';
import type { ScoreTally } from './score';
import type { TableStep } from './steps';

interface RiskRow extends Pick<RangeBand, 'min' | 'excludesMin' | 'rangeText'> {
  /** The published rate as users read it, such as "4,8%". */
  rateText: string;
}

export type RiskBand = RangeBand & RiskRow;

/** How often an event followed each total of a score in one cohort. */
export interface RiskTable<Row extends RiskRow = RiskRow> {
  /** The event and its time horizon, such as "Óbito em 30 dias". */
  event: string;
  /** Replaces event in the result card when event exceeds about 37 characters. */
  shortEvent?: string;
  /** The population and the study. */
  cohort: string;
  /** Ascending by min. */
  rows: readonly Row[];
}

const RISK_STRINGS = {
  title: 'Observado com esta pontuação',
  points: 'Pontos',
  rate: 'Frequência',
};

/** Creates one row for each total from 0 up. */
export function createRowsByTotal(rateTexts: readonly string[]): RiskRow[] {
  return rateTexts.map((rateText, min) => ({ min, rangeText: String(min), rateText }));
}

/** Returns the rows of table as bands, each described by its rate. */
export function listRiskBands({ event, rows }: RiskTable<RiskBand>): RangeBand[] {
  return rows.map(({ rateText, ...band }) => ({ ...band, description: `${event}: ${rateText}.` }));
}

export function getRateText({ rows }: RiskTable, totalPoints: number): string {
  return findBand(rows, totalPoints).rateText;
}

function buildLookupStep({ event, cohort, rows }: RiskTable, totalPoints: number): TableStep {
  const selectedRow = findBand(rows, totalPoints);
  const selectedIndex = rows.indexOf(selectedRow);
  const shownRows = rows.filter((_, index) => Math.abs(index - selectedIndex) <= 2);
  return {
    kind: 'table',
    title: event,
    explanation: `${cohort}.`,
    cornerLabel: RISK_STRINGS.points,
    columnLabels: [RISK_STRINGS.rate],
    rows: shownRows.map(({ rangeText, rateText }) => ({ label: rangeText, cells: [rateText] })),
    selectedRowIndex: shownRows.indexOf(selectedRow),
  };
}

/** Reports the rate of each table at the total. The first table also gives the card's summary. */
export function describeRisk(
  { totalPoints, step }: ScoreTally,
  ...tables: [RiskTable, ...RiskTable[]]
): Required<Pick<ToolResult, 'summary' | 'details' | 'steps'>> {
  const [mainTable] = tables;
  const rows = tables.map((table) => ({
    label: table.event,
    caption: table.cohort,
    valueText: getRateText(table, totalPoints),
  }));
  return {
    summary: `${mainTable.shortEvent ?? mainTable.event}: ${getRateText(mainTable, totalPoints)}`,
    details: [{ title: RISK_STRINGS.title, rows }],
    steps: [step, ...tables.map((table) => buildLookupStep(table, totalPoints))],
  };
}
