/** Tests set `notifications.permission`, and read `schedule`, `playedTones` and `isMetronomeOn`. */
export function createFakeAlertServices() {
  const sounds = {
    playedTones: [],
    isMetronomeOn: false,
    async playTone(tone) {
      sounds.playedTones.push(tone);
    },
    async startMetronome() {
      sounds.isMetronomeOn = true;
      return () => void (sounds.isMetronomeOn = false);
    },
  };
  const tapListeners = new Set<() => void>();
  const notifications = {
    permission: 'granted',
    schedule: [],
    getPermission: async () => notifications.permission,
    requestPermission: jest.fn(async () => {}),
    async replaceSchedule(schedule) {
      notifications.schedule = schedule;
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => void tapListeners.delete(listener);
    },
    emitTap: () => tapListeners.forEach((listener) => listener()),
    openSettings: jest.fn(async () => {}),
  };
  return { sounds, notifications };
}
