import Ruler from 'lucide-react-native/icons/ruler';
import Timer from 'lucide-react-native/icons/timer';

import { lengthTapeTool } from '@/domain/tools/length-tape';
import { vitalsSummary } from '@/domain/vitals/summary';
import { lengthTapeViews } from '@/features/length-tape/length-tape-views';

import type { CatalogueEntry } from './catalogue-entry';

export const TAPE_ENTRIES: readonly CatalogueEntry[] = [
  { ...lengthTapeTool, icon: Ruler, getViews: () => lengthTapeViews },
  { ...vitalsSummary, icon: Timer, href: '/vitals' },
];
