import { type ReactNode, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { type TextInput, View } from 'react-native';

import { TextField } from '@/ui/text-field';

import { applyKey, type TextSelection } from './apply-key';

export interface KeypadInputHandle {
  focus(): void;
  blur(): void;
  pressKey(key: string): void;
}

interface KeypadTextInputProps {
  ref: Ref<KeypadInputHandle>;
  label: string;
  text: string;
  placeholder?: string;
  isActive: boolean;
  hasError: boolean;
  /** Inserts separators into typed text. */
  applyMask?: (text: string) => string;
  onChangeText: (text: string) => void;
  onFocus?: () => void;
  onSubmit: () => void;
  /** The unit, after the text. */
  children?: ReactNode;
}

const END_SELECTION: TextSelection = { start: Infinity, end: Infinity };
const TEXT_STYLE = { textAlign: 'right' } as const;

function getBorderClasses(isActive: boolean, hasError: boolean): string {
  if (hasError) return 'border-2 border-critical bg-surface';
  return isActive
    ? 'border-2 border-primary bg-surface'
    : 'border border-border bg-surface-alt p-px';
}

/** A long number shrinks, so that its unit never hides a digit. */
function getFontClasses(text: string, hasUnit: boolean): string {
  if (text === '') return 'font-mono text-[15px]';
  if (!hasUnit || text.length <= 6) return 'font-mono-strong text-[19px]';
  return text.length === 7 ? 'font-mono-strong text-[16px]' : 'font-mono-strong text-[12px]';
}

/** A real text input that NumericKeypad edits at the caret, in place of the system keyboard. */
export function KeypadTextInput({
  ref,
  label,
  text,
  placeholder,
  isActive,
  hasError,
  applyMask = (unmaskedText) => unmaskedText,
  onChangeText,
  onFocus,
  onSubmit,
  children,
}: KeypadTextInputProps): ReactNode {
  const inputRef = useRef<TextInput>(null);
  const selectionRef = useRef(END_SELECTION);
  // The selection is controlled only from a key press until the input reports its next selection.
  // Echoing every reported selection back makes the caret jump on Android.
  const [requestedSelection, setRequestedSelection] = useState<TextSelection>();

  function requestSelection(selection: TextSelection): void {
    selectionRef.current = selection;
    setRequestedSelection(selection);
  }

  useImperativeHandle(ref, () => ({
    focus: () => inputRef.current?.focus(),
    blur: () => inputRef.current?.blur(),
    pressKey(key) {
      const edit = applyKey(text, selectionRef.current, key);
      const maskedText = applyMask(edit.text);
      const caretIndex = edit.caretIndex === edit.text.length ? maskedText.length : edit.caretIndex;
      requestSelection({ start: caretIndex, end: caretIndex });
      onChangeText(maskedText);
    },
  }));

  return (
    <View
      className={`h-12 flex-row items-center rounded-field ${getBorderClasses(isActive, hasError)}`}
    >
      <TextField
        ref={inputRef}
        aria-label={label}
        value={text}
        placeholder={placeholder}
        selection={requestedSelection}
        showSoftInputOnFocus={false}
        // The text is already large, and scaling it further would hide digits.
        maxFontSizeMultiplier={1}
        selectTextOnFocus
        autoCorrect={false}
        autoComplete="off"
        submitBehavior="submit"
        onSubmitEditing={onSubmit}
        onChangeText={(typedText) => {
          selectionRef.current = END_SELECTION;
          setRequestedSelection(undefined);
          onChangeText(applyMask(typedText));
        }}
        onFocus={() => {
          selectionRef.current = { start: 0, end: text.length };
          onFocus?.();
        }}
        onSelectionChange={({ nativeEvent }) => {
          selectionRef.current = nativeEvent.selection;
          setRequestedSelection(undefined);
        }}
        className={`min-w-0 flex-1 self-stretch py-0 pl-2 ${children ? 'pr-0' : 'pr-3'} ${getFontClasses(text, Boolean(children))}`}
        style={TEXT_STYLE}
      />
      {children}
    </View>
  );
}
