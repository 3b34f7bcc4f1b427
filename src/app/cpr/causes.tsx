export { CrashScreen as ErrorBoundary } from '@/features/shell/crash-screen';
export { CausesScreen as default } from '@/features/cpr/causes-screen';
