import { setRole } from '../../functions/src/accounts/setRole';
import { adminAuth, readFields } from '../support/admin';
import { createTestUser } from '../support/createTestUser';
import { createUniqueEmail } from '../support/factories';
import { postToFunction } from '../support/signInCodes';

// The emulator does not enforce Cloud IAM, so this checks the deployment manifest.
test('setRole is deployed without public access', () => {
  expect(setRole.__endpoint.httpsTrigger).toEqual({ invoker: ['private'] });
});

test('setRole gives a moderator the claim and the stored role', async () => {
  const user = await createTestUser({ isLinked: true });

  await postToFunction('setRole', { email: user.email, role: 'moderator' });

  expect((await adminAuth.getUser(user.uid)).customClaims).toEqual({ role: 'moderator' });
  expect(await readFields(`users/${user.uid}`)).toMatchObject({ role: 'moderator' });
});

test('setRole removes the claim and the stored role', async () => {
  const user = await createTestUser({ isLinked: true, role: 'moderator' });

  await postToFunction('setRole', { email: user.email, role: 'reader' });

  expect((await adminAuth.getUser(user.uid)).customClaims?.role).toBeUndefined();
  expect(await readFields(`users/${user.uid}`)).toMatchObject({ role: 'reader' });
});

test.each([
  ['an unknown address', 'moderator', 404],
  ['an unknown role', 'owner', 400],
])('setRole rejects %s', async (_description, role, expectedStatus) => {
  const response = await postToFunction('setRole', { email: createUniqueEmail(), role });

  expect(response.status).toBe(expectedStatus);
});
