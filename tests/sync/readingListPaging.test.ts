// Without triggers: hundreds of trigger events would delay every other test.
import '../support/separateProject';

import { buildListEntry } from '../support/factories';
import { waitUntilListSynced } from '../support/listDevices';
import { writeListEntries } from '../support/listEntries';
import { openTestDevice } from '../support/openTestDevice';
import { createStoredUser } from '../support/users';

test('a first sync pages through a batch that shares one timestamp', async () => {
  const user = await createStoredUser();
  await writeListEntries(
    Array.from({ length: 205 }, () => buildListEntry({ userId: user.uid, isImported: true })),
  );

  const { entries } = await waitUntilListSynced(await openTestDevice(user));

  expect(entries).toHaveLength(205);
});
