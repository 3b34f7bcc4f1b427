export { RootCrashScreen as ErrorBoundary } from '@/features/shell/crash-screen';
export { RootLayout as default } from '@/features/shell/root-layout';

// A link to any screen keeps the tabs beneath it, so that going back stays in the app.
export const unstable_settings = { anchor: '(tabs)' };
