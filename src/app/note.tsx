export { NoteScreen as default } from '@/features/note/note-screen';
