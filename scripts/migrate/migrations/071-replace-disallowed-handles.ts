import { handleSchema, isGeneratedHandle, userSchema } from '@inkgrove/domain';

import { generateHandle, replaceHandle } from '../../../functions/src/accounts/handles';
import { getCollection, parseSnapshot } from '../../../functions/src/lib/documents';
import { writeNotification } from '../../../functions/src/notifications/createNotification';
import type { Migration } from '../Migration';

/** Applies the current `handleSchema` at each run, so a stricter filter needs no new migration. */
export const migration: Migration = {
  description: 'Replace handles that the filter rejects',
  query: getCollection('users'),
  isOutdated: (document) => {
    const handle: string = document.get('handle');
    return !isGeneratedHandle(handle) && !handleSchema.safeParse(handle).success;
  },
  migrateDocument: async (document, transaction) => {
    const user = parseSnapshot(document, userSchema);
    const handle = await generateHandle(transaction);
    replaceHandle(transaction, user, handle);
    // No moderator has judged the handle, so its user can choose another at once.
    transaction.update(document.ref, { handleChangedAt: null });
    writeNotification(transaction, {
      userId: user.id,
      type: 'content_hidden',
      subjectId: user.id,
      sourceId: handle,
      moderationNotice: { targetType: 'user', violation: null },
    });
  },
};
