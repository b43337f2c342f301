import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses the control of this name. An open sheet comes last in the tree, and lies over the rest. */
export async function press(name: string | RegExp, role = 'button') {
  const controls = await screen.findAllByRole(role, { name });
  // Not the handler's promise, which a test may be holding back.
  await act(async () => void fireEvent.press(controls.at(-1)!));
}

export async function type(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}
