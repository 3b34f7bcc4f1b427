export { CrashScreen as ErrorBoundary } from '@/features/shell/crash-screen';
export { NoteScreen as default } from '@/features/note/note-screen';
