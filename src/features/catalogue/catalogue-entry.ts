import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';

import type { Tool } from '@/domain/tool/definition';
import type { ToolSummary } from '@/domain/tool/summary';
import type { ToolViews } from '@/features/tool/tool-views';

/** A calculator, which the tool screen draws. */
export interface ToolEntry extends Tool {
  icon: LucideIcon;
  /** A function, so that the components load on first use. */
  getViews?(): ToolViews;
}

/** A timer or a lookup, which has its own route. */
export interface ScreenEntry extends ToolSummary {
  icon: LucideIcon;
  href: string;
}

export type CatalogueEntry = ToolEntry | ScreenEntry;

export function isToolEntry(entry: CatalogueEntry): entry is ToolEntry {
  return 'getDefinition' in entry;
}

export function openEntry(entry: CatalogueEntry): void {
  router.navigate(isToolEntry(entry) ? `/tool/${entry.id}` : entry.href);
}
