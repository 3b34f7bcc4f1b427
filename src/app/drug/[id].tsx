export { CrashScreen as ErrorBoundary } from '@/features/shell/crash-screen';
export { DrugRoute as default } from '@/features/lookups/drug-screen';
