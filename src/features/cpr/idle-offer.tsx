import { useIsFocused } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isIdle } from '@/domain/cpr/alerts';
import { Banner } from '@/ui/banner';
import { ConfirmDialog } from '@/ui/confirm-dialog';

import { useCodeSession, useCodeState, useCodeStatus } from './session-context';
import { useSingleTap } from './use-single-tap';

function VisibleOffer(): ReactNode {
  const { t } = useTranslation('cpr');
  const replaceCode = useSingleTap(useCodeSession().replaceCode);
  const isCodeIdle = useCodeStatus(isIdle);
  const [isAsking, setIsAsking] = useState(isCodeIdle);

  if (isAsking) {
    return (
      <ConfirmDialog
        title={t('idle.title')}
        message={t('idle.message')}
        confirmLabel={t('idle.confirm')}
        cancelLabel={t('idle.cancel')}
        onConfirm={() => {
          setIsAsking(false);
          replaceCode();
        }}
        onCancel={() => setIsAsking(false)}
      />
    );
  }
  if (!isCodeIdle) return null;
  return (
    <Banner
      severity="neutral"
      title={t('idle.title')}
      text={t('idle.shortMessage')}
      action={{ label: t('idle.confirm'), onPress: replaceCode }}
    />
  );
}

/**
 * Offers a new log in place of one that was left open. It asks in a dialog when the timer comes
 * into view, and only shows a banner to someone who is already watching it.
 */
export function IdleOffer(): ReactNode {
  const isFocused = useIsFocused();
  const isInBackground = useCodeState((state) => state.isInBackground);
  return isFocused && !isInBackground && <VisibleOffer />;
}
