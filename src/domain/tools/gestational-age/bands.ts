import type { RangeBand } from '@/domain/tool/bands';

import { DAYS_PER_WEEK } from './calculation';

/** ACOG Committee Opinion 579, in days. Preterm is neutral: it is every pregnancy's usual state. */
export const TERM_BANDS: readonly RangeBand[] = [
  { min: 0, label: 'Pré-termo', severity: 'neutral', rangeText: '< 37s0d' },
  {
    min: 37 * DAYS_PER_WEEK,
    label: 'Termo precoce',
    severity: 'normal',
    rangeText: '37s0d a 38s6d',
  },
  {
    min: 39 * DAYS_PER_WEEK,
    label: 'Termo completo',
    severity: 'normal',
    rangeText: '39s0d a 40s6d',
  },
  {
    min: 41 * DAYS_PER_WEEK,
    label: 'Termo tardio',
    severity: 'warning',
    rangeText: '41s0d a 41s6d',
  },
  { min: 42 * DAYS_PER_WEEK, label: 'Pós-termo', severity: 'critical', rangeText: '≥ 42s0d' },
];
