import type { LucideIcon } from 'lucide-react-native';
import HeartCrack from 'lucide-react-native/icons/heart-crack';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import PillBottle from 'lucide-react-native/icons/pill-bottle';
import Syringe from 'lucide-react-native/icons/syringe';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { needsAdrenaline } from '@/domain/cpr/alerts';
import type { CodeEventType } from '@/domain/cpr/code-log';
import { describeNextDose, type Treatment } from '@/domain/cpr/doses';
import { CPR_STRINGS } from '@/domain/cpr/strings';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { useIsShortScreen } from '@/ui/use-is-short-screen';

import { useCodeSession, useCodeStatus, usePatient } from './session-context';
import { useSingleTap } from './use-single-tap';

interface EventButtonProps {
  type: CodeEventType;
  icon: LucideIcon;
  title: string;
  caption: ReactNode;
  isHighlighted: boolean;
}

function EventButton({ type, icon, title, caption, isHighlighted }: EventButtonProps): ReactNode {
  const session = useCodeSession();
  const logEvent = useSingleTap(() => session.logEvent(type));
  const isCompact = useIsShortScreen();
  const surfaceClasses = isHighlighted
    ? 'border-primary bg-primary'
    : 'border-control-border bg-surface';
  return (
    <Pressable
      role="button"
      onPress={logEvent}
      className={`flex-1 items-center justify-center gap-0.5 rounded-card border p-1.5 active:opacity-60 ${isCompact ? 'min-h-16' : 'min-h-[76px]'} ${surfaceClasses}`}
    >
      <View className="flex-row items-center gap-1.5">
        <Icon glyph={icon} color={isHighlighted ? 'onPrimary' : 'primary'} />
        <Text
          size="header"
          font="strong"
          color={isHighlighted ? 'onPrimary' : 'text'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.1}
          className="shrink"
        >
          {title}
        </Text>
      </View>
      <Text
        size={isCompact ? 'label' : 'caption'}
        color={isHighlighted ? 'onPrimary' : 'muted'}
        className="text-center"
      >
        {caption}
      </Text>
    </Pressable>
  );
}

/** Reads the count itself, so that a tap renders this text and not the whole button. */
function NextDose({ type }: { type: Treatment }): ReactNode {
  const givenCount = useCodeStatus((status) => status[`${type}Count`]);
  return describeNextDose(type, givenCount, usePatient());
}

function TreatmentButton({ type, icon }: { type: Treatment; icon: LucideIcon }): ReactNode {
  const isDue = useCodeStatus(
    (status, elapsedMs) => type === 'adrenaline' && needsAdrenaline(status, elapsedMs),
  );
  return (
    <EventButton
      type={type}
      icon={icon}
      title={CPR_STRINGS.treatments[type]}
      caption={<NextDose type={type} />}
      isHighlighted={isDue}
    />
  );
}

/** One button for both events, so that a double tap on ROSC does not log a new arrest. */
function CirculationButton(): ReactNode {
  const { t } = useTranslation('cpr');
  const hasRosc = useCodeStatus(({ roscMs }) => roscMs !== null);
  const type = hasRosc ? 'rearrest' : 'rosc';
  return (
    <EventButton
      type={type}
      icon={hasRosc ? HeartCrack : HeartPulse}
      title={t(`${type}.title`)}
      caption={t(`${type}.caption`)}
      isHighlighted={hasRosc}
    />
  );
}

export function EventButtons(): ReactNode {
  return (
    <View className="gap-2">
      <View className="flex-row gap-2">
        <TreatmentButton type="shock" icon={Zap} />
        <TreatmentButton type="adrenaline" icon={Syringe} />
      </View>
      <View className="flex-row gap-2">
        <TreatmentButton type="amiodarone" icon={PillBottle} />
        <CirculationButton />
      </View>
    </View>
  );
}
