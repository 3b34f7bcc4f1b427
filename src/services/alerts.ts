import type { AlertKind } from '@/domain/cpr/alerts';
import type { ScheduledNotification } from '@/domain/cpr/notifications';

export type Tone = AlertKind | 'start';

/** `askable`: not granted, but the system will still show its prompt. */
export type NotificationPermission = 'granted' | 'askable' | 'refused';

interface Sounds {
  /** Vibrates and plays tone, also in silent mode. */
  playTone(tone: Tone): Promise<void>;
  /** Resolves to the function that stops the metronome. */
  startMetronome(): Promise<() => void>;
}

/** Local notifications. They are not presented while the app is in the foreground. */
export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system's prompt. Resolves when it is answered. */
  requestPermission(): Promise<void>;
  /** Removes every pending and delivered notification, then schedules notifications. */
  replaceSchedule(notifications: readonly ScheduledNotification[]): Promise<void>;
  /** Calls listener when the user taps a notification. Returns the function that unsubscribes. */
  subscribeToTaps(listener: () => void): () => void;
  openSettings(): Promise<void>;
  /** Present only on a device where exact alarms need a permission. */
  openExactAlarmSettings?(): Promise<void>;
}

export interface AlertServices {
  sounds: Sounds;
  notifications: Notifications;
}
