import { fireEvent, screen, waitFor } from '@testing-library/react-native';

type Name = string | RegExp;

const TAPPABLE_ROLES = /^(button|tab|checkbox|radio|link)$/;

/** Waits for the one enabled control with this accessible name or text. */
export function findControl(name: Name) {
  return screen.findByRole(TAPPABLE_ROLES, { name, disabled: false });
}

export async function tapControl(name: Name): Promise<void> {
  fireEvent.press(await findControl(name));
}

export async function longPressControl(name: Name): Promise<void> {
  fireEvent(await findControl(name), 'longPress');
}

export async function typeText(label: Name, text: string): Promise<void> {
  const input = await screen.findByLabelText(label);
  fireEvent(input, 'focus');
  fireEvent.changeText(input, text);
}

export async function setSwitch(name: Name, isOn: boolean): Promise<void> {
  fireEvent(await screen.findByRole('switch', { name }), 'valueChange', isOn);
}

export function waitUntilTextIsGone(text: Name): Promise<void> {
  return waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen());
}
