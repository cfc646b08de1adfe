import { fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { BottomActionBar } from '@/components/BottomActionBar';

import { ToastHost } from './ToastHost';

function ScreenExample({ hasBar }: { hasBar: boolean }) {
  return (
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 34, left: 0 }}>
      {hasBar && <BottomActionBar aria-label="Composer" />}
      <ToastHost />
    </SafeAreaInsetsContext>
  );
}

function renderWithBarHeight(height: number) {
  render(<ScreenExample hasBar />);

  fireEvent(screen.getByLabelText('Composer'), 'layout', { nativeEvent: { layout: { height } } });
}

test('toasts stay 8 points above a tall bottom bar and the safe area', () => {
  renderWithBarHeight(180);

  expect(screen.getByTestId('toast-stack')).toHaveStyle({ paddingBottom: 222 });
});

test('toasts return to the minimum offset when the bottom bar unmounts', () => {
  renderWithBarHeight(180);

  screen.rerender(<ScreenExample hasBar={false} />);

  expect(screen.getByTestId('toast-stack')).toHaveStyle({ paddingBottom: 134 });
});
