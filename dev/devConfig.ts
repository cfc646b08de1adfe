import type { AppConfig } from '@/services/readSettings';

import { EMULATOR_PORTS, EMULATOR_PROJECT_ID, LOOPBACK_HOST } from './emulators/settings';

export const DEV_CONFIG: AppConfig = {
  supportEmail: 'help@inkgrove.example',
  webUrl: `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.functions}/${EMULATOR_PROJECT_ID}/us-central1/web`,
};
