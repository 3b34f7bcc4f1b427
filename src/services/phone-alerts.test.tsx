import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as ExpoNotifications from 'expo-notifications';
import { Platform, Vibration } from 'react-native';

import { createAlertServices } from './phone-alerts';

jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(),
  createAudioPlayer: jest.fn(() => ({
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  })),
}));

jest.mock('expo-notifications', () => ({
  AndroidAudioUsage: { ALARM: 4 },
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const NOTIFICATION = { kind: 'cycle', atMs: 120_000, title: 'title', body: 'body' };
const { sounds, notifications } = createAlertServices();

jest.useFakeTimers();
beforeEach(() => jest.clearAllMocks());

test('schedules a time-sensitive notification with its sound and channel', async () => {
  await notifications.replaceSchedule([NOTIFICATION]);

  expect(ExpoNotifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    content: {
      title: 'title',
      body: 'body',
      sound: 'cpr_cycle.wav',
      interruptionLevel: 'timeSensitive',
    },
    trigger: { type: 'date', date: 120_000, channelId: 'cpr-cycle' },
  });
});

test('creates a channel for each sound, on Android only', async () => {
  await notifications.replaceSchedule([NOTIFICATION]);

  const { calls } = ExpoNotifications.setNotificationChannelAsync.mock;
  expect(calls.map(([channelId, { sound }]) => `${channelId} ${sound}`)).toEqual(
    Platform.select({
      ios: [],
      android: ['cpr-cycle cpr_cycle.wav', 'cpr-adrenaline cpr_adrenaline.wav'],
    }),
  );
});

test('overlapping replacements leave only the last schedule pending', async () => {
  let pendingTimesMs = [];
  ExpoNotifications.cancelAllScheduledNotificationsAsync.mockImplementation(
    async () => (pendingTimesMs = []),
  );
  ExpoNotifications.scheduleNotificationAsync.mockImplementation(async ({ trigger }) =>
    pendingTimesMs.push(trigger.date),
  );

  await Promise.all([
    notifications.replaceSchedule([NOTIFICATION]),
    notifications.replaceSchedule([{ ...NOTIFICATION, atMs: 130_000 }]),
  ]);

  expect(pendingTimesMs).toEqual([130_000]);
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'askable'],
  [{ granted: false, canAskAgain: false }, 'refused'],
])('reads the permission %j as %s', async (response, expected) => {
  ExpoNotifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await notifications.getPermission()).toBe(expected);
});

test.each([
  [30, false],
  [31, Platform.OS === 'android'],
])('system version %i has exact-alarm settings: %s', (version, expected) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

  const { openExactAlarmSettings } = createAlertServices().notifications;

  expect(openExactAlarmSettings !== undefined).toBe(expected);
});

test('a cycle end vibrates three times', async () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate');

  await sounds.playTone('cycle');

  expect(vibrate).toHaveBeenCalledWith(
    Platform.select({ ios: [0, 900, 900], android: [0, 600, 300, 600, 300, 600] }),
  );
});

test('a tone plays in silent mode', async () => {
  await sounds.playTone('cycle');

  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: true }),
  );
  expect(createAudioPlayer.mock.results[0].value.play).toHaveBeenCalledTimes(1);
});

test('a tone vibrates even when the audio fails', async () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate');
  setAudioModeAsync.mockRejectedValueOnce(new Error('audio session is busy'));

  await expect(sounds.playTone('cycle')).rejects.toThrow('busy');

  expect(vibrate).toHaveBeenCalledTimes(1);
});

test('the metronome loops its file', async () => {
  await sounds.startMetronome();

  expect(createAudioPlayer.mock.results[0].value.loop).toBe(true);
});

test('stopping the metronome releases its player', async () => {
  const stopMetronome = await sounds.startMetronome();

  stopMetronome();

  expect(createAudioPlayer.mock.results[0].value.release).toHaveBeenCalledTimes(1);
});
