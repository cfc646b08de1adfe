import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, DeviceEventEmitter, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { confirmAction } from '@/components/dialogs';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { showToast } from '@/components/toasts';

import { OverlayProvider } from './OverlayProvider';

function SheetExample() {
  const [sheetName, setSheetName] = useState<string | null>('actions');
  const [page, setPage] = useState('');
  const closeSheet = () => setSheetName(null);

  return (
    <>
      <Button label="Open actions" onPress={() => setSheetName('actions')} />
      <Sheet title="Actions" isOpen={sheetName === 'actions'} onClose={closeSheet}>
        <Button label="Edit page" onPress={() => setSheetName('progress')} />
      </Sheet>
      <Sheet
        title="Progress"
        subtitle="Frankenstein"
        isOpen={sheetName === 'progress'}
        onClose={closeSheet}
      >
        <TextField
          label="Page"
          value={page}
          onChangeText={(text) => setPage(text.replace(/\D/g, ''))}
        />
      </Sheet>
    </>
  );
}

function renderOpenSheet() {
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <OverlayProvider>
        <SheetExample />
      </OverlayProvider>
    </SafeAreaInsetsContext>,
  );
}

function openConfirmation() {
  let confirmationPromise;
  act(() => {
    confirmationPromise = confirmAction({ title: 'Remove this book?', confirmLabel: 'Remove' });
  });
  return confirmationPromise;
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

afterEach(() => jest.restoreAllMocks());

test('an open sheet hides the screen from screen readers', () => {
  renderOpenSheet();

  expect(screen.queryByRole('button', { name: 'Open actions' })).toBeNull();
});

test('pressing the backdrop closes the sheet', () => {
  renderOpenSheet();

  pressButton('Close sheet');

  expect(screen.queryByText('Actions')).toBeNull();
  expect(screen.getByRole('button', { name: 'Open actions' })).toBeOnTheScreen();
});

test('a sheet opens in the same update as another closes', () => {
  renderOpenSheet();

  pressButton('Edit page');

  expect(screen.getByText('Progress')).toBeOnTheScreen();
});

test("a controlled input in a sheet shows its owner's filtered value", () => {
  renderOpenSheet();
  pressButton('Edit page');

  fireEvent.changeText(screen.getByLabelText('Page'), '12a');

  expect(screen.getByLabelText('Page')).toHaveDisplayValue('12');
});

test('a sheet hides its subtitle when the keyboard opens', () => {
  renderOpenSheet();
  pressButton('Edit page');
  expect(screen.getByText('Frankenstein')).toBeOnTheScreen();

  act(() => DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates: { screenY: 400 } }));

  expect(screen.queryByText('Frankenstein')).toBeNull();
});

test.each([
  ['Remove', true],
  ['Cancel', false],
])('pressing %s in a dialog over a sheet resolves to %s', async (buttonName, expectedResult) => {
  renderOpenSheet();
  const confirmationPromise = openConfirmation();

  pressButton(buttonName);

  await expect(confirmationPromise).resolves.toBe(expectedResult);
});

test("a toast's action is available over a sheet and dismisses the toast", () => {
  const onUndo = jest.fn();
  renderOpenSheet();
  act(() => showToast({ message: 'Removed', action: { label: 'Undo', onPress: onUndo } }));

  pressButton('Undo');

  expect(onUndo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Removed')).toBeNull();
});

test("a toast's close button dismisses it without running its action", () => {
  const onUndo = jest.fn();
  renderOpenSheet();
  act(() => showToast({ message: 'Removed', action: { label: 'Undo', onPress: onUndo } }));

  pressButton('Close notice');

  expect(screen.queryByText('Removed')).toBeNull();
  expect(onUndo).not.toHaveBeenCalled();
});

test("Android's back button closes only the topmost overlay", () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListenerSpy = jest.spyOn(BackHandler, 'addEventListener');
  renderOpenSheet();
  openConfirmation();
  const newestListener = addListenerSpy.mock.lastCall?.[1];

  act(() => {
    newestListener?.({ type: 'hardwareBackPress', timeStamp: 0 });
  });

  expect(screen.queryByText('Remove this book?')).toBeNull();
  expect(screen.getByText('Actions')).toBeOnTheScreen();
});
