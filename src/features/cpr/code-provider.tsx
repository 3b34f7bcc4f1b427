import { type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { useAppStorage } from '@/features/shell/app-storage';
import { useServices } from '@/services/services-context';
import { ScreenAccessoryContext } from '@/ui/screen';

import { createCodeSession } from './code-session';
import { RunningBar } from './running-bar';
import { RunningEffects } from './running-effects';
import { CodeSessionContext } from './session-context';

const WRITE_RETRY_INTERVAL_MS = 3000;

/** Runs the CPR timer behind every screen, and resumes a code that the last process left running. */
export function CodeProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const { database } = useAppStorage();
  const [session] = useState(() => createCodeSession(services, database));
  const isRunning = useStore(session.store, ({ code }) => code !== null);
  const hasFailedWrites = useStore(session.writer.store, ({ failedLogs }) => failedLogs.length > 0);

  useEffect(() => {
    void session.loadRunningCode();
    // iOS presents no notification while the app is `inactive`, so that state counts as foreground.
    const subscription = AppState.addEventListener('change', (appState) =>
      session.setBackground(appState === 'background'),
    );
    return () => subscription.remove();
  }, [session]);

  useEffect(() => {
    if (!hasFailedWrites) return;
    const intervalId = setInterval(session.writer.retryWrites, WRITE_RETRY_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [hasFailedWrites, session]);

  return (
    <CodeSessionContext value={session}>
      <ScreenAccessoryContext value={isRunning ? <RunningBar /> : null}>
        {children}
      </ScreenAccessoryContext>
      {isRunning && <RunningEffects />}
    </CodeSessionContext>
  );
}
