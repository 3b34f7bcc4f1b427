import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/ui/screen';
import { ScreenHeader } from '@/ui/screen-header';

import { useCodeState } from './session-context';
import { TimelineList } from './timeline-list';

/** The whole log of the running code. */
export function TimelineScreen(): ReactNode {
  const { t } = useTranslation('cpr');
  const log = useCodeState(({ code }) => code?.log);
  if (!log) return <Redirect href="/cpr" />;
  return (
    <Screen>
      <ScreenHeader title={t('events.title')} />
      <TimelineList log={log} />
    </Screen>
  );
}
