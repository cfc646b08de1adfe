import { FieldValue } from 'firebase-admin/firestore';

/** Include these in every update of a message: an open room finds changed messages by `editedAt`. */
export const MESSAGE_EDIT_FIELDS = { editedAt: FieldValue.serverTimestamp() };
