import { formatTrimmed } from '@/domain/numbers/format-number';
import type { Band, RangeBand } from '@/domain/tool/bands';

interface ReferenceInterval {
  /** Both limits are normal values. */
  min: number;
  max: number;
  below: Pick<Band, 'label' | 'description'>;
  above: Pick<Band, 'label' | 'description'>;
}

/** Builds the bands under, within and over a laboratory's reference interval. */
export function buildReferenceBands({ min, max, below, above }: ReferenceInterval): RangeBand[] {
  const [minText, maxText] = [formatTrimmed(min), formatTrimmed(max)];
  return [
    { ...below, min: -Infinity, severity: 'warning', rangeText: `< ${minText}` },
    { label: 'Normal', min, severity: 'normal', rangeText: `${minText} a ${maxText}` },
    { ...above, min: max, excludesMin: true, severity: 'warning', rangeText: `> ${maxText}` },
  ];
}
