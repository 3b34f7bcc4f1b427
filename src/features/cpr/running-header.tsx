import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { describePatient } from '@/domain/cpr/report';
import { IconButton } from '@/ui/button';
import { goBack } from '@/ui/go-back';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';

import { ElapsedClock } from './elapsed-clock';
import { openPatientScreen } from './patient-controls';
import { usePatient } from './session-context';

export function RunningHeader(): ReactNode {
  const { t } = useTranslation('cpr');
  const title = [t('shortTitle'), describePatient(usePatient())].filter(Boolean).join(' · ');
  return (
    <View className="min-h-[52px] flex-row items-center gap-1 pl-2 pr-margin">
      <IconButton icon={ChevronDown} label={t('minimize')} onPress={goBack} />
      <Pressable
        role="button"
        aria-label={t('patient.edit', { title })}
        onPress={openPatientScreen}
        className="min-h-11 flex-1 flex-row items-center gap-2 pr-1 active:opacity-60"
      >
        <Text role="heading" size="header" font="strong" className="shrink">
          {title}
        </Text>
        <Icon glyph={Pencil} size={15} color="muted" />
      </Pressable>
      <ElapsedClock size="large" />
    </View>
  );
}
