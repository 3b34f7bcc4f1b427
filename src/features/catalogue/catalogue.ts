import Baby from 'lucide-react-native/icons/baby';
import Bandage from 'lucide-react-native/icons/bandage';
import Bean from 'lucide-react-native/icons/bean';
import Bird from 'lucide-react-native/icons/bird';
import Bone from 'lucide-react-native/icons/bone';
import Brain from 'lucide-react-native/icons/brain';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import Compass from 'lucide-react-native/icons/compass';
import Diff from 'lucide-react-native/icons/diff';
import Eye from 'lucide-react-native/icons/eye';
import Flame from 'lucide-react-native/icons/flame';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Footprints from 'lucide-react-native/icons/footprints';
import Funnel from 'lucide-react-native/icons/funnel';
import Germ from 'lucide-react-native/icons/germ';
import GitFork from 'lucide-react-native/icons/git-fork';
import Heart from 'lucide-react-native/icons/heart';
import HeartCrack from 'lucide-react-native/icons/heart-crack';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Hourglass from 'lucide-react-native/icons/hourglass';
import LampCeiling from 'lucide-react-native/icons/lamp-ceiling';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Microscope from 'lucide-react-native/icons/microscope';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import PillBottle from 'lucide-react-native/icons/pill-bottle';
import Ruler from 'lucide-react-native/icons/ruler';
import Scale from 'lucide-react-native/icons/scale';
import ScanHeart from 'lucide-react-native/icons/scan-heart';
import Slice from 'lucide-react-native/icons/slice';
import SquareActivity from 'lucide-react-native/icons/square-activity';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import TestTubeDiagonal from 'lucide-react-native/icons/test-tube-diagonal';
import TestTubes from 'lucide-react-native/icons/test-tubes';
import Timer from 'lucide-react-native/icons/timer';
import Weight from 'lucide-react-native/icons/weight';
import Wind from 'lucide-react-native/icons/wind';

import { cprSummary } from '@/domain/cpr/summary';
import { alvaradoTool } from '@/domain/tools/alvarado';
import { anionGapTool } from '@/domain/tools/anion-gap';
import { apgarTool } from '@/domain/tools/apgar';
import { bmiTool } from '@/domain/tools/bmi';
import { bsaTool } from '@/domain/tools/bsa';
import { burnsTool } from '@/domain/tools/burns';
import { cardiacAxisTool } from '@/domain/tools/cardiac-axis';
import { cha2ds2VascTool } from '@/domain/tools/cha2ds2-vasc';
import { ckdEpiTool } from '@/domain/tools/ckd-epi';
import { cockcroftGaultTool } from '@/domain/tools/cockcroft-gault';
import { correctedCalciumTool } from '@/domain/tools/corrected-calcium';
import { correctedSodiumTool } from '@/domain/tools/corrected-sodium';
import { curb65Tool } from '@/domain/tools/curb-65';
import { fentonTool } from '@/domain/tools/fenton';
import { gestationalAgeTool } from '@/domain/tools/gestational-age';
import { glasgowTool } from '@/domain/tools/glasgow';
import { growthTool } from '@/domain/tools/growth';
import { hasBledTool } from '@/domain/tools/has-bled';
import { heartTool } from '@/domain/tools/heart';
import { ldlTool } from '@/domain/tools/ldl';
import { lengthTapeTool } from '@/domain/tools/length-tape';
import { mdrdTool } from '@/domain/tools/mdrd';
import { meldTool } from '@/domain/tools/meld';
import { nihssTool } from '@/domain/tools/nihss';
import { phoenixTool } from '@/domain/tools/phoenix';
import { phototherapyTool } from '@/domain/tools/phototherapy';
import { qsofaTool } from '@/domain/tools/qsofa';
import { qtcTool } from '@/domain/tools/qtc';
import { ransonTool } from '@/domain/tools/ranson';
import { rodwellTool } from '@/domain/tools/rodwell';
import { snapTool } from '@/domain/tools/snap-iv';
import { timiTool } from '@/domain/tools/timi';
import { wellsDvtTool } from '@/domain/tools/wells-dvt';
import { wellsPeTool } from '@/domain/tools/wells-pe';
import { woodDownesTool } from '@/domain/tools/wood-downes';
import { vitalsSummary } from '@/domain/vitals/summary';
import { burnsViews } from '@/features/burns/burns-views';
import { AxisOutput } from '@/features/cardiac-axis/axis-output';
import { fentonViews } from '@/features/charts/fenton-views';
import { growthViews } from '@/features/charts/growth-views';
import { phototherapyViews } from '@/features/charts/phototherapy-views';
import { GestationOutput } from '@/features/gestational-age/gestation-output';
import { lengthTapeViews } from '@/features/length-tape/length-tape-views';
import { snapViews } from '@/features/snap-iv/snap-views';

import type { CatalogueEntry } from './catalogue-entry';
import { LOOKUP_ENTRIES } from './lookup-entries';

export const CATALOGUE: readonly CatalogueEntry[] = [
  { ...ckdEpiTool, icon: Bean },
  { ...mdrdTool, icon: Funnel },
  { ...cockcroftGaultTool, icon: PillBottle },
  { ...gestationalAgeTool, icon: CalendarHeart, getViews: () => ({ Output: GestationOutput }) },
  { ...qtcTool, icon: SquareActivity },
  { ...cardiacAxisTool, icon: Compass, getViews: () => ({ Output: AxisOutput }) },
  { ...ldlTool, icon: FlaskConical },
  { ...anionGapTool, icon: Diff },
  { ...correctedCalciumTool, icon: Bone },
  { ...correctedSodiumTool, icon: TestTubeDiagonal },
  { ...bmiTool, icon: Scale },
  { ...bsaTool, icon: PersonStanding },
  { ...growthTool, icon: ChartSpline, getViews: () => growthViews },
  { ...fentonTool, icon: Weight, getViews: () => fentonViews },
  { ...phototherapyTool, icon: LampCeiling, getViews: () => phototherapyViews },
  { ...burnsTool, icon: Flame, getViews: () => burnsViews },
  { ...lengthTapeTool, icon: Ruler, getViews: () => lengthTapeViews },
  { ...glasgowTool, icon: Eye },
  { ...nihssTool, icon: Brain },
  { ...qsofaTool, icon: Germ },
  { ...heartTool, icon: Heart },
  { ...timiTool, icon: HeartCrack },
  { ...cha2ds2VascTool, icon: ScanHeart },
  { ...hasBledTool, icon: Bandage },
  { ...curb65Tool, icon: Stethoscope },
  { ...wellsDvtTool, icon: Footprints },
  { ...wellsPeTool, icon: GitFork },
  { ...alvaradoTool, icon: Slice },
  { ...ransonTool, icon: Hourglass },
  { ...apgarTool, icon: Baby },
  { ...woodDownesTool, icon: Wind },
  { ...meldTool, icon: TestTubes },
  { ...rodwellTool, icon: Microscope },
  { ...phoenixTool, icon: Bird },
  { ...snapTool, icon: ListChecks, getViews: () => snapViews },
  { ...cprSummary, icon: HeartPulse, href: '/cpr' },
  { ...vitalsSummary, icon: Timer, href: '/vitals' },
  ...LOOKUP_ENTRIES,
];

export function findEntry(id: string | undefined): CatalogueEntry | undefined {
  return CATALOGUE.find((entry) => entry.id === id);
}
