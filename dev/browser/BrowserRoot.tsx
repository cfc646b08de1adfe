import type { ReactElement } from 'react';

import { AppRoot } from '@/AppRoot';

import { closeOverlayOnEscape } from './closeOverlayOnEscape';
import { createBrowserServices } from './createBrowserServices';
import { simulateFontScale } from './simulateFontScale';

const services = createBrowserServices();

simulateFontScale();

// react-native-web's TextInput stops the propagation of key events.
window.addEventListener('keydown', closeOverlayOnEscape, { capture: true });

export function BrowserRoot(): ReactElement {
  return <AppRoot services={services} />;
}
