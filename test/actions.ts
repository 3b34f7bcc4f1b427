import { fireEvent, screen, within } from '@testing-library/react-native';

import { flushUpdates } from './render-app';

const KEY_LABELS = { ',': 'Vírgula', '-': 'Sinal de menos' };

export async function pressByRole(role, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export const pressButton = (name: string | RegExp) => pressByRole('button', name);
export const selectOption = (name: string | RegExp) => pressByRole('radio', name);
export const openTab = (name: string) => pressByRole('tab', name);

export function getResultCard() {
  return within(screen.getByLabelText('Resultado'));
}

/** Focuses the field and types text on the app's keypad, which stays open. */
export async function typeOnKeypad(fieldName: string, text: string) {
  fireEvent(screen.getByLabelText(fieldName), 'focus');
  const keypad = within(screen.getByLabelText('Teclado numérico'));
  for (const character of text)
    fireEvent.press(keypad.getByLabelText(KEY_LABELS[character] ?? character));
  await flushUpdates();
}

/** Types each text into the field that its key names, then closes the keypad. */
export async function fillFields(textsByField: Record<string, string>) {
  for (const [fieldName, text] of Object.entries(textsByField)) await typeOnKeypad(fieldName, text);
  await pressButton('Fechar teclado');
}

/** Fills the LDL tool with a panel whose result is 139 mg/dL. */
export function fillLipidPanel() {
  return fillFields({ 'Colesterol total': '220', HDL: '45', Triglicérides: '180' });
}

export async function enterText(fieldName: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(fieldName), text);
  await flushUpdates();
}

/** Types query into the home screen's search field. */
export function searchTools(query: string) {
  return enterText('Buscar escore, fórmula ou sigla', query);
}

export async function saveCalculation(note: string) {
  await pressButton('Salvar cálculo');
  await enterText('Nota', note);
  await pressButton('Salvar');
}
