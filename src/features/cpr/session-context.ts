import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Patient } from '@/domain/cpr/code-log';
import { type CodeStatus, INITIAL_STATUS } from '@/domain/cpr/status';

import type { CodeSession, SessionState } from './code-session';

export const CodeSessionContext = createContext<CodeSession | null>(null);

export function useCodeSession(): CodeSession {
  const session = use(CodeSessionContext);
  if (!session) throw new Error('useCodeSession requires a CodeSessionContext provider');
  return session;
}

/** Re-renders only when the selection, compared shallowly, changes. */
export function useCodeState<Selection>(select: (state: SessionState) => Selection): Selection {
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
