import { deleteAccount } from '../../functions/src/accounts/deleteAccount';
import { readFields } from '../support/admin';
import { createUniqueEmail } from '../support/factories';
import { postToFunction } from '../support/signInCodes';
import { createStoredUser } from '../support/users';

// The emulator does not enforce Cloud IAM, so this checks the deployment manifest.
test('deleteAccount is deployed without public access', () => {
  expect(deleteAccount.__endpoint.httpsTrigger).toEqual({ invoker: ['private'] });
});

test('deleteAccount starts the deletion of the address’s account', async () => {
  const user = await createStoredUser({ isLinked: true });

  await postToFunction('deleteAccount', { email: user.email, shouldEraseMessages: true });

  expect(await readFields(`users/${user.uid}`)).toBeNull();
  expect(await readFields(`deletionRequests/${user.uid}`)).toMatchObject({
    shouldEraseMessages: true,
  });
});

test('deleteAccount answers 404 for an unknown address', async () => {
  const response = await postToFunction('deleteAccount', { email: createUniqueEmail() });

  expect(response.status).toBe(404);
});
