import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Delete from 'lucide-react-native/icons/delete';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/ui/icon';
import { useBottomPadding } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useBackPress } from '@/ui/use-back-press';
import { useIsShortScreen } from '@/ui/use-is-short-screen';

import { BACKSPACE_KEY, COMMA_KEY, MINUS_KEY } from './apply-key';

const KEY_COLUMNS = [
  ['1', '4', '7', MINUS_KEY],
  ['2', '5', '8', '0'],
  ['3', '6', '9', COMMA_KEY],
];
const KEY_CLASSES = 'items-center justify-center rounded-tile active:bg-primary-tint';

interface NumericKeypadProps {
  allowsDecimals: boolean;
  allowsNegative: boolean;
  hasNextField: boolean;
  onPressKey: (key: string) => void;
  onSubmit: () => void;
  onHide: () => void;
}

export function NumericKeypad({
  allowsDecimals,
  allowsNegative,
  hasNextField,
  onPressKey,
  onSubmit,
  onHide,
}: NumericKeypadProps): ReactNode {
  const { t } = useTranslation();
  useBackPress(onHide);
  const keyClasses = `${KEY_CLASSES} ${useIsShortScreen() ? 'h-11' : 'h-[50px]'}`;
  const signKeys: Record<string, { label: string; isEnabled: boolean }> = {
    [MINUS_KEY]: { label: t('keypad.minus'), isEnabled: allowsNegative },
    [COMMA_KEY]: { label: t('keypad.comma'), isEnabled: allowsDecimals },
  };

  return (
    <View
      role="toolbar"
      aria-label={t('keypad.label')}
      className="flex-row gap-1.5 rounded-t-card border-t border-border bg-control px-2 pt-2"
      style={{ paddingBottom: useBottomPadding() }}
    >
      {KEY_COLUMNS.map((keys) => (
        <View key={keys[0]} className="flex-1 gap-1.5">
          {keys.map((key) => {
            const { label, isEnabled } = signKeys[key] ?? { label: key, isEnabled: true };
            return (
              <Pressable
                key={key}
                role="button"
                aria-label={label}
                disabled={!isEnabled}
                onPress={() => onPressKey(key)}
                className={`${keyClasses} bg-key`}
              >
                <Text size="large" color={isEnabled ? 'text' : 'neutral'}>
                  {key}
                </Text>
              </Pressable>
            );
          })}
        </View>
      ))}
      <View className="flex-1 gap-1.5">
        <Pressable
          role="button"
          aria-label={t('keypad.backspace')}
          onPress={() => onPressKey(BACKSPACE_KEY)}
          className={`${keyClasses} bg-key-alt`}
        >
          <Icon glyph={Delete} size={22} />
        </Pressable>
        <Pressable
          role="button"
          aria-label={t('keypad.hide')}
          onPress={onHide}
          className={`${keyClasses} bg-key-alt`}
        >
          <Icon glyph={ChevronDown} size={22} />
        </Pressable>
        <Pressable role="button" onPress={onSubmit} className={`${KEY_CLASSES} flex-1 bg-primary`}>
          <Text size="caption" font="strong" color="onPrimary">
            {t(hasNextField ? 'keypad.next' : 'keypad.done')}
          </Text>
        </Pressable>
      </View>
    </View>
  );
}
