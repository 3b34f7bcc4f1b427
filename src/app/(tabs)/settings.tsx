export { CrashScreen as ErrorBoundary } from '@/features/shell/crash-screen';
export { SettingsScreen as default } from '@/features/settings/settings-screen';
