import { useEffect } from 'react';

import { SECOND_MS } from '@/domain/cpr/duration';
import { useServices } from '@/services/services-context';

import { reportSoundFailure } from './report-failure';
import { useCodeSession, useCodeState } from './session-context';
import { useOpenTimer } from './use-open-timer';
import { useScheduleSync } from './use-schedule-sync';

/** Advances the clock at each whole second of the code. A fixed interval would drift and skip. */
function useClockTicks(): void {
  const { getNowMs } = useServices();
  const session = useCodeSession();
  const startedAtMs = useCodeState(({ code }) => code?.log.startedAtMs ?? 0);
  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout>;
    function scheduleTick(): void {
      const delayMs = SECOND_MS - ((getNowMs() - startedAtMs) % SECOND_MS);
      timeoutId = setTimeout(() => {
        scheduleTick();
        session.advanceClock();
      }, delayMs);
    }
    scheduleTick();
    return () => clearTimeout(timeoutId);
  }, [getNowMs, session, startedAtMs]);
}

function useMetronome(): void {
  const { sounds } = useServices();
  const isAudible = useCodeState(
    ({ code, isMetronomeOn, isInBackground }) =>
      isMetronomeOn && !isInBackground && code?.status.roscMs === null,
  );
  useEffect(() => {
    if (!isAudible) return;
    const playback = sounds.startMetronome().catch(reportSoundFailure);
    return () => void playback.then((stopMetronome) => stopMetronome?.());
  }, [isAudible, sounds]);
}

/**
 * Mounted while a code runs. Unmounting leaves the notifications pending, because Android also
 * unmounts the app when it destroys the activity.
 */
export function RunningEffects(): null {
  const { keepScreenAwake, notifications } = useServices();
  const openTimer = useOpenTimer();
  useClockTicks();
  useMetronome();
  useScheduleSync();
  useEffect(() => keepScreenAwake('cpr'), [keepScreenAwake]);
  useEffect(() => notifications.subscribeToTaps(openTimer), [notifications, openTimer]);
  return null;
}
