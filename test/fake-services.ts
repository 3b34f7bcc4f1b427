import { randomUUID } from 'node:crypto';

import { TEST_NOW } from './evaluate';
import { createFakeAlertServices } from './fake-alerts';
import { createFakeLabelServices } from './fake-labels';
import { createFakeStatsServices } from './fake-stats';
import { createTestConnection } from './sqlite';

/** Creates a network whose connectivity the test changes with setOnline. */
export function createFakeNetwork(isInitiallyOnline = false) {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = isInitiallyOnline;
  return {
    isOnline: async () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setOnline(isNowOnline: boolean) {
      isOnline = isNowOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
  };
}

/** Creates the services of an offline device. Tests read `connection` and set `clock.nowMs`. */
export async function createFakeServices(overrides = {}) {
  const connection = await createTestConnection();
  const keepAwakeTags = new Set<string>();
  const clock = { nowMs: TEST_NOW.getTime() };
  return {
    connection,
    clock,
    openSqlite: async () => connection,
    getNowMs: () => clock.nowMs,
    createUuid: randomUUID,
    copyText: jest.fn(async () => {}),
    shareText: jest.fn(async () => {}),
    playHaptic: jest.fn(),
    keepAwakeTags,
    keepScreenAwake(tag) {
      keepAwakeTags.add(tag);
      return () => void keepAwakeTags.delete(tag);
    },
    network: createFakeNetwork(),
    ...createFakeAlertServices(),
    ...createFakeLabelServices(),
    ...createFakeStatsServices(),
    ...overrides,
  };
}

export function createServicesThatCannotOpen() {
  return createFakeServices({
    openSqlite: () => Promise.reject(new Error('unable to open database file')),
  });
}
