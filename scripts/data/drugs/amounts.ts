import type { Presentation } from '@/domain/lookups/drug-rows';
import { groupBy } from '@/domain/lookups/group-by';

import { isInjectable } from './dose-forms';
import { findMostFrequent } from '../lookups/frequency';

const MILLIGRAMS_PER_UNIT: Record<string, number> = { mcg: 0.001, g: 1000 };
/** A mass, alone or in some millilitres or grams of product. */
const MASS = /([\d.,]+) (mcg|mg|g)\b(?:\/(?:([\d.,]+) )?(mL|g)\b)?/g;
/** Denominators that state a concentration and not the content of a container. */
const CONCENTRATION_SIZES = ['1', '100', '1000'];
/** Hides the rounding error of a conversion. */
const SIGNIFICANT_DIGITS = 10;

function parseAmount(number: string, unit = ''): number {
  return Number(number.replaceAll('.', '').replace(',', '.')) * (MILLIGRAMS_PER_UNIT[unit] ?? 1);
}

/** Orders "500 mg" before "1 g", and "20 mg + 5 mg" before "20 mg + 10 mg". */
export function compareAmounts(first: string, second: string): number {
  const [firstAmounts = [], secondAmounts = []] = [first, second].map((text) =>
    [...text.matchAll(/([\d.,]+) ?(\w*)/g)].map(([, number = '', unit]) =>
      parseAmount(number, unit),
    ),
  );
  const differences = firstAmounts.map((amount, index) => amount - (secondAmounts[index] ?? 0));
  return differences.find(Boolean) ?? firstAmounts.length - secondAmounts.length;
}

/** The key is the same for "U" and "UI", "1 g" and "1.000 mg", or "250 mg/5 mL" and "50 mg/mL". */
function toStrengthKey({ form, strength }: Presentation): string {
  return strength
    .replaceAll(' UI', ' U')
    .replaceAll('/L', '/1000 mL')
    .replaceAll('%', form.startsWith('Solução') ? ' g/100 mL' : '%')
    .replace(MASS, (text, mass: string, unit: string, size = '1', sizeUnit = '') => {
      // Syringes of 20 mg/0,2 mL and of 40 mg/0,4 mL are different doses.
      if (isInjectable(form) && !CONCENTRATION_SIZES.includes(size)) return text;
      const milligrams = parseAmount(mass, unit) / parseAmount(size);
      return `${milligrams.toPrecision(SIGNIFICANT_DIGITS)} mg/${sizeUnit}`;
    });
}

/**
 * Rewrites the equal strengths among items, all of one form, in their most frequent notation.
 * One per mL takes precedence, so that the strengths of a liquid can be compared.
 */
export function unifyStrengths<Item extends { presentation: Presentation }>(
  items: readonly Item[],
): Item[] {
  const groups = groupBy(items, ({ presentation }) => toStrengthKey(presentation));
  return [...groups.values()].flatMap((group) => {
    const notations = group.map(({ presentation }) => presentation.strength);
    const perMillilitre = notations.filter((notation) => /mc?g\/mL$/.test(notation));
    const strength = findMostFrequent(perMillilitre.length > 0 ? perMillilitre : notations);
    return group.map((item) => ({ ...item, presentation: { ...item.presentation, strength } }));
  });
}
