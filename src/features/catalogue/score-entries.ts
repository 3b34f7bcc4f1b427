import Eye from 'lucide-react-native/icons/eye';
import ScanHeart from 'lucide-react-native/icons/scan-heart';

import { cha2ds2VascTool } from '@/domain/tools/cha2ds2-vasc';
import { glasgowTool } from '@/domain/tools/glasgow';

import type { CatalogueEntry } from './catalogue-entry';

export const SCORE_ENTRIES: readonly CatalogueEntry[] = [
  { ...glasgowTool, icon: Eye },
  { ...cha2ds2VascTool, icon: ScanHeart },
];
