import { createContext } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Patient } from '@/domain/cpr/code-log';
import { type CodeStatus, INITIAL_STATUS } from '@/domain/cpr/status';
import { useRequiredContext } from '@/services/use-required-context';

import type { CodeSession, CodeSessionState } from './code-session';

export const CodeSessionContext = createContext<CodeSession | null>(null);

export function useCodeSession(): CodeSession {
  return useRequiredContext(CodeSessionContext, 'CodeSessionContext');
}

/** Re-renders only when the selection, compared shallowly, changes. */
export function useCodeState<Selection>(select: (state: CodeSessionState) => Selection): Selection {
  return useStore(useCodeSession().store, useShallow(select));
}

/** Selects from the running code or, while there is none, from one that has just started. */
export function useCodeStatus<Selection>(
  select: (status: CodeStatus, elapsedMs: number) => Selection,
): Selection {
  return useCodeState(({ code }) => select(code?.status ?? INITIAL_STATUS, code?.elapsedMs ?? 0));
}

export function useIsCodeRunning(): boolean {
  return useCodeState(({ code }) => code !== null);
}

export function usePatient(): Patient {
  return useCodeState(({ code, draftPatient }) => code?.log.patient ?? draftPatient);
}

export function useHasFailedWrites(): boolean {
  return useStore(useCodeSession().writer.store, ({ failedLogs }) => failedLogs.length > 0);
}
