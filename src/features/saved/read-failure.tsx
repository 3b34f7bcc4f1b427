import { router } from 'expo-router';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppStorage } from '@/features/shell/app-storage';
import { EmptyState } from '@/ui/empty-state';

/** Explains a failed read. It offers no retry while the database is unavailable. */
export function ReadFailure({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation(['saved', 'common']);
  const { isAvailable } = useAppStorage();
  return (
    <EmptyState
      icon={DatabaseZap}
      title={t('loadFailedTitle')}
      message={t(isAvailable ? 'loadFailedMessage' : 'unavailableMessage')}
      action={
        isAvailable
          ? { label: t('common:retry'), onPress: onRetry }
          : { label: t('common:goHome'), onPress: () => router.navigate('/') }
      }
    />
  );
}
