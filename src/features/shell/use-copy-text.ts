import { useTranslation } from 'react-i18next';

import { useServices } from '@/services/services-context';
import { showSnackbar } from '@/ui/snackbar';

/** Returns a function that copies text and tells the user whether that worked. */
export function useCopyText(): (text: string) => void {
  const { t } = useTranslation();
  const { copyText } = useServices();
  return (text) => {
    copyText(text).then(
      () => showSnackbar({ text: t('copied') }),
      () => showSnackbar({ text: t('copyFailed') }),
    );
  };
}
