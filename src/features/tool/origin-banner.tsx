import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/ui/banner';

import { useSessionState } from './session-context';
import { useClearForm } from './use-clear-form';

/** Says that the form holds an example or a saved calculation rather than the current patient. */
export function OriginBanner({ savedBanner }: { savedBanner: ReactNode }): ReactNode {
  const { t } = useTranslation('tool');
  const origin = useSessionState((state) => state.origin);
  const clearForm = useClearForm();
  if (origin === 'user') return null;
  if (origin === 'saved') return savedBanner;
  return (
    <Banner
      severity="neutral"
      title={t('example')}
      text={t('exampleNotice')}
      action={{ label: t('leaveExample'), onPress: clearForm }}
    />
  );
}
