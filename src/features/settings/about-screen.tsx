import Constants from 'expo-constants';
import Lock from 'lucide-react-native/icons/lock';
import Scale from 'lucide-react-native/icons/scale';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DATA_SOURCES, type DataSource } from '@/domain/data-sources';
import { DisclaimerCard } from '@/features/welcome/disclaimer-card';
import { Badge } from '@/ui/badge';
import { BulletCard } from '@/ui/bullet-card';
import { CardList } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Logo } from '@/ui/logo';
import { Screen, ScreenScrollView } from '@/ui/screen';
import { ScreenHeader } from '@/ui/screen-header';
import { SectionLabel } from '@/ui/section-label';
import { Text } from '@/ui/text';

function SourceRow({ title, edition, credit, terms }: DataSource): ReactNode {
  return (
    <View className="gap-1.5 p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text role="heading" size="row" font="strong">
          {title}
        </Text>
        <Badge text={edition} />
      </View>
      <Text selectable size="caption">
        {credit}
      </Text>
      <View className="flex-row gap-2">
        <Icon glyph={Scale} size={16} color="muted" />
        <Text selectable size="caption" color="muted" className="flex-1">
          {terms}
        </Text>
      </View>
    </View>
  );
}

export function AboutScreen(): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  return (
    <Screen>
      <ScreenHeader title={t('about.title')} />
      <ScreenScrollView>
        <View className="flex-row items-center gap-3.5 pb-2 pt-1">
          <Logo size={72} />
          <View className="flex-1">
            <Text size="title" font="display" color="primary">
              {t('common:appName')}
            </Text>
            <Text color="muted">{t('tagline')}</Text>
            <Text size="caption" font="mono" color="muted">
              {t('about.version', { version: Constants.expoConfig?.version ?? '' })}
            </Text>
          </View>
        </View>
        <DisclaimerCard />
        <BulletCard
          icon={Lock}
          title={t('about.privateTitle')}
          items={t('about.privateItems', { returnObjects: true })}
        />
        <BulletCard
          icon={Send}
          title={t('about.sentTitle')}
          items={t('about.sentItems', { returnObjects: true })}
        />
        <SectionLabel className="mt-1">{t('about.sourcesTitle')}</SectionLabel>
        <CardList>
          {DATA_SOURCES.map((source) => (
            <SourceRow key={source.title} {...source} />
          ))}
        </CardList>
        <Text size="caption" color="muted" className="px-1">
          {t('about.sourcesFootnote')}
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}
