import { router } from 'expo-router';
import BookmarkX from 'lucide-react-native/icons/bookmark-x';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { StoredCalculation } from '@/domain/tool/saved-calculation';
import { useStoredQuery } from '@/features/shell/use-stored-query';
import type { Database } from '@/storage/database';
import { findCalculation } from '@/storage/saved-calculations';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';
import { ScreenHeader } from '@/ui/screen-header';

import { ReadFailure } from './read-failure';

interface CalculationLoaderProps {
  calculationId: string;
  renderScreen(calculation: StoredCalculation): ReactNode;
}

/** Reads a saved calculation for renderScreen, or shows why it could not. */
export function CalculationLoader({
  calculationId,
  renderScreen,
}: CalculationLoaderProps): ReactNode {
  const { t } = useTranslation('saved');
  const [query, reloadCalculation] = useStoredQuery(
    useCallback((database: Database) => findCalculation(database, calculationId), [calculationId]),
  );
  if (query.status === 'loaded' && query.data) return renderScreen(query.data);
  if (query.status === 'pending') return null;
  return (
    <Screen>
      <ScreenHeader title={t('title')} />
      {query.status === 'failed' ? (
        <ReadFailure onRetry={reloadCalculation} />
      ) : (
        <EmptyState
          icon={BookmarkX}
          title={t('missingTitle')}
          message={t('missingMessage')}
          action={{ label: t('showAll'), onPress: () => router.dismissTo('/saved') }}
        />
      )}
    </Screen>
  );
}
