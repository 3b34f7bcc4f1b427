import Baby from 'lucide-react-native/icons/baby';
import Bandage from 'lucide-react-native/icons/bandage';
import Brain from 'lucide-react-native/icons/brain';
import Eye from 'lucide-react-native/icons/eye';
import Footprints from 'lucide-react-native/icons/footprints';
import Germ from 'lucide-react-native/icons/germ';
import GitFork from 'lucide-react-native/icons/git-fork';
import Heart from 'lucide-react-native/icons/heart';
import HeartCrack from 'lucide-react-native/icons/heart-crack';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ScanHeart from 'lucide-react-native/icons/scan-heart';
import Slice from 'lucide-react-native/icons/slice';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Wind from 'lucide-react-native/icons/wind';

import { alvaradoTool } from '@/domain/tools/alvarado';
import { apgarTool } from '@/domain/tools/apgar';
import { cha2ds2VascTool } from '@/domain/tools/cha2ds2-vasc';
import { curb65Tool } from '@/domain/tools/curb-65';
import { glasgowTool } from '@/domain/tools/glasgow';
import { hasBledTool } from '@/domain/tools/has-bled';
import { heartTool } from '@/domain/tools/heart';
import { nihssTool } from '@/domain/tools/nihss';
import { qsofaTool } from '@/domain/tools/qsofa';
import { ransonTool } from '@/domain/tools/ranson';
import { timiTool } from '@/domain/tools/timi';
import { wellsDvtTool } from '@/domain/tools/wells-dvt';
import { wellsPeTool } from '@/domain/tools/wells-pe';
import { woodDownesTool } from '@/domain/tools/wood-downes';

import type { CatalogueEntry } from './catalogue-entry';

export const SCORE_ENTRIES: readonly CatalogueEntry[] = [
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
];
