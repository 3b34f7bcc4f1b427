import BellRing from 'lucide-react-native/icons/bell-ring';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { getAdrenalineStage, isRhythmCheckDue, needsAdrenaline } from '@/domain/cpr/alerts';
import { CPR_STRINGS } from '@/domain/cpr/strings';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';

import { ElapsedClock } from './elapsed-clock';
import { useCodeStatus } from './session-context';
import { useOpenTimer } from './use-open-timer';

/** Shows the running code on other screens, with the reason for an alert, and returns to it. */
export function RunningBar(): ReactNode {
  const { t } = useTranslation('cpr');
  const openTimer = useOpenTimer();
  const stage = useCodeStatus(getAdrenalineStage);
  const isCheckDue = useCodeStatus(isRhythmCheckDue);
  const adrenalineAlert = useCodeStatus(needsAdrenaline) && CPR_STRINGS.adrenalineStages[stage];
  const alertText = isCheckDue ? t('cycle.checkRhythm') : adrenalineAlert;
  return (
    <Pressable
      role="button"
      onPress={openTimer}
      className="mx-margin my-1.5 min-h-12 flex-row items-center gap-2 rounded-full bg-inverse px-4 active:opacity-80"
    >
      <Icon glyph={alertText ? BellRing : Timer} color={alertText ? 'warning' : 'white'} />
      <View className="flex-1">
        <Text
          size={alertText ? 'label' : 'body'}
          font={alertText ? 'regular' : 'strong'}
          color="white"
        >
          {t(stage === 'paused' ? 'runningAfterRosc' : 'running')}
        </Text>
        {alertText && (
          <Text font="strong" color="white">
            {alertText}
          </Text>
        )}
      </View>
      <ElapsedClock size="row" color="white" />
      <Icon glyph={ChevronUp} size={18} color="white" />
    </Pressable>
  );
}
