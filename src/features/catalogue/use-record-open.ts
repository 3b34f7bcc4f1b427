import { useEffect } from 'react';

import { usePreferences } from '@/features/shell/app-storage';
import { useHasPainted } from '@/ui/use-has-painted';

/** Records that toolId was opened, once its screen has been drawn. */
export function useRecordOpen(toolId: string): void {
  const addRecent = usePreferences((preferences) => preferences.addRecent);
  const hasPainted = useHasPainted();
  useEffect(() => {
    if (hasPainted) addRecent(toolId);
  }, [addRecent, hasPainted, toolId]);
}
