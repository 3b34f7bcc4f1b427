export { CrashScreen as ErrorBoundary } from '@/features/shell/crash-screen';
export { IcdRoute as default } from '@/features/lookups/icd-screen';
