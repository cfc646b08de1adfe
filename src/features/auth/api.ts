import {
  type CodeSubmission,
  type Device,
  emptyObjectSchema,
  mergeAccountContract,
  type MergeAccountRequest,
  registerDeviceContract,
  requestCodeContract,
  verifyCodeContract,
  type VerifyCodeResponse,
} from '@inkgrove/domain';
import { signInAnonymously, signInWithCustomToken } from 'firebase/auth';

import { callFunction } from '@/lib/firebase/callFunction';
import { fetchDocument } from '@/lib/firebase/fetchDocuments';
import type { FirebaseClient } from '@/lib/firebase/FirebaseClient';
import { getDocumentReference } from '@/lib/firebase/references';
import type { Session } from '@/lib/session/Session';
import { getInstallationId } from '@/lib/storage/installationId';
import type { Services } from '@/services/Services';

type AuthServices = Pick<Services, 'firebase' | 'deviceStorage'>;

export async function startAnonymousAccount(firebase: FirebaseClient): Promise<void> {
  await signInAnonymously(firebase.auth);
}

export async function requestCode(
  { firebase, deviceStorage }: AuthServices,
  email: string,
): Promise<void> {
  const installationId = await getInstallationId(deviceStorage);
  await callFunction(firebase, requestCodeContract, { email, installationId });
}

/** Signs in, or links the signed-in anonymous user, unless the response is a conflict. */
export async function verifyCode(
  { firebase, deviceStorage }: AuthServices,
  submission: CodeSubmission,
): Promise<VerifyCodeResponse> {
  const installationId = await getInstallationId(deviceStorage);
  const response = await callFunction(firebase, verifyCodeContract, {
    ...submission,
    installationId,
  });
  if (response.status === 'verified') {
    await signInWithCustomToken(firebase.auth, response.token);
  }
  return response;
}

/** `request` repeats the submission that gave the conflict. Ends the anonymous user's session. */
export async function mergeAccount(
  firebase: FirebaseClient,
  request: MergeAccountRequest,
): Promise<void> {
  const { token } = await callFunction(firebase, mergeAccountContract, request);
  await signInWithCustomToken(firebase.auth, token);
}

export async function registerDevice(firebase: FirebaseClient, device: Device): Promise<void> {
  await callFunction(firebase, registerDeviceContract, device);
}

/** Only a linked account has a public profile, and an embedded handle does not say which kind it is. */
export async function hasPublicProfile({ firebase }: Session, userId: string): Promise<boolean> {
  const reference = getDocumentReference(firebase, 'publicProfiles', userId);
  return (await fetchDocument(reference, emptyObjectSchema)) !== null;
}
