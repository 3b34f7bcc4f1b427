export { CrashScreen as ErrorBoundary } from '@/features/shell/crash-screen';
export { CprScreen as default } from '@/features/cpr/cpr-screen';
