export { CrashScreen as ErrorBoundary } from '@/features/shell/crash-screen';
export { ToolRoute as default } from '@/features/tool/tool-route';
