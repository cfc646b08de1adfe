import { randomUUID } from 'node:crypto';

import { createKeyedHash } from '../../functions/src/accounts/createKeyedHash';
import { readFields } from '../support/admin';
import { createTestUser } from '../support/createTestUser';

test.each([
  ['Europe/Istanbul', 'Europe/Istanbul'],
  ['Mars/Olympus', 'UTC'],
])('registerDevice stores the time zone %s as %s', async (timeZone, expectedTimeZone) => {
  const user = await createTestUser();

  await user.callFunction('registerDevice', { installationId: randomUUID(), timeZone });

  expect(await readFields(`users/${user.uid}`)).toMatchObject({ timeZone: expectedTimeZone });
});

test('registerDevice keeps the keyed hashes of the 5 latest installations', async () => {
  const user = await createTestUser({ installationHashes: ['a', 'b', 'c', 'd', 'e'] });
  const device = { installationId: randomUUID(), timeZone: 'UTC' };

  await user.callFunction('registerDevice', device);
  await user.callFunction('registerDevice', device);

  expect(await readFields(`users/${user.uid}`)).toMatchObject({
    installationHashes: [
      'b',
      'c',
      'd',
      'e',
      createKeyedHash('installation', device.installationId),
    ],
  });
});
