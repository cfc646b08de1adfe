import { fireEvent, screen } from '@testing-library/react-native';

import { FAKE_DATE_INPUT_LABEL } from '../../dev/fakes/FakeDateTimePicker';

/** Confirms `date` in the picker that pressing a DateField has opened. */
export function pickDate(date: Date): void {
  fireEvent.changeText(screen.getByLabelText(FAKE_DATE_INPUT_LABEL), date.toISOString());
}
