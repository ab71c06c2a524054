import { fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates } from './launch-app';

export async function typeText(label: string, text: string): Promise<void> {
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

export async function pressControl(
  role: 'radio' | 'checkbox' | 'link',
  name: string | RegExp,
): Promise<void> {
  await fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}
