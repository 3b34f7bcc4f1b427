import { t } from 'i18next';
import { createStore, type StoreApi } from 'zustand';

import type { Settings } from '@/domain/settings';
import type { Database } from '@/storage/database';
import { deleteFavourite, insertFavourite } from '@/storage/favourites';
import { deleteHistory } from '@/storage/history';
import { insertRecent, MAX_RECENT_COUNT } from '@/storage/recents';
import { writeSetting } from '@/storage/settings';
import { showSnackbar } from '@/ui/snackbar';

interface StoredPreferences {
  settings: Settings;
  favouriteIds: readonly string[];
  recentIds: readonly string[];
}

export interface Preferences extends StoredPreferences {
  toggleFavourite(toolId: string): void;
  addRecent(toolId: string): void;
  changeSetting<Key extends keyof Settings>(key: Key, value: Settings[Key]): void;
  acceptDisclaimer(): void;
  /** Deletes the recents and the saved records. Rejects, and deletes nothing, when the write fails. */
  clearHistory(): Promise<void>;
}

function reportWriteFailure(): void {
  showSnackbar({ text: t('changeNotSaved') });
}

/** Holds the preferences in memory. A change applies at once and is then written to database. */
export function createPreferencesStore(
  database: Database,
  storedPreferences: StoredPreferences,
  getNowMs: () => number,
): StoreApi<Preferences> {
  return createStore<Preferences>((setState, getState) => ({
    ...storedPreferences,

    toggleFavourite(toolId) {
      const { favouriteIds } = getState();
      const isFavourite = favouriteIds.includes(toolId);
      setState({
        favouriteIds: isFavourite
          ? favouriteIds.filter((id) => id !== toolId)
          : [toolId, ...favouriteIds],
      });
      const write = isFavourite
        ? deleteFavourite(database, toolId)
        : insertFavourite(database, toolId, getNowMs());
      write.catch(reportWriteFailure);
    },

    addRecent(toolId) {
      const otherIds = getState().recentIds.filter((id) => id !== toolId);
      setState({ recentIds: [toolId, ...otherIds].slice(0, MAX_RECENT_COUNT) });
      // The user did not ask for this write, so its failure must not interrupt a calculation.
      insertRecent(database, toolId, getNowMs()).catch(() => undefined);
    },

    changeSetting(key, value) {
      setState({ settings: { ...getState().settings, [key]: value } });
      writeSetting(database, key, value).catch(reportWriteFailure);
    },

    acceptDisclaimer() {
      setState({ settings: { ...getState().settings, hasAcceptedDisclaimer: true } });
      // A failed write only shows the disclaimer again on the next launch.
      writeSetting(database, 'hasAcceptedDisclaimer', true).catch(() => undefined);
    },

    async clearHistory() {
      await deleteHistory(database);
      setState({ recentIds: [] });
    },
  }));
}
