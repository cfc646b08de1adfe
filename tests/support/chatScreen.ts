import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from './renderApp';

export function renderRoom(user: { uid: string }, roomId: string) {
  return renderApp({ user, initialUrl: `/room/${roomId}` });
}

export async function typeMessage(body: string) {
  fireEvent.changeText(await screen.findByLabelText('Message'), body);
}

export async function submitMessage(body: string) {
  await typeMessage(body);
  fireEvent.press(screen.getByLabelText('Send'));
}
