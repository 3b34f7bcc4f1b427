import Bookmark from 'lucide-react-native/icons/bookmark';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tool } from '@/domain/tool/definition';
import { formatReport } from '@/domain/tool/report';
import {
  type CalculationSnapshot,
  createSnapshot,
  formatResultLine,
} from '@/domain/tool/saved-calculation';
import { openNoteEditor } from '@/features/note/note-request';
import { useAppStorage } from '@/features/shell/app-storage';
import { StorageBanner } from '@/features/shell/storage-banner';
import { useCopyText } from '@/features/shell/use-copy-text';
import { useHaptics } from '@/features/shell/use-haptics';
import { useServices } from '@/services/services-context';
import { insertCalculation } from '@/storage/saved-calculations';
import { Button, IconButton } from '@/ui/button';
import { BottomBar } from '@/ui/screen';
import { showSnackbar } from '@/ui/snackbar';

import { useSessionState, useToolSession } from './session-context';
import { useClearForm } from './use-clear-form';

export function ActionBar({ tool }: { tool: Tool }): ReactNode {
  const { t } = useTranslation('tool');
  const { createUuid, getNowMs } = useServices();
  const { database, isAvailable } = useAppStorage();
  const session = useToolSession();
  const clearForm = useClearForm();
  const copyText = useCopyText();
  const playHaptic = useHaptics();
  const hasPatientResult = useSessionState(
    ({ evaluation, origin }) => evaluation.outcome.status === 'complete' && origin !== 'example',
  );

  function takeSnapshot(): CalculationSnapshot {
    const { form, evaluation } = session.store.getState();
    return createSnapshot(tool, form, evaluation);
  }

  function startSaving(): void {
    const snapshot = takeSnapshot();
    openNoteEditor({
      title: t('save'),
      subtitle: `${tool.title} · ${formatResultLine(snapshot)}`,
      async saveNote(note) {
        const nowMs = getNowMs();
        await insertCalculation(database, {
          ...snapshot,
          id: createUuid(),
          note,
          createdAt: nowMs,
          updatedAt: nowMs,
        });
        playHaptic('success');
        showSnackbar({ text: t('saved') });
      },
    });
  }

  return (
    <>
      <StorageBanner className="px-margin py-2" />
      <BottomBar>
        <Button label={t('clear')} variant="outline" onPress={clearForm} />
        <IconButton
          icon={Copy}
          label={t('copy')}
          isOutlined
          isDisabled={!hasPatientResult}
          onPress={() => copyText(formatReport(takeSnapshot().report))}
        />
        <Button
          label={t('save')}
          icon={Bookmark}
          isDisabled={!hasPatientResult || !isAvailable}
          onPress={startSaving}
          className="flex-1"
        />
      </BottomBar>
    </>
  );
}
