import { use, useEffect } from 'react';

import { usePreferences } from '@/features/shell/app-storage';
import { RecordOpenEventContext } from '@/features/stats/stats-provider';
import { useHasPainted } from '@/ui/use-has-painted';

/** Records that toolId was opened, once its screen has been drawn. */
export function useRecordOpen(toolId: string): void {
  const addRecent = usePreferences((preferences) => preferences.addRecent);
  const recordOpenEvent = use(RecordOpenEventContext);
  const hasPainted = useHasPainted();
  useEffect(() => {
    if (!hasPainted) return;
    addRecent(toolId);
    recordOpenEvent(toolId);
  }, [addRecent, hasPainted, recordOpenEvent, toolId]);
}
