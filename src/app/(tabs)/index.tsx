export { CrashScreen as ErrorBoundary } from '@/features/shell/crash-screen';
export { HomeScreen as default } from '@/features/home/home-screen';
