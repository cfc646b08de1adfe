import { registerRootComponent } from 'expo';

import { AppRoot } from './src/AppRoot';
import { createPhoneServices } from './src/services/createPhoneServices';
import { createFirebaseClient } from './src/services/firebase/createFirebaseClient';
import { readSettings } from './src/services/readSettings';

const { firebaseOptions, config } = readSettings();
const services = createPhoneServices(createFirebaseClient(firebaseOptions), config);

registerRootComponent(() => <AppRoot services={services} />);
