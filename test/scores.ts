import { sumValues } from '@/domain/numbers/arithmetic';
import { NONE_ENTRY } from '@/domain/tool/checklist';
import { isInputVisible } from '@/domain/tool/form';
import { listScoreItems } from '@/domain/tool/score';

import { createForm, getResult } from './evaluate';

/** Builds the entry of a checklist from whether each of its option values is ticked. */
export function createChecklistEntry(isTickedByValue: Record<string, boolean>): string {
  return (
    Object.keys(isTickedByValue)
      .filter((value) => isTickedByValue[value])
      .join(',') || NONE_ENTRY
  );
}

/** Builds the entries of graded items from keys such as eyePoints. */
export function createLevelEntries(pointsByKey: Record<string, number>): Record<string, string> {
  return Object.fromEntries(
    Object.entries(pointsByKey).map(([key, points]) => [
      key.replace(/Points$/, ''),
      String(points),
    ]),
  );
}

/** Selects the age group of CHA2DS2-VASc and of TIMI for STEMI. */
export function selectAgeEntry(ageYears: number): string {
  if (ageYears >= 75) return 'from75';
  return ageYears >= 65 ? 'from65' : 'under65';
}

function listAnswers({ kind, options }) {
  if (kind === 'choice') return options.map(({ value, points }) => ({ entry: value, points }));
  return options
    .reduce((subsets, option) => subsets.flatMap((subset) => [subset, [...subset, option]]), [[]])
    .map((subset) => ({
      entry: subset.map(({ value }) => value).join(',') || NONE_ENTRY,
      points: sumValues(subset.map(({ points }) => points)),
    }));
}

/** Returns the result of some answers that include fixedEntries and add up to totalPoints. */
export function getResultAtTotal(definition, totalPoints: number, fixedEntries = {}) {
  const { entries } = createForm(definition, fixedEntries);
  let entriesByTotal = new Map([[0, entries]]);
  for (const [key, item] of listScoreItems(definition.inputs)) {
    if (!isInputVisible(definition.inputs, entries, key)) continue;
    const answers = listAnswers(item).filter(({ entry }) => entry === (entries[key] ?? entry));
    entriesByTotal = new Map(
      [...entriesByTotal].flatMap(([subtotal, partialEntries]) =>
        answers.map(({ entry, points }) => [
          subtotal + points,
          { ...partialEntries, [key]: entry },
        ]),
      ),
    );
  }
  if (!entriesByTotal.has(totalPoints))
    throw new RangeError(`totalPoints must be attainable, received ${totalPoints}`);
  return getResult(definition, entriesByTotal.get(totalPoints));
}

export function getBandAtTotal(definition, totalPoints: number, fixedEntries = {}): string {
  return getResultAtTotal(definition, totalPoints, fixedEntries).classification.band.label;
}

export function listRatesAtTotal(definition, totalPoints: number, fixedEntries = {}): string[] {
  const [{ rows }] = getResultAtTotal(definition, totalPoints, fixedEntries).details;
  return rows.map(({ valueText }) => valueText);
}
