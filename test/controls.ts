import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import type { Role } from 'react-native';

/**
 * Waits until the control is rendered and enabled, then presses it. It is found by its label, because
 * a role query computes the accessible name of each of a form's many buttons, which takes seconds.
 */
export async function pressControl(label: string | RegExp) {
  const control = await screen.findByLabelText(label);
  await waitFor(() => expect(control).toBeEnabled());
  await fireEventAsync.press(control);
}

/** Waits until the control is rendered and enabled, then presses it. */
export async function pressByRole(role: Role, name: string | RegExp) {
  await fireEventAsync.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name: string | RegExp) {
  return pressByRole('button', name);
}

export function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

export async function enterText(label: string, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
