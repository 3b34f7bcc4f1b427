export { CrashScreen as ErrorBoundary } from '@/features/shell/crash-screen';
export { SavedScreen as default } from '@/features/saved/saved-screen';
