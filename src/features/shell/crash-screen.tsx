import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';

import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';
import { ScreenHeader } from '@/ui/screen-header';
import { ThemeScope } from '@/ui/theme';

function CrashMessage({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={TriangleAlert}
      title={t('crash.title')}
      message={t('crash.message')}
      action={{ label: t('retry'), onPress: () => void retry() }}
    />
  );
}

/** Replaces one screen that threw. The navigator stays mounted, so the user can also go back. */
export function CrashScreen(props: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('appName')} />
      <CrashMessage {...props} />
    </Screen>
  );
}

/** Replaces the root layout, and with it the theme. Retrying starts the app again. */
export function RootCrashScreen(props: ErrorBoundaryProps): ReactNode {
  return (
    <ThemeScope scheme={useColorScheme() === 'dark' ? 'dark' : 'light'}>
      <Screen>
        <CrashMessage {...props} />
      </Screen>
    </ThemeScope>
  );
}
