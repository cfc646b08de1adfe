import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from './renderApp';

/** Searches drawn text and labels, also where a screen reader would not reach them. */
export function expectTextAbsent(pattern: RegExp) {
  const options = { includeHiddenElements: true };
  expect(
    screen.queryAllByText(pattern, options).length +
      screen.queryAllByLabelText(pattern, options).length,
  ).toBe(0);
}

export function renderRoom(user: { uid: string }, roomId: string) {
  return renderApp({ user, initialUrl: `/room/${roomId}` });
}

export async function typeMessage(body: string) {
  fireEvent.changeText(await screen.findByLabelText('Message'), body);
}

/** Chooses the position "Start" when the author has no default one. */
export async function submitMessage(body: string) {
  await typeMessage(body);
  const startChoice = screen.queryByRole('radio', { name: 'Start' });
  if (startChoice && !screen.queryByRole('radio', { checked: true })) {
    fireEvent.press(startChoice);
  }
  fireEvent.press(screen.getByLabelText('Send'));
}
