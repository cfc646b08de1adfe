import type { ReactElement } from 'react';

import { AppRoot } from '@/AppRoot';
import { TextServiceContext } from '@/services/text/TextServiceContext';

import { browserTextService } from './browserTextService';
import { createBrowserServices } from './createBrowserServices';

const services = createBrowserServices();

export function BrowserRoot(): ReactElement {
  return (
    <TextServiceContext value={browserTextService}>
      <AppRoot services={services} />
    </TextServiceContext>
  );
}
