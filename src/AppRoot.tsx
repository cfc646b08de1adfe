import '../global.css';

import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import type { Services } from './services/Services';
import { ServicesContext } from './services/useServices';

const routeContext = require.context('./app');

export function AppRoot({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
}
