import { createStore, type StoreApi } from 'zustand';

import { listAlerts } from '@/domain/cpr/alerts';
import { type CodeEventType, type Patient, UNKNOWN_PATIENT } from '@/domain/cpr/code-log';
import {
  addEvent,
  advanceCode,
  closeAbandonedLog,
  closeLog,
  createCode,
  removeLastUserEvent,
  restoreCode,
  type RunningCode,
} from '@/domain/cpr/running-code';
import type { Tone } from '@/services/alerts';
import type { Services } from '@/services/services';
import { findRunningCodeLog } from '@/storage/code-logs';
import type { Database } from '@/storage/database';

import { createLogWriter, type LogWriter } from './log-writer';
import { createNotificationScheduler, type NotificationScheduler } from './notification-scheduler';
import { reportSoundFailure } from './report-failure';

export interface CodeSessionState {
  /** False until the database has been searched for a running code. */
  isLoaded: boolean;
  code: RunningCode | null;
  /** The patient chosen before the start. */
  draftPatient: Patient;
  isMetronomeOn: boolean;
  isInBackground: boolean;
}

/** The CPR timer. It lives as long as the app, whichever screen is open. */
export interface CodeSession {
  store: StoreApi<CodeSessionState>;
  writer: LogWriter;
  scheduler: NotificationScheduler;
  loadRunningCode(): Promise<void>;
  startCode(): void;
  /** Saves the running code as abandoned and starts another. */
  replaceCode(): void;
  /** Resolves to the id of the saved log, or to null when the write failed and will be retried. */
  endCode(): Promise<string | null>;
  advanceClock(): void;
  setBackground(isInBackground: boolean): void;
  logEvent(type: CodeEventType, text?: string): void;
  undoEvent(): void;
  changePatient(patient: Patient): void;
  clearDraftPatient(): void;
  toggleMetronome(): void;
}

const STATE_WITHOUT_CODE = { code: null, draftPatient: UNKNOWN_PATIENT, isMetronomeOn: false };

export function createCodeSession(services: Services, database: Database): CodeSession {
  const store = createStore<CodeSessionState>(() => ({
    ...STATE_WITHOUT_CODE,
    isLoaded: false,
    isInBackground: false,
  }));
  const { getState, setState } = store;
  const writer = createLogWriter(database);
  const scheduler = createNotificationScheduler(services.notifications, () => getState().code);

  function playTone(tone: Tone): void {
    services.sounds.playTone(tone).catch(reportSoundFailure);
  }

  function commitCode(code: RunningCode): void {
    const hasLogChanged = code.log !== getState().code?.log;
    setState({ code });
    if (!hasLogChanged) return;
    void writer.saveLog(code.log);
    void scheduler.syncSchedule();
  }

  function advanceClock(): RunningCode | null {
    const { code, isInBackground } = getState();
    if (!code) return null;
    const advancedCode = advanceCode(code, services.getNowMs());
    commitCode(advancedCode);
    const latestAlert = listAlerts(code.status, code.elapsedMs, advancedCode.elapsedMs).at(-1);
    if (latestAlert && !isInBackground) {
      playTone(latestAlert.kind);
      // Cancels this alert's notification, which Android could still deliver late.
      if (advancedCode.log === code.log) void scheduler.syncSchedule();
    }
    return advancedCode;
  }

  function updateCode(getUpdatedCode: (code: RunningCode) => RunningCode): void {
    const code = advanceClock();
    if (code) commitCode(getUpdatedCode(code));
  }

  function startCode(): void {
    const { code, draftPatient } = getState();
    if (code) return;
    commitCode(createCode(services.createUuid(), services.getNowMs(), draftPatient));
    playTone('start');
    void scheduler.requestPermission();
  }

  return {
    store,
    writer,
    scheduler,
    startCode,
    advanceClock,

    async loadRunningCode() {
      // An unreadable database must not prevent a new code. The failed writes are then shown.
      const log = await findRunningCodeLog(database).catch(() => null);
      if (log) commitCode(advanceCode(restoreCode(log), services.getNowMs()));
      setState({ isLoaded: true });
    },

    replaceCode() {
      const { code } = getState();
      if (code) void writer.saveLog(closeAbandonedLog(code));
      setState(STATE_WITHOUT_CODE);
      startCode();
    },

    async endCode() {
      const code = advanceClock();
      if (!code) return null;
      setState(STATE_WITHOUT_CODE);
      void scheduler.syncSchedule();
      return (await writer.saveLog(closeLog(code))) ? code.log.id : null;
    },

    setBackground(isInBackground) {
      if (isInBackground === getState().isInBackground) return;
      // Advancing first leaves the alerts that passed in the background silent.
      advanceClock();
      setState({ isInBackground });
    },

    logEvent: (type, text) => updateCode((code) => addEvent(code, type, text)),
    undoEvent: () => updateCode(removeLastUserEvent),

    changePatient(patient) {
      if (getState().code) updateCode((code) => ({ ...code, log: { ...code.log, patient } }));
      else setState({ draftPatient: patient });
    },

    clearDraftPatient: () => setState({ draftPatient: UNKNOWN_PATIENT }),
    toggleMetronome: () => setState({ isMetronomeOn: !getState().isMetronomeOn }),
  };
}
