export { CrashScreen as ErrorBoundary } from '@/features/shell/crash-screen';
export { VitalsScreen as default } from '@/features/vitals/vitals-screen';
