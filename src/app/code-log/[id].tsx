export { CrashScreen as ErrorBoundary } from '@/features/shell/crash-screen';
export { CodeLogScreen as default } from '@/features/cpr/code-log-screen';
