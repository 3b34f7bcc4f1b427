export { CrashScreen as ErrorBoundary } from '@/features/shell/crash-screen';
export { CalculationScreen as default } from '@/features/saved/calculation-screen';
