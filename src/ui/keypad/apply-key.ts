export const BACKSPACE_KEY = 'backspace';
export const MINUS_KEY = '−';
export const COMMA_KEY = ',';

export interface TextSelection {
  start: number;
  end: number;
}

interface TextEdit {
  text: string;
  caretIndex: number;
}

/** Applies a keypad key at selection. The minus key toggles the sign wherever the caret is. */
export function applyKey(text: string, selection: TextSelection, key: string): TextEdit {
  const start = Math.min(selection.start, text.length);
  const end = Math.min(selection.end, text.length);
  const before = text.slice(0, start);
  const after = text.slice(end);

  if (key === MINUS_KEY && start === end) {
    return /^[-−]/.test(text)
      ? { text: text.slice(1), caretIndex: Math.max(0, end - 1) }
      : { text: `${MINUS_KEY}${text}`, caretIndex: end + 1 };
  }
  if (key === BACKSPACE_KEY) {
    const keptText = start === end ? before.slice(0, -1) : before;
    return { text: keptText + after, caretIndex: keptText.length };
  }
  return { text: before + key + after, caretIndex: start + key.length };
}
