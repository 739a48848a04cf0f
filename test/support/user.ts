import { fireEvent, screen } from '@testing-library/react-native';

import { runTimers } from './app';

type Name = string | RegExp;

export function getButton(name: Name) {
  return screen.getByRole('button', { name });
}

export function queryButton(name: Name) {
  return screen.queryByRole('button', { name });
}

async function pressControl(role: string, name: Name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await runTimers();
}

/** Presses each named button in turn. */
export async function pressButtons(...names: Name[]) {
  for (const name of names) await pressControl('button', name);
}

export const selectOption = (name: Name) => pressControl('radio', name);
export const toggleCheckbox = (name: Name) => pressControl('checkbox', name);
export const toggleSwitch = (name: Name) => pressControl('switch', name);
export const openTab = (name: Name) => pressControl('tab', name);

export async function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await runTimers();
}

export async function addTypedRunners(...names: string[]) {
  for (const name of names) {
    await fillField('Runner name', name);
    await pressButtons('Add runner');
  }
}

/** Runs a screen reader action, which is also how these tests reach a swipe action. */
export async function runAccessibilityAction(label: Name, actionName: string) {
  fireEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } });
  await runTimers();
}
