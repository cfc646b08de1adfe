import { deleteAccountIfAnonymous } from '@/features/deletion/api';

import { readFields } from '../support/admin';
import { createTestUser } from '../support/createTestUser';
import { openTestDevice } from '../support/openTestDevice';

test('a linked account is kept although the device still has it as anonymous', async () => {
  const user = await createTestUser({ isLinked: true });
  const { session } = await openTestDevice(user);
  session.userStore.setState({ isAnonymous: true });

  await deleteAccountIfAnonymous(session);

  expect(await readFields(`users/${user.uid}`)).toMatchObject({ isAnonymous: false });
});
