import { createContext, type ReactNode, useMemo, useState } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

import { AGE_COLUMNS, type AgeColumn } from '@/data/burns/body-tables';
import {
  type BurnDepth,
  type BurnMarks,
  eraseRegion,
  markRegion,
  parseMarks,
  serializeMarks,
  setRegionFraction,
} from '@/domain/tools/burns/marks';
import { useHaptics } from '@/features/shell/use-haptics';
import { useSessionState, useToolSession } from '@/features/tool/session-context';
import type { ToolSession } from '@/features/tool/tool-session';
import { useRequiredContext } from '@/services/use-required-context';

export type Brush = BurnDepth | 'eraser';

interface MarkChange {
  regionId: string;
  previousEntry: string;
  nextEntry: string;
}

interface MarkEditor {
  brush: Brush;
  selectedRegionId?: string;
  history: readonly MarkChange[];
  selectBrush(brush: Brush): void;
  applyBrush(regionId: string): void;
  setFraction(regionId: string, depth: BurnDepth, fraction: number): void;
  undoChange(): void;
}

function createMarkEditor(session: ToolSession, playFeedback: () => void): StoreApi<MarkEditor> {
  return createStore<MarkEditor>((setState, getState) => {
    function changeMarks(regionId: string, getNextMarks: (marks: BurnMarks) => BurnMarks): void {
      const previousEntry = session.store.getState().form.entries.marks ?? '';
      const nextEntry = serializeMarks(getNextMarks(parseMarks(previousEntry) ?? {}));
      const changes = nextEntry === previousEntry ? [] : [{ regionId, previousEntry, nextEntry }];
      playFeedback();
      setState({ selectedRegionId: regionId, history: [...getState().history, ...changes] });
      session.changeEntries({ marks: nextEntry });
    }

    return {
      brush: 'partialThickness',
      history: [],
      selectBrush: (brush) => setState({ brush }),
      setFraction: (regionId, depth, fraction) =>
        changeMarks(regionId, (marks) => setRegionFraction(marks, regionId, depth, fraction)),

      applyBrush(regionId) {
        const { brush } = getState();
        changeMarks(regionId, (marks) =>
          brush === 'eraser' ? eraseRegion(marks, regionId) : markRegion(marks, regionId, brush),
        );
        session.activateInput('marks');
      },

      undoChange() {
        const { history } = getState();
        const lastChange = history.at(-1);
        if (!lastChange) return;
        setState({ selectedRegionId: lastChange.regionId, history: history.slice(0, -1) });
        session.changeEntries({ marks: lastChange.previousEntry });
      },
    };
  });
}

const MarkEditorContext = createContext<StoreApi<MarkEditor> | null>(null);

export function MarkEditorProvider({ children }: { children: ReactNode }): ReactNode {
  const session = useToolSession();
  const playHaptic = useHaptics();
  const [editor] = useState(() => createMarkEditor(session, () => playHaptic('selection')));
  return <MarkEditorContext value={editor}>{children}</MarkEditorContext>;
}

export function useMarkEditor<Selection>(select: (editor: MarkEditor) => Selection): Selection {
  return useStore(useRequiredContext(MarkEditorContext, 'MarkEditorContext'), select);
}

function useMarksEntry(): string {
  return useSessionState(({ form }) => form.entries.marks ?? '');
}

export function useMarks(): BurnMarks {
  const entry = useMarksEntry();
  return useMemo(() => parseMarks(entry) ?? {}, [entry]);
}

/** False once the form has been cleared or replaced, so that undo never restores another patient. */
export function useCanUndo(): boolean {
  return useMarkEditor(({ history }) => history.at(-1)?.nextEntry) === useMarksEntry();
}

export function useAgeColumn(): AgeColumn | undefined {
  return useSessionState(({ form }) =>
    AGE_COLUMNS.find((column) => column === form.entries.ageColumn),
  );
}
