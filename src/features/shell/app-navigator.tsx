import { DefaultTheme, Stack, type Theme, ThemeProvider } from 'expo-router';
import { type ReactNode, useMemo } from 'react';

import { CodeProvider } from '@/features/cpr/code-provider';
import { useColors } from '@/ui/theme';
import { DURATIONS_MS } from '@/ui/tokens';

/** Colours each screen and the native container, which shows behind a transition. */
function useNavigationTheme(): Theme {
  const { background } = useColors();
  return useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );
}

export function AppNavigator(): ReactNode {
  return (
    <CodeProvider>
      <ThemeProvider value={useNavigationTheme()}>
        <Stack
          screenOptions={{
            headerShown: false,
            // On iOS 26 a rightward drag anywhere, such as on a chart, would close the tool and lose its form.
            fullScreenGestureEnabled: false,
          }}
        >
          <Stack.Screen name="(tabs)" />
          <Stack.Screen
            name="cpr"
            options={{ animation: 'slide_from_bottom', animationDuration: DURATIONS_MS.sheet }}
          />
          <Stack.Screen
            name="note"
            options={{
              presentation: 'transparentModal',
              animation: 'fade',
              contentStyle: { backgroundColor: 'transparent' },
            }}
          />
        </Stack>
      </ThemeProvider>
    </CodeProvider>
  );
}
