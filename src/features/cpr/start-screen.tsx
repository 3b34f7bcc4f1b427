import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { cprSummary } from '@/domain/cpr/summary';
import { FavouriteButton } from '@/features/catalogue/favourite-button';
import { Icon } from '@/ui/icon';
import { ScalePressable } from '@/ui/scale-pressable';
import { Screen, ScreenScrollView } from '@/ui/screen';
import { ScreenHeader } from '@/ui/screen-header';
import { Text } from '@/ui/text';
import { SHADOWS } from '@/ui/tokens';

import { ExactAlarmRow } from './exact-alarm-row';
import { NotificationNotice, WriteFailureNotices } from './notices';
import { PatientRow } from './patient-controls';
import { useCodeSession } from './session-context';
import { useScheduleSync } from './use-schedule-sync';

function StartButton(): ReactNode {
  const { t } = useTranslation('cpr');
  return (
    <ScalePressable onPress={useCodeSession().startCode}>
      <View className="rounded-full bg-primary-soft p-4">
        <View
          className="h-[188px] w-[188px] items-center justify-center gap-1 rounded-full bg-primary"
          style={{ boxShadow: SHADOWS.raised }}
        >
          <Icon glyph={HeartPulse} size={48} color="onPrimary" />
          <Text size="title" font="display" color="onPrimary">
            {t('start')}
          </Text>
        </View>
      </View>
    </ScalePressable>
  );
}

export function StartScreen(): ReactNode {
  const { t } = useTranslation('cpr');
  useScheduleSync();
  return (
    <Screen>
      <ScreenHeader title={t('title')}>
        <FavouriteButton toolId={cprSummary.id} />
      </ScreenHeader>
      <ScreenScrollView contentContainerClassName="grow gap-3 px-margin pb-4">
        <WriteFailureNotices />
        <View className="grow items-center justify-center gap-1 py-1">
          <StartButton />
          <Text font="strong" className="mt-3 text-center">
            {t('startSummary')}
          </Text>
          <Text size="caption" color="muted" className="max-w-[260px] text-center">
            {t('startHint')}
          </Text>
        </View>
        <PatientRow hint={t('patient.chooseLater')} />
        <NotificationNotice />
        <ExactAlarmRow />
      </ScreenScrollView>
    </Screen>
  );
}
