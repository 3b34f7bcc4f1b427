import { router } from 'expo-router';
import { create } from 'zustand';

export interface NoteRequest {
  title: string;
  subtitle?: string;
  placeholder?: string;
  initialNote?: string;
  /** Stores note. The editor closes when this resolves, and keeps the text when it rejects. */
  saveNote(note: string): Promise<void>;
}

export const useNoteRequest = create<{ request: NoteRequest | null }>(() => ({ request: null }));

export function openNoteEditor(request: NoteRequest): void {
  useNoteRequest.setState({ request });
  router.navigate('/note');
}

/** Forgets request, so that a link to /note cannot store an earlier patient's record again. */
export function releaseNoteRequest(request: NoteRequest | null): void {
  if (useNoteRequest.getState().request === request) useNoteRequest.setState({ request: null });
}
