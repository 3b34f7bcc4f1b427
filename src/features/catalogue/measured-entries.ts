import Bird from 'lucide-react-native/icons/bird';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Microscope from 'lucide-react-native/icons/microscope';
import TestTubes from 'lucide-react-native/icons/test-tubes';

import { meldTool } from '@/domain/tools/meld';
import { phoenixTool } from '@/domain/tools/phoenix';
import { rodwellTool } from '@/domain/tools/rodwell';
import { snapTool } from '@/domain/tools/snap-iv';
import { snapViews } from '@/features/snap-iv/snap-views';

import type { CatalogueEntry } from './catalogue-entry';

export const MEASURED_ENTRIES: readonly CatalogueEntry[] = [
  { ...meldTool, icon: TestTubes },
  { ...rodwellTool, icon: Microscope },
  { ...phoenixTool, icon: Bird },
  { ...snapTool, icon: ListChecks, getViews: () => snapViews },
];
