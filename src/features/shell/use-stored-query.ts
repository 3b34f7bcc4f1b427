import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useAppStorage } from '@/features/shell/app-storage';
import type { Database } from '@/storage/database';

type QueryState<Data> =
  { status: 'pending' } | { status: 'failed' } | { status: 'loaded'; data: Data };

/**
 * Runs readData, which must be stable, each time that the screen gains focus.
 * initialData, when given, is the result until the first read ends.
 */
export function useStoredQuery<Data>(
  readData: (database: Database) => Promise<Data>,
  initialData?: Data,
): [state: QueryState<Data>, reloadData: () => void] {
  const { database } = useAppStorage();
  const [state, setState] = useState<QueryState<Data>>(
    initialData ? { status: 'loaded', data: initialData } : { status: 'pending' },
  );
  const reloadData = useCallback(() => {
    readData(database).then(
      (data) => setState({ status: 'loaded', data }),
      () => setState({ status: 'failed' }),
    );
  }, [database, readData]);
  useFocusEffect(reloadData);
  return [state, reloadData];
}
