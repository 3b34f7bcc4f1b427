export { CrashScreen as ErrorBoundary } from '@/features/shell/crash-screen';
export { AboutScreen as default } from '@/features/settings/about-screen';
