import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';

import { Button } from './button';
import { Text } from './text';
import { ThemeScope, useScheme } from './theme';

interface ConfirmPromptProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** A question and its two answers, without a surface. */
export function ConfirmPrompt({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onCancel,
}: ConfirmPromptProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      <Text role="heading" size="header" font="strong">
        {title}
      </Text>
      <Text color="muted" className="mb-3">
        {message}
      </Text>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        onPress={onConfirm}
      />
      <Button label={cancelLabel ?? t('cancel')} variant="outline" onPress={onCancel} />
    </View>
  );
}

/** A modal question. It is visible for as long as it is mounted. */
export function ConfirmDialog(props: ConfirmPromptProps): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={props.title}
      onRequestClose={props.onCancel}
    >
      <ThemeScope scheme={useScheme()}>
        <View className="flex-1 items-center justify-center bg-scrim p-6">
          <View className="w-full max-w-[360px] gap-2 rounded-sheet border border-border bg-surface p-6">
            <ConfirmPrompt {...props} />
          </View>
        </View>
      </ThemeScope>
    </Modal>
  );
}
