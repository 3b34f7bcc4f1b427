import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/services/services-context';
import { Card } from '@/ui/card';
import { ListRow } from '@/ui/list-row';

import { reportSettingsFailure } from './report-failure';
import { useIsCodeRunning } from './session-context';

/** Opens Android's exact-alarm settings. The app cannot read that permission, so the row has no state. */
export function ExactAlarmRow(): ReactNode {
  const { t } = useTranslation('cpr');
  const { openExactAlarmSettings } = useServices().notifications;
  const isRunning = useIsCodeRunning();
  if (!openExactAlarmSettings || isRunning) return null;
  return (
    <Card>
      <ListRow
        icon={AlarmClock}
        title={t('exactAlarms.title')}
        subtitle={t('exactAlarms.subtitle')}
        onPress={() => void openExactAlarmSettings().catch(reportSettingsFailure)}
      />
    </Card>
  );
}
