import {
  addNotificationResponseReceivedListener,
  AndroidAudioUsage,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  dismissAllNotificationsAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { t } from 'i18next';
import { Linking, Platform } from 'react-native';

import type { ScheduledNotification } from '@/domain/cpr/notifications';

import type { Notifications } from './alerts';

/** Android 12. Earlier versions need no permission and have no such settings screen. */
const EXACT_ALARM_API_LEVEL = 31;

/** Android fixes a channel's sound when it is created: a new sound needs a new channelId. */
const CHANNELS = {
  cycle: { channelId: 'cpr-cycle', sound: 'cpr_cycle.wav', nameKey: 'cpr:channels.cycle' },
  adrenaline: {
    channelId: 'cpr-adrenaline',
    sound: 'cpr_adrenaline.wav',
    nameKey: 'cpr:channels.adrenaline',
  },
} as const;

async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  for (const { channelId, sound, nameKey } of Object.values(CHANNELS)) {
    await setNotificationChannelAsync(channelId, {
      name: t(nameKey),
      importance: AndroidImportance.HIGH,
      sound,
      audioAttributes: { usage: AndroidAudioUsage.ALARM },
      enableVibrate: true,
    });
  }
}

function scheduleNotification({ kind, atMs, title, body }: ScheduledNotification): Promise<string> {
  const { channelId, sound } = CHANNELS[kind];
  return scheduleNotificationAsync({
    content: { title, body, sound, interruptionLevel: 'timeSensitive' },
    trigger: { type: SchedulableTriggerInputTypes.DATE, date: atMs, channelId },
  });
}

async function writeSchedule(notifications: readonly ScheduledNotification[]): Promise<void> {
  await cancelAllScheduledNotificationsAsync();
  await dismissAllNotificationsAsync();
  await createChannels();
  for (const notification of notifications) await scheduleNotification(notification);
}

/** Sets no notification handler: without one, nothing is presented in the foreground. */
export function createPhoneNotifications(): Notifications {
  const hasExactAlarmSettings =
    Platform.OS === 'android' && Platform.Version >= EXACT_ALARM_API_LEVEL;
  let lastWrite = Promise.resolve();
  return {
    async getPermission() {
      const { granted, canAskAgain } = await getPermissionsAsync();
      if (granted) return 'granted';
      return canAskAgain ? 'askable' : 'refused';
    },
    async requestPermission() {
      // Android 13 shows no prompt until a channel exists.
      await createChannels();
      await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    },
    replaceSchedule(notifications) {
      // Overlapping writes would leave the notifications of both pending.
      const runWrite = (): Promise<void> => writeSchedule(notifications);
      lastWrite = lastWrite.then(runWrite, runWrite);
      return lastWrite;
    },
    subscribeToTaps(listener) {
      const subscription = addNotificationResponseReceivedListener(listener);
      return () => subscription.remove();
    },
    openSettings: () => Linking.openSettings(),
    openExactAlarmSettings: hasExactAlarmSettings
      ? () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
      : undefined,
  };
}
