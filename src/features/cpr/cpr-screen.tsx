import { router } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { cprSummary } from '@/domain/cpr/summary';
import { useRecordOpen } from '@/features/catalogue/use-record-open';
import { ScreenAccessoryContext } from '@/ui/screen';
import { showSnackbar } from '@/ui/snackbar';

import { RunningScreen } from './running-screen';
import { useCodeSession, useCodeState, useIsCodeRunning } from './session-context';
import { StartScreen } from './start-screen';

export function CprScreen(): ReactNode {
  const { t } = useTranslation('cpr');
  const session = useCodeSession();
  const isLoaded = useCodeState((state) => state.isLoaded);
  const isRunning = useIsCodeRunning();
  const [isSaving, setIsSaving] = useState(false);
  useRecordOpen(cprSummary.id);
  // A choice made without starting must not carry over to the next patient.
  useEffect(() => session.clearDraftPatient, [session]);

  async function endCode(): Promise<void> {
    setIsSaving(true);
    const savedLogId = await session.endCode();
    if (savedLogId === null) {
      setIsSaving(false);
      return;
    }
    router.replace(`/code-log/${savedLogId}`);
    showSnackbar({ text: t('end.saved') });
  }

  if (!isLoaded || isSaving) return null;
  return (
    <ScreenAccessoryContext value={null}>
      {isRunning ? <RunningScreen onEnd={() => void endCode()} /> : <StartScreen />}
    </ScreenAccessoryContext>
  );
}
