import { createContext } from 'react';
import { type StoreApi, useStore } from 'zustand';

import { parseSettings } from '@/domain/settings';
import type { Services } from '@/services/services';
import { useRequiredContext } from '@/services/use-required-context';
import { createDatabase, createUnavailableDatabase, type Database } from '@/storage/database';
import { listFavouriteIds } from '@/storage/favourites';
import { migrateDatabase } from '@/storage/migrations';
import { listRecentIds } from '@/storage/recents';
import { readSettings } from '@/storage/settings';

import { createPreferencesStore, type Preferences } from './preferences-store';

export interface AppStorage {
  database: Database;
  /** False when the database could not be opened. Every database operation then rejects. */
  isAvailable: boolean;
  preferences: StoreApi<Preferences>;
}

/** Opens and migrates the database and loads the preferences. Never rejects: calculators need no storage. */
export async function openAppStorage({ openSqlite, getNowMs }: Services): Promise<AppStorage> {
  try {
    const connection = await openSqlite();
    await migrateDatabase(connection);
    const database = createDatabase(connection);
    const [settings, favouriteIds, recentIds] = await Promise.all([
      readSettings(database),
      listFavouriteIds(database),
      listRecentIds(database),
    ]);
    const preferences = createPreferencesStore(
      database,
      { settings, favouriteIds, recentIds },
      getNowMs,
    );
    return { database, preferences, isAvailable: true };
  } catch (error) {
    const database = createUnavailableDatabase(error);
    const defaults = { settings: parseSettings({}), favouriteIds: [], recentIds: [] };
    return {
      database,
      preferences: createPreferencesStore(database, defaults, getNowMs),
      isAvailable: false,
    };
  }
}

export const AppStorageContext = createContext<AppStorage | null>(null);

export function useAppStorage(): AppStorage {
  return useRequiredContext(AppStorageContext, 'AppStorageContext');
}

export function usePreferences<Selection>(
  select: (preferences: Preferences) => Selection,
): Selection {
  return useStore(useAppStorage().preferences, select);
}
