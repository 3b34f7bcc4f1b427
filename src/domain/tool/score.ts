import { sumValues } from '@/domain/numbers/arithmetic';
import { formatSignedTrimmed, formatTrimmed } from '@/domain/numbers/format-number';

import { type Classification, classifyValue, findBand, type RangeBand } from './bands';
import type { ChecklistInput, ChoiceInput, Inputs, Option } from './inputs';
import type { Addend, SumStep } from './steps';
import { TOOL_STRINGS } from './strings';

type ScoreItem = ChoiceInput | ChecklistInput;

interface PointRange {
  minPoints: number;
  maxPoints: number;
}

export interface ScoreTally extends PointRange {
  totalPoints: number;
  step: SumStep;
}

/** Above this many totals, the scale draws one segment for each band instead of each total. */
const MAX_POINT_SEGMENTS = 15;

/** Spread into an item that takes one of several levels. */
export const GRADED_ITEM = { kind: 'choice', layout: 'collapsible' } as const;

/** Creates a level of a graded item. Its stored value is its points, which no rewording changes. */
export function createLevel(
  points: number,
  label: string,
  texts?: Pick<Option, 'shortLabel' | 'hint'>,
): Option {
  return { value: String(points), points, label, ...texts };
}

/** Lists the inputs that carry points, by key. */
export function listScoreItems(inputs: Inputs): [string, ScoreItem][] {
  return Object.entries(inputs).flatMap(([key, input]): [string, ScoreItem][] =>
    'options' in input && input.options.some(({ points }) => points !== undefined)
      ? [[key, input]]
      : [],
  );
}

function getItemRange(item: ScoreItem): PointRange {
  const points = item.options.flatMap((option) => option.points ?? []);
  if (item.kind === 'choice')
    return { minPoints: Math.min(...points), maxPoints: Math.max(...points) };
  return {
    minPoints: sumValues(points.filter((value) => value < 0)),
    maxPoints: sumValues(points.filter((value) => value > 0)),
  };
}

export function getPointRange(items: readonly ScoreItem[]): PointRange {
  const ranges = items.map(getItemRange);
  return {
    minPoints: sumValues(ranges.map(({ minPoints }) => minPoints)),
    maxPoints: sumValues(ranges.map(({ maxPoints }) => maxPoints)),
  };
}

function listAddends(item: ScoreItem, answer: unknown): Addend[] {
  const selectedOptions = item.options.filter(({ value }) => [answer].flat().includes(value));
  if (item.kind === 'choice') {
    return selectedOptions.map(({ label, points = 0 }) => ({
      label: item.label,
      detail: label,
      value: points,
    }));
  }
  if (selectedOptions.length === 0)
    return [{ label: item.label, detail: TOOL_STRINGS.noneOfThese, value: 0 }];
  return selectedOptions.map(({ label, points = 0 }) => ({ label, value: points }));
}

function describeScheme(item: ScoreItem): NonNullable<SumStep['scheme']> {
  if (item.kind === 'checklist') {
    return item.options.map(({ label, points = 0 }) => ({
      label,
      rangeText: formatSignedTrimmed(points),
    }));
  }
  const { minPoints, maxPoints } = getItemRange(item);
  return [
    {
      label: item.label,
      rangeText: TOOL_STRINGS.describeRange(formatTrimmed(minPoints), formatTrimmed(maxPoints)),
    },
  ];
}

/** Sums the points of the items that values answers. */
export function tallyScore(inputs: Inputs, values: Readonly<Record<string, unknown>>): ScoreTally {
  const answeredItems = listScoreItems(inputs).filter(([key]) => values[key] !== undefined);
  const items = answeredItems.map(([, item]) => item);
  const addends = answeredItems.flatMap(([key, item]) => listAddends(item, values[key]));
  const totalPoints = sumValues(addends.map(({ value }) => value));
  return {
    totalPoints,
    ...getPointRange(items),
    step: {
      kind: 'sum',
      title: TOOL_STRINGS.pointSum,
      scheme: items.flatMap(describeScheme),
      addends,
      result: { value: totalPoints, decimals: 1 },
    },
  };
}

/** Classifies totalPoints on a scale with one segment for each whole total, where they fit. */
export function classifyPoints(
  bands: readonly RangeBand[],
  totalPoints: number,
  { minPoints, maxPoints }: PointRange,
): Classification {
  const classification = classifyValue(bands, totalPoints);
  const segmentCount = maxPoints - minPoints + 1;
  if (!Number.isInteger(segmentCount) || segmentCount > MAX_POINT_SEGMENTS) return classification;
  return {
    ...classification,
    scale: {
      segments: Array.from(
        { length: segmentCount },
        (_, index) => findBand(bands, minPoints + index).severity,
      ),
      markerPosition: (totalPoints - minPoints + 0.5) / segmentCount,
    },
  };
}
