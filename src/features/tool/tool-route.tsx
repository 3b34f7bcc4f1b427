import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { findEntry } from '@/features/catalogue/catalogue';
import { isToolEntry } from '@/features/catalogue/catalogue-entry';
import { ReopenedTool } from '@/features/saved/reopened-tool';
import { NotFoundScreen } from '@/features/shell/not-found-screen';

import { ToolScreen } from './tool-screen';

/** Serves /tool/<id>, and /tool/<id>?saved=<calculation id>. */
export function ToolRoute(): ReactNode {
  const { id, saved } = useLocalSearchParams<{ id: string; saved?: string }>();
  const entry = findEntry(id);
  if (!entry) return <NotFoundScreen />;
  if (!isToolEntry(entry)) return <Redirect href={entry.href} />;
  return saved ? (
    <ReopenedTool key={saved} tool={entry} calculationId={saved} />
  ) : (
    <ToolScreen key={id} tool={entry} />
  );
}
