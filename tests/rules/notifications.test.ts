import { serverTimestamp } from 'firebase/firestore';

import { buildNotification } from '../support/factories';
import { assertFails, assertSucceeds, createRulesUser, seedDocument } from '../support/rules';

async function seedNotification() {
  const recipient = await createRulesUser();
  const notification = buildNotification({ userId: recipient.uid });
  const documentPath = `notifications/${notification.id}`;
  await seedDocument(documentPath, notification);
  return { recipient, documentPath };
}

test('the recipient marks a notification read', async () => {
  const { recipient, documentPath } = await seedNotification();

  await assertSucceeds(recipient.updateDocument(documentPath, { readAt: serverTimestamp() }));
});

test('another user cannot mark a notification read', async () => {
  const { documentPath } = await seedNotification();
  const otherUser = await createRulesUser();

  await assertFails(otherUser.updateDocument(documentPath, { readAt: serverTimestamp() }));
});

test.each([{ userId: 'otherUser' }, { subjectTitle: 'Changed' }, { readAt: 'yesterday' }])(
  'the recipient cannot write %j',
  async (fields) => {
    const { recipient, documentPath } = await seedNotification();

    await assertFails(
      recipient.updateDocument(documentPath, { readAt: serverTimestamp(), ...fields }),
    );
  },
);
