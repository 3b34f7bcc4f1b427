import { createContext, type ReactNode, useCallback, useEffect, useRef } from 'react';

import { useAppStorage, usePreferences } from '@/features/shell/app-storage';
import { useServices } from '@/services/services-context';

import { startStatsSender, type StatsSender } from './stats-sender';

/** A stable function that records an open event. It does nothing while statistics are off. */
export const RecordOpenEventContext = createContext<(toolId: string) => void>(() => undefined);

/** Runs a StatsSender for as long as the statistics setting is on. */
export function StatsProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const { database } = useAppStorage();
  const isEnabled = usePreferences(({ settings }) => settings.analytics);
  const senderRef = useRef<StatsSender>(null);

  useEffect(() => {
    if (!isEnabled) return;
    const sender = startStatsSender(database, services);
    senderRef.current = sender;
    return () => {
      sender.stopSending();
      senderRef.current = null;
    };
  }, [database, isEnabled, services]);

  const recordOpenEvent = useCallback(
    (toolId: string) => senderRef.current?.recordOpen(toolId),
    [],
  );
  return <RecordOpenEventContext value={recordOpenEvent}>{children}</RecordOpenEventContext>;
}
