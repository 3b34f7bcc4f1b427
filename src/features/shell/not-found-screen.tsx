import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon={Compass}
        title={t('notFound.title')}
        message={t('notFound.message')}
        action={{ label: t('goHome'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
