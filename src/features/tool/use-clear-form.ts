import { useTranslation } from 'react-i18next';

import { createEmptyForm, hasUserEntries } from '@/domain/tool/form';
import { usePreferences } from '@/features/shell/app-storage';
import { useServices } from '@/services/services-context';
import { showSnackbar } from '@/ui/snackbar';

import { useToolSession } from './session-context';
import type { ToolSession } from './tool-session';

/** Shows text with "Desfazer", which restores the form as it is now. */
export function offerUndo(session: ToolSession, text: string, undoLabel: string): void {
  const { form, origin } = session.store.getState();
  showSnackbar({
    text,
    action: { label: undoLabel, onPress: () => session.replaceForm(form, origin) },
  });
}

export function useClearForm(): () => void {
  const { t } = useTranslation(['tool', 'common']);
  const session = useToolSession();
  const { getNowMs } = useServices();
  const unitSystem = usePreferences(({ settings }) => settings.units);
  return () => {
    // Clearing an empty form must not replace the offer to undo the previous clearing.
    if (hasUserEntries(session.definition.inputs, session.store.getState().form)) {
      offerUndo(session, t('cleared'), t('common:undo'));
    }
    session.replaceForm(createEmptyForm(session.definition.inputs, unitSystem, getNowMs()), 'user');
    const [firstKey] = Object.keys(session.definition.inputs);
    if (firstKey) session.scrollToInput(firstKey);
  };
}
