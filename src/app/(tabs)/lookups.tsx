export { CrashScreen as ErrorBoundary } from '@/features/shell/crash-screen';
export { LookupsScreen as default } from '@/features/lookups/lookups-screen';
