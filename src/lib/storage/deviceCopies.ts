import { DAY_MS, type Schema } from '@inkgrove/domain';
import { z } from 'zod';

import { reportError } from '../reportError';
import { memoizePerSession } from '../session/memoizePerSession';
import type { Session } from '../session/Session';
import { createPersistedStore } from './createPersistedStore';

/** Each kind has its own size limit, so that panning the map evicts no book's reviews. */
const COPY_KINDS = [
  'bookCommunity',
  'eventList',
  'mapEvents',
  'readerSuggestions',
  'sharedBook',
] as const;
export type CopyKind = (typeof COPY_KINDS)[number];

export const MAX_CHARACTERS_PER_KIND = 250_000;
/** Bounds how long a device without a connection shows what its author has withdrawn. */
export const MAX_COPY_AGE_MS = 7 * DAY_MS;

/** `json` is parsed only when a screen needs that copy. */
const deviceCopySchema = z.object({ id: z.string(), savedAt: z.number(), json: z.string() });
type DeviceCopy = z.infer<typeof deviceCopySchema>;

/** Holds one kind's copies, newest first. */
type CopyStore = ReturnType<typeof createPersistedStore<DeviceCopy[]>>;

const getStoresByKind = memoizePerSession(() => new Map<CopyKind, CopyStore>());

export function getCopyStore(session: Session, kind: CopyKind): CopyStore {
  const storesByKind = getStoresByKind(session);
  const store =
    storesByKind.get(kind) ??
    createPersistedStore(session.storage.cache, `copies/${kind}`, z.array(deviceCopySchema), []);
  storesByKind.set(kind, store);
  return store;
}

function isUnexpired(session: Session, { savedAt }: DeviceCopy): boolean {
  return session.clock.getTime() - savedAt < MAX_COPY_AGE_MS;
}

/** Replaces the copy `id`, and evicts the expired copies and the oldest ones past the size limit. */
export function saveDeviceCopy(session: Session, kind: CopyKind, id: string, value: unknown): void {
  const newCopy = { id, savedAt: session.clock.getTime(), json: JSON.stringify(value) };
  getCopyStore(session, kind)
    .getState()
    .updateValue((copies) => {
      const keptCopies: DeviceCopy[] = [];
      let remainingCharacterCount = MAX_CHARACTERS_PER_KIND;
      for (const copy of [newCopy, ...copies.filter((other) => other.id !== id)]) {
        const characterCount = copy.id.length + copy.json.length;
        if (characterCount <= remainingCharacterCount && isUnexpired(session, copy)) {
          keptCopies.push(copy);
          remainingCharacterCount -= characterCount;
        }
      }
      return keptCopies;
    });
}

/** Returns undefined when `copy` has expired or no longer matches `schema`. */
export function parseDeviceCopy<Value>(
  session: Session,
  copy: DeviceCopy,
  schema: Schema<Value>,
): Value | undefined {
  try {
    return isUnexpired(session, copy) ? schema.parse(JSON.parse(copy.json)) : undefined;
  } catch (error) {
    reportError(`parseDeviceCopy(${copy.id})`, error);
    return undefined;
  }
}

/** Removes every copy that contains `documentId`. Call it when the user loses access to a document. */
export function removeDeviceCopies(session: Session, documentId: string): void {
  const isUnrelated = ({ id, json }: DeviceCopy): boolean =>
    !id.includes(documentId) && !json.includes(documentId);
  for (const kind of COPY_KINDS) {
    getCopyStore(session, kind)
      .getState()
      .updateValue((copies) => (copies.every(isUnrelated) ? copies : copies.filter(isUnrelated)));
  }
}
