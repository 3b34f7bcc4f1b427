import Lock from 'lucide-react-native/icons/lock';
import Sigma from 'lucide-react-native/icons/sigma';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePreferences } from '@/features/shell/app-storage';
import { Button } from '@/ui/button';
import { GradientFill } from '@/ui/gradient-fill';
import { Icon } from '@/ui/icon';
import { BottomBar, Screen, ScreenScrollView } from '@/ui/screen';
import { Text } from '@/ui/text';
import { SHADOWS } from '@/ui/tokens';

import { AbacusDrawing } from './abacus-drawing';
import { DisclaimerCard } from './disclaimer-card';

const HIGHLIGHTS = [
  { key: 'offline', icon: WifiOff },
  { key: 'steps', icon: Sigma },
  { key: 'privacy', icon: Lock },
] as const;

function IntroductionCard(): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  return (
    <View
      className="grow overflow-hidden rounded-result border border-result-border bg-result-end"
      style={{ boxShadow: SHADOWS.raised }}
    >
      <GradientFill />
      <AbacusDrawing />
      <View className="gap-2 px-5 pb-5">
        <View className="mb-1">
          <Text role="heading" size="result" font="display" color="resultText">
            {t('common:appName')}
          </Text>
          <Text size="header" font="strong" color="resultText">
            {t('tagline')}
          </Text>
        </View>
        {HIGHLIGHTS.map(({ key, icon }) => (
          <View key={key} className="flex-row items-center gap-2.5">
            <Icon glyph={icon} size={18} color="inverseAccent" />
            <Text color="resultMuted" className="flex-1">
              {t(`welcome.${key}`)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation('settings');
  const acceptDisclaimer = usePreferences((preferences) => preferences.acceptDisclaimer);
  const footer = (
    <BottomBar>
      <Button label={t('welcome.accept')} onPress={acceptDisclaimer} className="flex-1" />
    </BottomBar>
  );
  return (
    <Screen footer={footer}>
      <ScreenScrollView contentContainerClassName="grow gap-3 px-margin pb-4 pt-3">
        <IntroductionCard />
        <DisclaimerCard />
      </ScreenScrollView>
    </Screen>
  );
}
