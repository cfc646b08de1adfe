import type { ReactElement } from 'react';

import { AppRoot } from '@/AppRoot';
import { TextServiceContext } from '@/services/text/TextServiceContext';

import { browserTextService } from './browserTextService';
import { closeOverlayOnEscape } from './closeOverlayOnEscape';
import { createBrowserServices } from './createBrowserServices';

const services = createBrowserServices();

// react-native-web's TextInput stops the propagation of key events.
window.addEventListener('keydown', closeOverlayOnEscape, { capture: true });

export function BrowserRoot(): ReactElement {
  return (
    <TextServiceContext value={browserTextService}>
      <AppRoot services={services} />
    </TextServiceContext>
  );
}
