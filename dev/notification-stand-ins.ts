import type { AlertServices, NotificationPermission } from '@/services/alerts';
import { showSnackbar } from '@/ui/snackbar';

import { getLaunchParameter } from './launch-parameter';

const PERMISSIONS: readonly NotificationPermission[] = ['granted', 'askable', 'refused'];

async function explainMissingSettings(): Promise<void> {
  showSnackbar({ text: 'No celular, isto abre as configurações do sistema.' });
}

/**
 * A browser cannot schedule notifications, so this stand-in delivers none. The launch URL can set
 * `notifications` to `askable`, `refused` or `failing`, and `exactAlarms` to `on`.
 */
export function createNotificationStandIns(): Partial<AlertServices> {
  const scenario = getLaunchParameter('notifications');
  let permission = PERMISSIONS.find((candidate) => candidate === scenario) ?? 'granted';
  return {
    notifications: {
      getPermission: async () => permission,
      async requestPermission() {
        if (permission === 'askable') permission = 'granted';
      },
      async replaceSchedule() {
        if (scenario === 'failing') throw new Error('The launch URL has notifications=failing');
      },
      subscribeToTaps: () => () => undefined,
      openSettings: explainMissingSettings,
      openExactAlarmSettings:
        getLaunchParameter('exactAlarms') === 'on' ? explainMissingSettings : undefined,
    },
  };
}
