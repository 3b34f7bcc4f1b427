export { CrashScreen as ErrorBoundary } from '@/features/shell/crash-screen';
export { PatientScreen as default } from '@/features/cpr/patient-screen';
