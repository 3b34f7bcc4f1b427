import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './button';
import { goBack } from './go-back';
import { Text } from './text';

/** The header of a stack screen. children are its actions. */
export function ScreenHeader({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="min-h-[52px] flex-row items-center gap-1 px-2">
      <IconButton icon={ArrowLeft} label={t('back')} onPress={goBack} />
      <Text role="heading" size="header" font="strong" numberOfLines={2} className="flex-1">
        {title}
      </Text>
      {children}
    </View>
  );
}

/** The title of a tab screen. */
export function TabTitle({ children }: { children: string }): ReactNode {
  return (
    <Text role="heading" size="title" font="display" className="px-margin pb-3 pt-3">
      {children}
    </Text>
  );
}
