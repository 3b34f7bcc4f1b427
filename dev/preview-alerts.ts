import type { AlertServices, NotificationPermission } from '@/services/alerts';
import { showSnackbar } from '@/ui/snackbar';

const PERMISSIONS: readonly NotificationPermission[] = ['granted', 'askable', 'refused'];

async function explainMissingSettings(): Promise<void> {
  showSnackbar({ text: 'No celular, isto abre as configurações do sistema.' });
}

/**
 * A browser cannot schedule notifications, so this stand-in delivers none. Open the preview with
 * `?notifications=askable` or `?notifications=refused` to see those states.
 */
export function createPreviewAlertServices(): Partial<AlertServices> {
  const parameter = new URLSearchParams(location.search).get('notifications');
  let permission = PERMISSIONS.find((candidate) => candidate === parameter) ?? 'granted';
  return {
    notifications: {
      getPermission: async () => permission,
      async requestPermission() {
        if (permission === 'askable') permission = 'granted';
      },
      replaceSchedule: async () => undefined,
      subscribeToTaps: () => () => undefined,
      openSettings: explainMissingSettings,
      openExactAlarmSettings: explainMissingSettings,
    },
  };
}
