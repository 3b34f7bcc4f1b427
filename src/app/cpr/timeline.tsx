export { CrashScreen as ErrorBoundary } from '@/features/shell/crash-screen';
export { TimelineScreen as default } from '@/features/cpr/timeline-screen';
