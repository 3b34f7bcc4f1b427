export { CrashScreen as ErrorBoundary } from '@/features/shell/crash-screen';
export { LabelRoute as default } from '@/features/lookups/label-screen';
