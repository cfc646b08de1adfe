import { fireEvent, screen } from '@testing-library/react-native';

import { readSignInCode } from './readSignInCode';

export async function submitEmail(email: string) {
  fireEvent.changeText(await screen.findByLabelText('E-mail'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
}

/** A complete code submits itself. */
export async function enterCode(code: string) {
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), code);
}

/** Completes the sign-in or link form with the code that the SMTP server receives. */
export async function submitEmailAndCode(email: string) {
  await submitEmail(email);
  await enterCode(await readSignInCode(email));
}
