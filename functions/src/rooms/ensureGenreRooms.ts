import { createGenreRoomFields, GENRES, getGenreRoomId } from '@inkgrove/domain';
import { FieldPath } from 'firebase-admin/firestore';

import { countDocuments, getCollection } from '../lib/documents';
import { createRoomDocument, ignoreAlreadyExistsError } from './roomDocuments';

/** Creates the missing genre rooms, so an empty database needs no seed. Costs one read otherwise. */
export async function ensureGenreRooms(): Promise<void> {
  const rooms = getCollection('rooms');
  const existingCount = await countDocuments(
    rooms.where(FieldPath.documentId(), 'in', GENRES.map(getGenreRoomId)),
  );
  if (existingCount === GENRES.length) {
    return;
  }
  await Promise.all(
    GENRES.map((genre) =>
      rooms
        .doc(getGenreRoomId(genre))
        .create(createRoomDocument(createGenreRoomFields(genre)))
        .catch(ignoreAlreadyExistsError),
    ),
  );
}
