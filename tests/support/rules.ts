// Importing this module loads firestore.rules into an empty project of the test file's own. No
// function listens to that project, so no trigger changes a document under test.
import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  type DocumentData,
  type Firestore,
  getDoc,
  getDocs,
  limit,
  query,
  setDoc,
  setLogLevel,
  updateDoc,
  where,
} from 'firebase/firestore';

import { toStoredFields } from '../../dev/seed/toStoredFields';
import {
  buildPublicProfile,
  buildRoomMember,
  buildUser,
  createUniqueId,
  type UserOptions,
} from './factories';
import { RULES } from './loadRules';

export { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
export { toStoredFields };

let environment: RulesTestEnvironment;

beforeAll(async () => {
  // The SDK logs every denied write, which these tests cause on purpose.
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: createUniqueId('demo-rules-'),
    firestore: { rules: RULES },
  });
});

afterAll(() => environment.cleanup());

export type RulesClient = ReturnType<typeof createRulesClient>;

/** Returns a client authenticated as `uid`, or an unauthenticated one for null. */
export function createRulesClient(uid: string | null, claims: Record<string, unknown> = {}) {
  const context =
    uid === null
      ? environment.unauthenticatedContext()
      : environment.authenticatedContext(uid, claims);
  // The library returns a compat instance, which the modular functions accept.
  const firestore = context.firestore() as unknown as Firestore;

  return {
    firestore,
    getDocument: (documentPath: string) => getDoc(doc(firestore, documentPath)),
    /** Each entry of `filters` is an equality filter. */
    listDocuments: (collectionPath: string, filters: Record<string, unknown> = {}) => {
      const constraints = Object.entries(filters).map(([field, value]) =>
        where(field, '==', value),
      );
      return getDocs(query(collection(firestore, collectionPath), ...constraints, limit(20)));
    },
    setDocument: (documentPath: string, fields: DocumentData) =>
      setDoc(doc(firestore, documentPath), fields),
    updateDocument: (documentPath: string, fields: DocumentData) =>
      updateDoc(doc(firestore, documentPath), fields),
    deleteDocument: (documentPath: string) => deleteDoc(doc(firestore, documentPath)),
  };
}

/** Writes a parsed document, bypassing the rules. */
export function seedDocument(documentPath: string, document: object) {
  return environment.withSecurityRulesDisabled((context) =>
    setDoc(doc(context.firestore(), documentPath), toStoredFields(document)),
  );
}

export type RulesUser = Awaited<ReturnType<typeof createRulesUser>>;

/** Stores a user, with a public profile when linked, and returns it with its client. */
export async function createRulesUser(options?: UserOptions) {
  const user = buildUser(options);
  await seedDocument(`users/${user.id}`, user);
  if (!user.isAnonymous) {
    await seedDocument(`publicProfiles/${user.id}`, buildPublicProfile(user));
  }
  const claims = user.role === 'moderator' ? { role: user.role } : {};
  return { ...user, uid: user.id, ...createRulesClient(user.id, claims) };
}

export async function createRulesMember(roomId: string, options?: UserOptions) {
  const user = await createRulesUser(options);
  const member = buildRoomMember(roomId, user.uid);
  await seedDocument(`roomMembers/${member.id}`, member);
  return user;
}
