import { t } from 'i18next';

import { showSnackbar } from '@/ui/snackbar';

export function reportSoundFailure(): void {
  showSnackbar({ text: t('cpr:soundFailed') });
}

export function reportSettingsFailure(): void {
  showSnackbar({ text: t('cpr:settingsFailed') });
}
