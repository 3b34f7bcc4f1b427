import { createContext } from 'react';

import type { BandScale, Severity } from '@/domain/tool/bands';
import type { CardColors } from '@/domain/tool/result';

export interface Progress {
  answeredCount: number;
  requiredCount: number;
}

export interface CardContent {
  title: string;
  /** Follows the title, in its own case. */
  subtitle?: string;
  /** Absent while there is no result. */
  valueText?: string;
  unit?: string;
  secondaryValue?: { valueText: string; unit: string };
  /** Without a severity, the chip states progress rather than a clinical meaning. */
  chip?: { label: string; severity?: Severity };
  summary?: string;
  scale?: BandScale;
  progress?: Progress;
  colors?: CardColors;
  isCompact?: boolean;
}

/** The card's parts read this context, so that a new result does not render the views around them. */
export const CardContentContext = createContext<CardContent>({ title: '' });
