import { fireEvent, screen } from '@testing-library/react-native';

export async function pressByLabel(label: string | RegExp) {
  fireEvent.press(await screen.findByLabelText(label));
}
