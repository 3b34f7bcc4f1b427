import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCopyText } from '@/features/shell/use-copy-text';
import { useServices } from '@/services/services-context';
import { Button, IconButton } from '@/ui/button';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { goBack } from '@/ui/go-back';
import { BottomBar } from '@/ui/screen';
import { showSnackbar } from '@/ui/snackbar';

interface RecordActionBarProps {
  /** The plain text that is copied and shared. */
  text: string;
  /** The question that confirms the deletion. */
  deleteTitle: string;
  /** The screen closes when this resolves, and stays with a message when it rejects. */
  deleteRecord(): Promise<void>;
  /** The bar's wide button. Without it, sharing takes that place. */
  mainAction?: { label: string; onPress: () => void };
}

/** The footer of a saved record's page: delete, copy and share. */
export function RecordActionBar({
  text,
  deleteTitle,
  deleteRecord,
  mainAction,
}: RecordActionBarProps): ReactNode {
  const { t } = useTranslation('saved');
  const { shareText } = useServices();
  const copyText = useCopyText();
  const [isConfirming, setIsConfirming] = useState(false);

  function shareRecord(): void {
    shareText(text).catch(() => showSnackbar({ text: t('record.shareFailed') }));
  }

  function confirmDeletion(): void {
    setIsConfirming(false);
    deleteRecord().then(
      () => {
        goBack();
        showSnackbar({ text: t('record.deleted') });
      },
      () => showSnackbar({ text: t('record.deleteFailed') }),
    );
  }

  const shareAction = { label: t('record.share'), icon: Share2, onPress: shareRecord };
  return (
    <BottomBar>
      <IconButton
        icon={Trash}
        label={t('record.delete')}
        isOutlined
        onPress={() => setIsConfirming(true)}
      />
      <IconButton icon={Copy} label={t('record.copy')} isOutlined onPress={() => copyText(text)} />
      {mainAction && <IconButton {...shareAction} isOutlined />}
      <Button {...(mainAction ?? shareAction)} className="flex-1" />
      {isConfirming && (
        <ConfirmDialog
          title={deleteTitle}
          message={t('record.deleteMessage')}
          confirmLabel={t('record.confirmDelete')}
          isDestructive
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </BottomBar>
  );
}
