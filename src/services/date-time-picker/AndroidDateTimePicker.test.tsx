import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import { AndroidDateTimePicker } from './AndroidDateTimePicker';

const SELECTED_DATE = new Date('2027-03-01T09:00:00Z');

function renderPicker(mode: 'date' | 'datetime') {
  const openDialog = jest.fn();
  jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(openDialog);
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(<AndroidDateTimePicker mode={mode} title="Starts" value={new Date(0)} {...callbacks} />);
  return { ...callbacks, getDialogOptions: () => openDialog.mock.lastCall[0] };
}

afterEach(() => jest.restoreAllMocks());

test('date mode confirms after the date dialog', () => {
  const { getDialogOptions, onConfirm } = renderPicker('date');

  getDialogOptions().onValueChange({}, SELECTED_DATE);

  expect(onConfirm).toHaveBeenCalledWith(SELECTED_DATE);
});

test('datetime mode opens the time dialog on the selected date', () => {
  const { getDialogOptions, onConfirm } = renderPicker('datetime');

  getDialogOptions().onValueChange({}, SELECTED_DATE);

  expect(getDialogOptions()).toMatchObject({ mode: 'time', value: SELECTED_DATE });
  expect(onConfirm).not.toHaveBeenCalled();
});

test('dismissing the time dialog cancels the selection', () => {
  const { getDialogOptions, onCancel } = renderPicker('datetime');
  getDialogOptions().onValueChange({}, SELECTED_DATE);

  getDialogOptions().onDismiss();

  expect(onCancel).toHaveBeenCalledTimes(1);
});
