import Flame from 'lucide-react-native/icons/flame';
import FlaskConical from 'lucide-react-native/icons/flask-conical';

import { burnsTool } from '@/domain/tools/burns';
import { ldlTool } from '@/domain/tools/ldl';
import { burnsViews } from '@/features/burns/burns-views';

import type { CatalogueEntry } from './catalogue-entry';
import { CHART_ENTRIES } from './chart-entries';
import { CPR_ENTRIES } from './cpr-entries';
import { FORMULA_ENTRIES } from './formula-entries';
import { LOOKUP_ENTRIES } from './lookup-entries';
import { MEASURED_ENTRIES } from './measured-entries';
import { SCORE_ENTRIES } from './score-entries';
import { TAPE_ENTRIES } from './tape-entries';

export const CATALOGUE: readonly CatalogueEntry[] = [
  { ...burnsTool, icon: Flame, getViews: () => burnsViews },
  { ...ldlTool, icon: FlaskConical },
  ...FORMULA_ENTRIES,
  ...CHART_ENTRIES,
  ...TAPE_ENTRIES,
  ...SCORE_ENTRIES,
  ...MEASURED_ENTRIES,
  ...CPR_ENTRIES,
  ...LOOKUP_ENTRIES,
];

export function findEntry(id: string | undefined): CatalogueEntry | undefined {
  return CATALOGUE.find((entry) => entry.id === id);
}
