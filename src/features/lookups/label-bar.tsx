import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Product } from '@/domain/lookups/drug-rows';
import { Button } from '@/ui/button';
import { BottomBar } from '@/ui/screen';
import { Text } from '@/ui/text';

import { useIsOnline } from './use-is-online';

interface LabelBarProps {
  drugId: string;
  /** The product whose label opens; undefined when none of the drug's has one. */
  product: Product | undefined;
}

export function LabelBar({ drugId, product }: LabelBarProps): ReactNode {
  const { t } = useTranslation('lookups');
  const isOnline = useIsOnline();
  const isOffline = product !== undefined && isOnline === false;
  const labelText = product ? t('label.of', { product: product.name }) : t('label.none');
  return (
    <BottomBar>
      <Text aria-live="polite" size="caption" color="muted" numberOfLines={3} className="flex-1">
        {isOffline ? t('label.offline') : labelText}
      </Text>
      <Button
        icon={isOffline ? WifiOff : FileText}
        label={t('label.title')}
        isDisabled={!product || !isOnline}
        onPress={() => router.navigate(`/label/${product?.labelSetId}?drug=${drugId}`)}
      />
    </BottomBar>
  );
}
