import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

/**
 * Waits until the control is rendered and enabled, then presses it. It is found by its label, because
 * a role query computes the accessible name of each of a form's many buttons, which takes seconds.
 */
export async function pressControl(label: string | RegExp) {
  const control = await screen.findByLabelText(label);
  await waitFor(() => expect(control).toBeEnabled());
  fireEvent.press(control);
}

export async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
