import { useEffect } from 'react';

import { useCodeSession, useCodeState } from './session-context';

/** Syncs the notifications now and on each return to the app: their permission may have changed. */
export function useScheduleSync(): void {
  const { scheduler } = useCodeSession();
  const isInBackground = useCodeState((state) => state.isInBackground);
  useEffect(() => {
    if (!isInBackground) void scheduler.syncSchedule();
  }, [isInBackground, scheduler]);
}
