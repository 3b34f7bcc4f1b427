import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { CodeProvider } from '@/features/cpr/code-provider';
import { useColors } from '@/ui/theme';
import { DURATIONS_MS } from '@/ui/tokens';

export function AppNavigator(): ReactNode {
  const colors = useColors();
  return (
    <CodeProvider>
      <Stack
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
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
    </CodeProvider>
  );
}
