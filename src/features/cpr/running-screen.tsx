import { router } from 'expo-router';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { isIdle } from '@/domain/cpr/alerts';
import { isUserEvent } from '@/domain/cpr/code-log';
import { openNoteEditor } from '@/features/note/note-request';
import { Button, IconButton } from '@/ui/button';
import { Chip, ChipRow } from '@/ui/chip';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { BottomBar, Screen, ScreenScrollView } from '@/ui/screen';
import { useIsShortScreen } from '@/ui/use-is-short-screen';

import { AdrenalineCard } from './adrenaline-card';
import { CycleRing } from './cycle-ring';
import { EventButtons } from './event-buttons';
import { IdleOffer } from './idle-offer';
import { NotificationNotice, useHasNotificationNotice, WriteFailureNotices } from './notices';
import { DilutionBanner, PatientRow } from './patient-controls';
import { RecentEvents } from './recent-events';
import { RunningHeader } from './running-header';
import {
  useCodeSession,
  useCodeState,
  useCodeStatus,
  useHasFailedWrites,
  usePatient,
} from './session-context';

/** On a narrower screen the three chips fit only without the metronome's rate. */
const FULL_CHIPS_MIN_WIDTH = 380;

/** Whether the full-size clocks would push the log under the buttons. */
function useNeedsCompactClocks(): boolean {
  const isShortScreen = useIsShortScreen();
  const hasNotice = useHasNotificationNotice();
  const hasFailedWrites = useHasFailedWrites();
  const hasIdleOffer = useCodeStatus(isIdle);
  const hasPromptAndEvents = useCodeState(
    ({ code }) => code !== null && code.log.patient.group !== 'adult' && code.log.events.length > 0,
  );
  return isShortScreen || hasNotice || hasFailedWrites || hasIdleOffer || hasPromptAndEvents;
}

function Clocks(): ReactNode {
  const isCompact = useNeedsCompactClocks();
  return (
    <View className={`items-center gap-2.5 ${isCompact ? 'flex-row' : 'grow'}`}>
      <View className={isCompact ? '' : 'grow justify-center'}>
        <CycleRing isCompact={isCompact} />
      </View>
      <AdrenalineCard isCompact={isCompact} />
    </View>
  );
}

/** Asks for what the doses still need. Afterwards the patient changes only through the header. */
function PatientPrompt(): ReactNode {
  const { t } = useTranslation('cpr');
  const { group, weightKg } = usePatient();
  if (weightKg !== null) return <DilutionBanner weightKg={weightKg} />;
  return group !== 'adult' && <PatientRow hint={t('patient.chooseForDoses')} />;
}

/** The notice comes first until there is an event to undo, which must then stay in view. */
function EventsAndNotice(): ReactNode {
  const canUndo = useCodeState(({ code }) => code?.log.events.findLast(isUserEvent) !== undefined);
  return (
    <View className={`gap-2 ${canUndo ? 'flex-col-reverse' : 'flex-col'}`}>
      <NotificationNotice />
      <RecentEvents />
    </View>
  );
}

function AidChips(): ReactNode {
  const { t } = useTranslation('cpr');
  const session = useCodeSession();
  const isMetronomeOn = useCodeState((state) => state.isMetronomeOn);
  const isNarrow = useWindowDimensions().width < FULL_CHIPS_MIN_WIDTH;

  function startNote(): void {
    openNoteEditor({
      title: t('note.title'),
      placeholder: t('note.placeholder'),
      async saveNote(note) {
        if (note) session.logEvent('note', note);
      },
    });
  }

  return (
    <ChipRow>
      <Chip
        role="switch"
        label={t(isNarrow ? 'metronome' : 'metronomeWithRate')}
        isSelected={isMetronomeOn}
        onPress={session.toggleMetronome}
      />
      <Chip label={t('causes.title')} onPress={() => router.navigate('/cpr/causes')} />
      <Chip label={t('note.open')} onPress={startNote} />
    </ChipRow>
  );
}

function EndBar({ onEnd }: { onEnd: () => void }): ReactNode {
  const { t } = useTranslation('cpr');
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <BottomBar>
      <IconButton
        icon={ListOrdered}
        label={t('events.showAll')}
        isOutlined
        onPress={() => router.navigate('/cpr/timeline')}
      />
      <Button
        label={t('end.open')}
        variant="outline"
        onPress={() => setIsConfirming(true)}
        className="flex-1"
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('end.title')}
          message={t('end.message')}
          confirmLabel={t('end.confirm')}
          cancelLabel={t('end.cancel')}
          onConfirm={onEnd}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </BottomBar>
  );
}

/** The event buttons are pinned, so that no banner moves them under a finger. */
export function RunningScreen({ onEnd }: { onEnd: () => void }): ReactNode {
  return (
    <Screen footer={<EndBar onEnd={onEnd} />}>
      <RunningHeader />
      <ScreenScrollView contentContainerClassName="grow gap-2 px-margin pb-1">
        <Clocks />
        <IdleOffer />
        <WriteFailureNotices />
        <PatientPrompt />
        <EventsAndNotice />
      </ScreenScrollView>
      <View className="gap-2 px-margin py-2">
        <EventButtons />
        <AidChips />
      </View>
    </Screen>
  );
}
