import type { FirebaseClient } from '@/lib/firebase/FirebaseClient';
import { fetchUser } from '@/lib/session/userDocument';

/**
 * The emulator can miss a write that overlaps a listener's registration. This read joins the
 * session's listener on `users/{uid}`, so it resolves with that listener's first snapshot.
 */
export async function waitUntilUserIsLive(firebase: FirebaseClient) {
  await fetchUser(firebase, String(firebase.auth.currentUser?.uid));
}
