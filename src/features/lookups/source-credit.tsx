import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LookupId } from '@/domain/lookups/lookup-row';
import { Text } from '@/ui/text';

export function SourceCredit({ lookupId }: { lookupId: LookupId }): ReactNode {
  const { t } = useTranslation('lookups');
  return (
    <Text size="label" color="muted" className="px-1 pt-1">
      {t(`credits.${lookupId}`)}
      {lookupId !== 'drugs' && ` ${t('credits.icdSynonyms')}`}
    </Text>
  );
}
