import { installationIdSchema } from '@inkgrove/domain';

import { createId } from '../createId';
import { reportError } from '../reportError';
import type { DeviceStorage } from './DeviceStorage';
import { readStoredValue, writeStoredValue } from './storedValues';

/** Outside `KEY_PREFIX`, so that a sign-out keeps it. */
export const INSTALLATION_ID_KEY = 'inkgrove-installation/id';

/** Returns this installation's id, which it creates on first use. */
export async function getInstallationId(deviceStorage: DeviceStorage): Promise<string> {
  const storedId = await readStoredValue(deviceStorage, INSTALLATION_ID_KEY, installationIdSchema);
  if (storedId !== null) {
    return storedId;
  }
  const installationId = createId();
  // Full storage must not stop a sign-in or a report.
  await writeStoredValue(deviceStorage, INSTALLATION_ID_KEY, installationId).catch(
    (error: unknown) => reportError('getInstallationId', error),
  );
  return installationId;
}
