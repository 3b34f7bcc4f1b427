import { sumValues } from '@/domain/numbers/arithmetic';

export const RATERS = ['parent', 'teacher'] as const;
/** The subscales that divide the 26 items between them. */
export const SUBSCALES = ['inattention', 'hyperactivity', 'opposition'] as const;
/** The subscales and the combination of the first two, in display order. */
export const SCALES = ['inattention', 'hyperactivity', 'combined', 'opposition'] as const;

export type Rater = (typeof RATERS)[number];
export type Subscale = (typeof SUBSCALES)[number];
export type Scale = (typeof SCALES)[number];

export const MAX_ITEM_POINTS = 3;
const SYMPTOM_MIN_POINTS = 2;

export const MIN_SYMPTOM_COUNTS = { inattention: 6, hyperactivity: 6, opposition: 4 };

export const ITEM_RANGES = {
  inattention: { firstNumber: 1, itemCount: 9 },
  hyperactivity: { firstNumber: 10, itemCount: 9 },
  combined: { firstNumber: 1, itemCount: 18 },
  opposition: { firstNumber: 19, itemCount: 8 },
};

/**
 * Swanson's top-5% limits, as sums. The published means are rounded (16/9 up to 1.78, 13/9 down to
 * 1.44), so comparing means would treat the subscales inconsistently.
 */
const LIMIT_SUM_POINTS = {
  parent: { inattention: 16, hyperactivity: 13, combined: 30, opposition: 15 },
  teacher: { inattention: 23, hyperactivity: 16, combined: 36, opposition: 11 },
};

interface ScaleScore {
  /** The numbers of the items rated 2 or 3. */
  symptomNumbers: number[];
  meetsCountRule: boolean;
  sumPoints: number;
  meanPoints: number;
  limitMeanPoints: number;
  reachesLimit: boolean;
}

export type SnapScore = Record<Scale, ScaleScore>;

interface ItemRating {
  itemNumber: number;
  points: number;
}

export function listItemNumbers(scale: Scale): number[] {
  const { firstNumber, itemCount } = ITEM_RANGES[scale];
  return Array.from({ length: itemCount }, (_, index) => firstNumber + index);
}

/** itemPoints holds the 26 ratings in item order. */
export function listRatings(scale: Scale, itemPoints: readonly number[]): ItemRating[] {
  const { firstNumber, itemCount } = ITEM_RANGES[scale];
  return itemPoints
    .slice(firstNumber - 1, firstNumber - 1 + itemCount)
    .map((points, index) => ({ itemNumber: firstNumber + index, points }));
}

export function getLimitMean(scale: Scale, rater: Rater): number {
  return LIMIT_SUM_POINTS[rater][scale] / ITEM_RANGES[scale].itemCount;
}

export function calculateSnap(rater: Rater, itemPoints: readonly number[]): SnapScore {
  function tallyScale(scale: Scale): Omit<ScaleScore, 'meetsCountRule'> {
    const ratings = listRatings(scale, itemPoints);
    const sumPoints = sumValues(ratings.map(({ points }) => points));
    return {
      symptomNumbers: ratings
        .filter(({ points }) => points >= SYMPTOM_MIN_POINTS)
        .map(({ itemNumber }) => itemNumber),
      sumPoints,
      meanPoints: sumPoints / ratings.length,
      limitMeanPoints: getLimitMean(scale, rater),
      reachesLimit: sumPoints >= LIMIT_SUM_POINTS[rater][scale],
    };
  }

  function scoreSubscale(subscale: Subscale): ScaleScore {
    const tally = tallyScale(subscale);
    return {
      ...tally,
      meetsCountRule: tally.symptomNumbers.length >= MIN_SYMPTOM_COUNTS[subscale],
    };
  }

  const inattention = scoreSubscale('inattention');
  const hyperactivity = scoreSubscale('hyperactivity');
  return {
    inattention,
    hyperactivity,
    combined: {
      ...tallyScale('combined'),
      meetsCountRule: inattention.meetsCountRule && hyperactivity.meetsCountRule,
    },
    opposition: scoreSubscale('opposition'),
  };
}
