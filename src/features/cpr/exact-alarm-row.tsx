import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useServices } from '@/services/services-context';
import { Card } from '@/ui/card';
import { ListRow } from '@/ui/list-row';

import { reportSettingsFailure } from './report-failure';
import { useIsCodeRunning } from './session-context';

/** Android 12. Earlier versions need no permission and have no such settings screen. */
const EXACT_ALARM_API_LEVEL = 31;

/** Opens Android's exact-alarm settings. JavaScript cannot read that permission, so none is shown. */
export function ExactAlarmRow(): ReactNode {
  const { t } = useTranslation('cpr');
  const { notifications } = useServices();
  const isRunning = useIsCodeRunning();
  if (Platform.OS !== 'android' || Platform.Version < EXACT_ALARM_API_LEVEL || isRunning)
    return null;
  return (
    <Card>
      <ListRow
        icon={AlarmClock}
        title={t('exactAlarms.title')}
        subtitle={t('exactAlarms.subtitle')}
        onPress={() => void notifications.openExactAlarmSettings().catch(reportSettingsFailure)}
      />
    </Card>
  );
}
