import Flame from 'lucide-react-native/icons/flame';
import FlaskConical from 'lucide-react-native/icons/flask-conical';

import { burnsTool } from '@/domain/tools/burns';
import { ldlTool } from '@/domain/tools/ldl';
import { burnsViews } from '@/features/burns/burns-views';

import type { CatalogueEntry } from './catalogue-entry';

export const CATALOGUE: readonly CatalogueEntry[] = [
  { ...burnsTool, icon: Flame, getViews: () => burnsViews },
  { ...ldlTool, icon: FlaskConical },
];

export function findEntry(id: string | undefined): CatalogueEntry | undefined {
  return CATALOGUE.find((entry) => entry.id === id);
}
