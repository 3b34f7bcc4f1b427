import { createStore, type StoreApi } from 'zustand';

import { planNotifications } from '@/domain/cpr/notifications';
import type { RunningCode } from '@/domain/cpr/running-code';
import type { NotificationPermission, Notifications } from '@/services/alerts';

interface SchedulerState {
  /** Null until it has been read. */
  permission: NotificationPermission | null;
  hasFailed: boolean;
}

/** No method rejects: a failure sets hasFailed. */
export interface NotificationScheduler {
  store: StoreApi<SchedulerState>;
  /** Reads the permission and makes the pending notifications match the code, or its absence. */
  syncSchedule(): Promise<void>;
  /** Does nothing unless the permission is askable. */
  requestPermission(): Promise<void>;
}

export function createNotificationScheduler(
  notifications: Notifications,
  getCode: () => RunningCode | null,
): NotificationScheduler {
  const store = createStore<SchedulerState>(() => ({ permission: null, hasFailed: false }));

  async function syncSchedule(): Promise<void> {
    try {
      const permission = await notifications.getPermission();
      store.setState({ permission });
      const code = getCode();
      await notifications.replaceSchedule(
        code && permission === 'granted'
          ? planNotifications(code.log.startedAtMs, code.status, code.elapsedMs)
          : [],
      );
      store.setState({ hasFailed: false });
    } catch {
      store.setState({ hasFailed: true });
    }
  }

  async function showPrompt(): Promise<void> {
    if ((await notifications.getPermission()) !== 'askable') return;
    await notifications.requestPermission();
    await syncSchedule();
  }

  return {
    store,
    syncSchedule,
    requestPermission: () => showPrompt().catch(() => store.setState({ hasFailed: true })),
  };
}
