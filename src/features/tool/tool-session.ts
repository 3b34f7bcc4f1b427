import { createStore, type StoreApi } from 'zustand';

import type { ToolDefinition } from '@/domain/tool/definition';
import { evaluateTool, type Evaluation } from '@/domain/tool/evaluate-tool';
import { reinterpretEntry, setEntries, setUnit, type ToolForm } from '@/domain/tool/form';
import { findNextKeypadKey, findNextUnansweredKey } from '@/domain/tool/progress';
import type { KeypadInputHandle } from '@/ui/keypad/keypad-text-input';

/** Where the values came from. An example stays an example, however edited, until it is cleared. */
type FormOrigin = 'user' | 'example' | 'saved';

export interface SessionState {
  form: ToolForm;
  origin: FormOrigin;
  evaluation: Evaluation;
  /** The input that the keypad or a custom editor is editing. */
  activeKey?: string;
  /** The collapsible choice whose options are shown. */
  expandedKey?: string;
  /** A new object for each request to scroll an input into view. */
  scrollRequest?: { key: string };
}

/** The state of one open tool screen, and the operations on it. */
export interface ToolSession {
  definition: ToolDefinition;
  store: StoreApi<SessionState>;
  registerField(key: string, handle: KeypadInputHandle | null): void;
  changeEntries(entries: ToolForm['entries']): void;
  /** Answers a choice, closes the keypad and, after a score item, moves on to the next item. */
  answerInput(key: string, entry: string): void;
  changeUnit(key: string, unitLabel: string): void;
  reinterpretUnit(key: string, unitLabel: string): void;
  replaceForm(form: ToolForm, origin: FormOrigin): void;
  activateInput(key: string): void;
  deactivateInput(): void;
  pressKey(key: string): void;
  /** Focuses the next keypad field, or closes the keypad after the last one. */
  submitField(): void;
  expandInput(key: string | undefined): void;
  scrollToInput(key: string): void;
}

export function createToolSession(
  definition: ToolDefinition,
  initialState: Pick<SessionState, 'form' | 'origin'>,
  getNowMs: () => number,
): ToolSession {
  const { inputs } = definition;
  const fieldHandles = new Map<string | undefined, KeypadInputHandle | null>();

  function isCollapsible(key: string): boolean {
    const input = inputs[key];
    return input?.kind === 'choice' && input.layout === 'collapsible';
  }

  function evaluateForm(
    form: ToolForm,
    activeKey?: string,
    changedKey?: string,
  ): Omit<SessionState, 'origin'> {
    const evaluation = evaluateTool(definition, form, activeKey);
    const expandedKey = findNextUnansweredKey(inputs, evaluation, changedKey, isCollapsible);
    return { form, evaluation, activeKey, expandedKey, scrollRequest: undefined };
  }

  const store = createStore<SessionState>(() => ({
    ...initialState,
    ...evaluateForm(initialState.form),
  }));
  const { getState, setState } = store;

  function updateForm(form: ToolForm): void {
    setState(evaluateForm(form, getState().activeKey));
  }

  function blurActiveField(): void {
    fieldHandles.get(getState().activeKey)?.blur();
  }

  function deactivateInput(): void {
    blurActiveField();
    setState(evaluateForm(getState().form));
  }

  return {
    definition,
    store,
    deactivateInput,
    registerField: (key, handle) => void fieldHandles.set(key, handle),
    changeEntries: (entries) =>
      updateForm(setEntries(inputs, getState().form, entries, getNowMs())),
    changeUnit: (key, unitLabel) => updateForm(setUnit(inputs, getState().form, key, unitLabel)),
    reinterpretUnit: (key, unitLabel) =>
      updateForm(reinterpretEntry(inputs, getState().form, key, unitLabel)),
    pressKey: (key) => fieldHandles.get(getState().activeKey)?.pressKey(key),
    scrollToInput: (key) => setState({ scrollRequest: { key } }),

    activateInput(key) {
      if (key === getState().activeKey) return;
      blurActiveField();
      setState(evaluateForm(getState().form, key));
    },

    answerInput(key, entry) {
      blurActiveField();
      const state = evaluateForm(
        setEntries(inputs, getState().form, { [key]: entry }, getNowMs()),
        undefined,
        key,
      );
      const nextKey = isCollapsible(key)
        ? findNextUnansweredKey(inputs, state.evaluation, key)
        : undefined;
      setState({ ...state, scrollRequest: nextKey ? { key: nextKey } : undefined });
    },

    replaceForm(form, origin) {
      blurActiveField();
      setState({ ...evaluateForm(form), origin });
    },

    submitField() {
      const { evaluation, activeKey } = getState();
      const nextHandle = fieldHandles.get(findNextKeypadKey(inputs, evaluation, activeKey));
      if (nextHandle) nextHandle.focus();
      else deactivateInput();
    },

    expandInput(key) {
      deactivateInput();
      setState({ expandedKey: key, scrollRequest: key ? { key } : undefined });
    },
  };
}
