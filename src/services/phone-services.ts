import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { impactAsync, notificationAsync, selectionAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { openDatabaseAsync } from 'expo-sqlite';
import { Share } from 'react-native';

import { createAlertServices } from './phone-alerts';
import { createLabelServices } from './phone-labels';
import { createStatsServices } from './phone-stats';
import type { HapticKind, Services } from './services';

const DATABASE_NAME = 'abaco.db';

function playHaptic(kind: HapticKind): void {
  const playFeedback = {
    selection: selectionAsync,
    impact: impactAsync,
    success: notificationAsync,
  }[kind];
  void playFeedback();
}

function keepScreenAwake(tag: string): () => void {
  // Both calls reject on Android while no activity is in the foreground, when neither matters.
  activateKeepAwakeAsync(tag).catch(() => undefined);
  return () => void deactivateKeepAwake(tag).catch(() => undefined);
}

function isReachable({ isConnected, isInternetReachable }: NetworkState): boolean {
  return isConnected === true && isInternetReachable !== false;
}

export function createPhoneServices(): Services {
  return {
    ...createAlertServices(),
    ...createLabelServices(),
    ...createStatsServices(),
    openSqlite: () => openDatabaseAsync(DATABASE_NAME),
    getNowMs: () => Date.now(),
    createUuid: () => randomUUID(),
    async copyText(text) {
      await setStringAsync(text);
    },
    async shareText(text) {
      await Share.share({ message: text });
    },
    playHaptic,
    keepScreenAwake,
    network: {
      isOnline: async () => isReachable(await getNetworkStateAsync()),
      subscribe(listener) {
        const subscription = addNetworkStateListener((state) => listener(isReachable(state)));
        return () => subscription.remove();
      },
    },
  };
}
