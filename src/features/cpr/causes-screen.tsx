import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PATIENT_GROUPS } from '@/domain/cpr/code-log';
import { Banner } from '@/ui/banner';
import { Card } from '@/ui/card';
import { DetailCard } from '@/ui/detail-card';
import { Screen, ScreenScrollView } from '@/ui/screen';
import { ScreenHeader } from '@/ui/screen-header';
import { SectionLabel } from '@/ui/section-label';
import { Text } from '@/ui/text';

import { usePatient } from './session-context';

function CauseCard({ letter, causes }: { letter: string; causes: readonly string[] }): ReactNode {
  return (
    <Card className="flex-row">
      <View aria-hidden className="w-14 items-center justify-center bg-primary-soft">
        <Text size="title" font="display" color="primary">
          {letter}
        </Text>
      </View>
      <View className="flex-1 gap-2.5 p-3.5">
        {causes.map((cause) => (
          <Text key={cause} font="strong">
            {cause}
          </Text>
        ))}
      </View>
    </Card>
  );
}

/** The reversible causes of an arrest, and the targets of compressions and ventilation. */
export function CausesScreen(): ReactNode {
  const { t } = useTranslation('cpr');
  const { group } = usePatient();
  const shownGroups = group ? [group] : PATIENT_GROUPS;
  return (
    <Screen>
      <ScreenHeader title={t('causes.title')} />
      <ScreenScrollView>
        <SectionLabel>{t('causes.heading')}</SectionLabel>
        <CauseCard letter="H" causes={t('causes.hs', { returnObjects: true })} />
        <CauseCard letter="T" causes={t('causes.ts', { returnObjects: true })} />
        {group !== 'adult' && <Banner severity="neutral" text={t('causes.childNote')} />}
        {shownGroups.map((shownGroup) => (
          <DetailCard
            key={shownGroup}
            group={t(`quality.${shownGroup}`, { returnObjects: true })}
          />
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
