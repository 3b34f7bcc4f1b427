import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { hasEnded } from '@/domain/cpr/code-log';
import { formatCodeReport } from '@/domain/cpr/report';
import { useCopyText } from '@/features/shell/use-copy-text';
import { useServices } from '@/services/services-context';
import { Banner } from '@/ui/banner';

import { reportSettingsFailure } from './report-failure';
import { useCodeSession, useIsCodeRunning } from './session-context';

/** One banner for each log that could not be written. An ended log can be copied meanwhile. */
export function WriteFailureNotices(): ReactNode {
  const { t } = useTranslation('cpr');
  const copyText = useCopyText();
  const failedLogs = useStore(
    useCodeSession().writer.store,
    useShallow((state) => state.failedLogs),
  );
  const banner = { severity: 'critical', title: t('writeFailed.title') } as const;
  return failedLogs.map((log) =>
    hasEnded(log) ? (
      <Banner
        key={log.id}
        {...banner}
        text={t('writeFailed.ended')}
        action={{ label: t('writeFailed.copy'), onPress: () => copyText(formatCodeReport(log)) }}
      />
    ) : (
      <Banner key={log.id} {...banner} text={t('writeFailed.running')} />
    ),
  );
}

export function useHasNotificationNotice(): boolean {
  return useStore(
    useCodeSession().scheduler.store,
    ({ permission, hasFailed }) =>
      hasFailed || permission === 'askable' || permission === 'refused',
  );
}

/** Explains why no alert will arrive in the background, and leads to the remedy. */
export function NotificationNotice(): ReactNode {
  const { t } = useTranslation('cpr');
  const { notifications } = useServices();
  const { scheduler } = useCodeSession();
  const isRunning = useIsCodeRunning();
  const permission = useStore(scheduler.store, (state) => state.permission);
  const hasNotice = useHasNotificationNotice();
  const banner = { severity: 'warning', icon: BellOff, title: t('notifications.title') } as const;
  const openSettings = (): void => void notifications.openSettings().catch(reportSettingsFailure);

  if (!hasNotice) return null;
  if (permission === null || permission === 'granted') {
    return <Banner {...banner} text={t('notifications.scheduleFailed')} />;
  }
  // During a code the whole banner is the button, which leaves more room for the log.
  if (isRunning) {
    return (
      <Pressable role="button" onPress={openSettings} className="active:opacity-70">
        <Banner {...banner} text={t('notifications.tapForSettings')} />
      </Pressable>
    );
  }
  const action =
    permission === 'askable'
      ? { label: t('notifications.allow'), onPress: scheduler.requestPermission }
      : { label: t('notifications.openSettings'), onPress: openSettings };
  return <Banner {...banner} text={t('notifications.explanation')} action={action} />;
}
