import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate, formatTime } from '@/domain/dates/date-text';
import { restoreForm } from '@/domain/tool/saved-calculation';
import type { ToolEntry } from '@/features/catalogue/catalogue-entry';
import { NotFoundScreen } from '@/features/shell/not-found-screen';
import { useStoredQuery } from '@/features/shell/use-stored-query';
import { ToolScreen } from '@/features/tool/tool-screen';
import type { Database } from '@/storage/database';
import { findStoredForm } from '@/storage/saved-calculations';
import { Banner } from '@/ui/banner';

export function ReopenedTool({
  tool,
  calculationId,
}: {
  tool: ToolEntry;
  calculationId: string;
}): ReactNode {
  const { t } = useTranslation('saved');
  const [query] = useStoredQuery(
    useCallback((database: Database) => findStoredForm(database, calculationId), [calculationId]),
  );
  if (query.status === 'pending') return null;
  if (query.status === 'failed' || query.data?.toolId !== tool.id) return <NotFoundScreen />;

  const savedAt = new Date(query.data.createdAt);
  const form = restoreForm(tool.getDefinition().inputs, query.data);
  const banner = (
    <Banner
      severity="neutral"
      text={t('savedAt', { date: formatDate(savedAt), time: formatTime(savedAt) })}
    />
  );
  return <ToolScreen tool={tool} saved={{ form, banner }} />;
}
