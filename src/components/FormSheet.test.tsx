import { render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { FormSheet } from './FormSheet';
import { OverlayProvider } from './overlay/OverlayProvider';

test('FormSheet shows offlineMessage in place of errorMessage', () => {
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <OverlayProvider>
        <FormSheet
          title="Report"
          submitLabel="Send"
          formState={{ isDirty: true, isSubmitting: false }}
          errorMessage="Not sent"
          offlineMessage="Offline"
          onSubmit={jest.fn()}
          onClose={jest.fn()}
        >
          {null}
        </FormSheet>
      </OverlayProvider>
    </SafeAreaInsetsContext>,
  );

  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(screen.queryByText('Not sent')).toBeNull();
});
