import { usePathname } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import { create } from 'zustand';

import { FadeIn } from './fade-in';
import { useBottomPadding } from './screen';
import { Text } from './text';
import { SHADOWS } from './tokens';

interface SnackbarMessage {
  text: string;
  action?: { label: string; onPress: () => void };
}

const DURATION_MS = 2500;
const DURATION_WITH_ACTION_MS = 8000;
/** Clears the action bar and the tab bar's raised button. */
const BOTTOM_OFFSET = 84;

const useSnackbarStore = create<{ message: SnackbarMessage | null }>(() => ({ message: null }));

/** Shows message in place of the current one. */
export function showSnackbar(message: SnackbarMessage): void {
  useSnackbarStore.setState({ message });
  AccessibilityInfo.announceForAccessibility(message.text);
}

function hideSnackbar(message: SnackbarMessage): void {
  if (useSnackbarStore.getState().message === message) useSnackbarStore.setState({ message: null });
}

export function SnackbarHost(): ReactNode {
  const message = useSnackbarStore((state) => state.message);
  const pathname = usePathname();
  const bottom = useBottomPadding() + BOTTOM_OFFSET;

  useEffect(() => {
    if (!message) return;
    const timeoutId = setTimeout(
      () => hideSnackbar(message),
      message.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
    );
    return () => {
      clearTimeout(timeoutId);
      hideSnackbar(message);
    };
  }, [message]);

  // An action belongs to the screen that offered it.
  useEffect(() => {
    if (useSnackbarStore.getState().message?.action) useSnackbarStore.setState({ message: null });
  }, [pathname]);

  if (!message) return null;
  const { text, action } = message;
  return (
    <View
      className="absolute left-margin right-margin"
      style={{ bottom, pointerEvents: action ? 'auto' : 'none' }}
    >
      <FadeIn>
        <View
          className="min-h-12 flex-row items-center rounded-field bg-inverse"
          style={{ boxShadow: SHADOWS.raised }}
        >
          <Text color="white" className="flex-1 px-4 py-2">
            {text}
          </Text>
          {action && (
            <Pressable
              role="button"
              onPress={() => {
                hideSnackbar(message);
                action.onPress();
              }}
              className="justify-center self-stretch px-4 active:opacity-60"
            >
              <Text font="strong" color="inverseAccent">
                {action.label}
              </Text>
            </Pressable>
          )}
        </View>
      </FadeIn>
    </View>
  );
}
