import Bean from 'lucide-react-native/icons/bean';
import Bone from 'lucide-react-native/icons/bone';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Compass from 'lucide-react-native/icons/compass';
import Diff from 'lucide-react-native/icons/diff';
import Funnel from 'lucide-react-native/icons/funnel';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import PillBottle from 'lucide-react-native/icons/pill-bottle';
import Scale from 'lucide-react-native/icons/scale';
import SquareActivity from 'lucide-react-native/icons/square-activity';
import TestTubeDiagonal from 'lucide-react-native/icons/test-tube-diagonal';

import { anionGapTool } from '@/domain/tools/anion-gap';
import { bmiTool } from '@/domain/tools/bmi';
import { bsaTool } from '@/domain/tools/bsa';
import { cardiacAxisTool } from '@/domain/tools/cardiac-axis';
import { ckdEpiTool } from '@/domain/tools/ckd-epi';
import { cockcroftGaultTool } from '@/domain/tools/cockcroft-gault';
import { correctedCalciumTool } from '@/domain/tools/corrected-calcium';
import { correctedSodiumTool } from '@/domain/tools/corrected-sodium';
import { gestationalAgeTool } from '@/domain/tools/gestational-age';
import { mdrdTool } from '@/domain/tools/mdrd';
import { qtcTool } from '@/domain/tools/qtc';
import { AxisOutput } from '@/features/cardiac-axis/axis-output';
import { GestationOutput } from '@/features/gestational-age/gestation-output';

import type { CatalogueEntry } from './catalogue-entry';

export const FORMULA_ENTRIES: readonly CatalogueEntry[] = [
  { ...ckdEpiTool, icon: Bean },
  { ...mdrdTool, icon: Funnel },
  { ...cockcroftGaultTool, icon: PillBottle },
  { ...gestationalAgeTool, icon: CalendarHeart, getViews: () => ({ Output: GestationOutput }) },
  { ...qtcTool, icon: SquareActivity },
  { ...cardiacAxisTool, icon: Compass, getViews: () => ({ Output: AxisOutput }) },
  { ...anionGapTool, icon: Diff },
  { ...correctedCalciumTool, icon: Bone },
  { ...correctedSodiumTool, icon: TestTubeDiagonal },
  { ...bmiTool, icon: Scale },
  { ...bsaTool, icon: PersonStanding },
];
