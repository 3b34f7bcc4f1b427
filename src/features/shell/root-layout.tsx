import { useFonts } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';

import { StatsProvider } from '@/features/stats/stats-provider';
import { WelcomeScreen } from '@/features/welcome/welcome-screen';
import { useServices } from '@/services/services-context';
import { FONT_ASSETS } from '@/ui/fonts';
import { SnackbarHost } from '@/ui/snackbar';
import { ThemeScope } from '@/ui/theme';

import { AppNavigator } from './app-navigator';
import { type AppStorage, AppStorageContext, openAppStorage, usePreferences } from './app-storage';

void preventAutoHideAsync();

function ThemedApp(): ReactNode {
  const theme = usePreferences(({ settings }) => settings.theme);
  const hasAcceptedDisclaimer = usePreferences(({ settings }) => settings.hasAcceptedDisclaimer);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;
  useEffect(() => hide(), []);

  return (
    <ThemeScope scheme={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {/* The disclaimer is not a route, so no link skips it, and a link's target opens after it. */}
      {hasAcceptedDisclaimer ? <AppNavigator /> : <WelcomeScreen />}
      <SnackbarHost />
    </ThemeScope>
  );
}

/** Loads the fonts and the stored preferences behind the splash screen. */
export function RootLayout(): ReactNode {
  const services = useServices();
  const [storage, setStorage] = useState<AppStorage>();
  useEffect(() => {
    void openAppStorage(services).then(setStorage);
  }, [services]);
  const [hasFonts, fontError] = useFonts(FONT_ASSETS);

  if (!storage || !(hasFonts || fontError)) return null;
  return (
    <AppStorageContext value={storage}>
      <StatsProvider>
        <ThemedApp />
      </StatsProvider>
    </AppStorageContext>
  );
}
