import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppStorage, usePreferences } from '@/features/shell/app-storage';
import { countHistory, type HistoryCounts } from '@/storage/history';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { ListRow } from '@/ui/list-row';
import { showSnackbar } from '@/ui/snackbar';

export function ClearHistoryRow(): ReactNode {
  const { t } = useTranslation('settings');
  const { database } = useAppStorage();
  const clearHistory = usePreferences((preferences) => preferences.clearHistory);
  const [countsToConfirm, setCountsToConfirm] = useState<HistoryCounts>();

  function reportFailure(): void {
    showSnackbar({ text: t('history.failed') });
  }

  function confirmClearing(): void {
    setCountsToConfirm(undefined);
    clearHistory().then(() => showSnackbar({ text: t('history.cleared') }), reportFailure);
  }

  return (
    <>
      <ListRow
        icon={Trash}
        title={t('history.label')}
        subtitle={t('history.caption')}
        onPress={() => void countHistory(database).then(setCountsToConfirm, reportFailure)}
      />
      {countsToConfirm && (
        <ConfirmDialog
          title={t('history.confirmTitle')}
          message={t('history.confirmMessage', {
            calculations: t('history.calculationCount', {
              count: countsToConfirm.calculationCount,
            }),
            codeLogs: t('history.codeLogCount', { count: countsToConfirm.codeLogCount }),
          })}
          confirmLabel={t('history.confirm')}
          isDestructive
          onConfirm={confirmClearing}
          onCancel={() => setCountsToConfirm(undefined)}
        />
      )}
    </>
  );
}
