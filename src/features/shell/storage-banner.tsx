import DatabaseZap from 'lucide-react-native/icons/database-zap';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/ui/banner';

import { useAppStorage } from './app-storage';

/** Says that saving is unavailable. It renders nothing while the database works. */
export function StorageBanner({ className }: { className?: string }): ReactNode {
  const { t } = useTranslation();
  if (useAppStorage().isAvailable) return null;
  return (
    <View className={className}>
      <Banner
        severity="neutral"
        icon={DatabaseZap}
        title={t('storageUnavailable.title')}
        text={t('storageUnavailable.message')}
      />
    </View>
  );
}
