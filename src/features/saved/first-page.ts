import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import type { SavedRecord } from '@/domain/saved/saved-record';
import { useAppStorage } from '@/features/shell/app-storage';
import type { Database } from '@/storage/database';

import { listRecords } from './list-records';

export const FIRST_PAGE_SIZE = 50;

const prefetchedPages = new WeakMap<Database, SavedRecord[]>();

/** Reads the first page of Salvos whenever the calling screen gains focus, so that Salvos opens with rows. */
export function usePrefetchFirstPage(): void {
  const { database } = useAppStorage();
  useFocusEffect(
    useCallback(() => {
      listRecords(database, FIRST_PAGE_SIZE).then(
        (records) => prefetchedPages.set(database, records),
        // Salvos repeats the read, and reports its failure.
        () => prefetchedPages.delete(database),
      );
    }, [database]),
  );
}

export function getPrefetchedPage(database: Database): SavedRecord[] | undefined {
  return prefetchedPages.get(database);
}
