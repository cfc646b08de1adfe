import { setTimeout as sleep } from 'node:timers/promises';

import {
  createUserContract,
  extractCodeDigits,
  MINUTE_MS,
  requestCodeContract,
  requestDeletionContract,
  SECOND_MS,
  verifyCodeContract,
} from '@inkgrove/domain';
import { z } from 'zod';

import { callFunction, type Deployment, readJson, sendRequest } from './deployment';

const DELETION_TIMEOUT_MS = 2 * MINUTE_MS;

export interface ThrowawayAccount {
  uid: string;
  idToken: string;
}

function callAuth(
  { authUrl, apiKey }: Deployment,
  method: string,
  body: object,
): Promise<Response> {
  return sendRequest(`${authUrl}/accounts:${method}?key=${apiKey}`, { body });
}

function getAuthHeaders({ idToken }: ThrowawayAccount): Record<string, string> {
  return { Authorization: `Bearer ${idToken}` };
}

export async function signUpAnonymously(deployment: Deployment): Promise<ThrowawayAccount> {
  const response = await callAuth(deployment, 'signUp', { returnSecureToken: true });
  const { localId, idToken } = z
    .object({ localId: z.string(), idToken: z.string() })
    .parse(await readJson(response));
  return { uid: localId, idToken };
}

/** Links `email` to the throwaway account. An account that already has the address is left alone. */
export async function checkSignInCode(
  deployment: Deployment,
  account: ThrowawayAccount,
  { email, readCode }: { email: string; readCode: () => Promise<string> },
): Promise<string> {
  const headers = getAuthHeaders(account);
  await callFunction(deployment, createUserContract, {}, headers);
  await callFunction(deployment, requestCodeContract, { email });
  const code = extractCodeDigits(await readCode());
  const response = await callFunction(deployment, verifyCodeContract, { email, code }, headers);
  if (response.status === 'conflict') {
    throw new Error(`${email} has an account, so no token was signed; use an address without one`);
  }
  const { token } = response;
  await readJson(
    await callAuth(deployment, 'signInWithCustomToken', { token, returnSecureToken: true }),
  );
  return `a code was mailed to ${email}, and signed in`;
}

async function waitUntilAuthUserIsDeleted(deployment: Deployment, idToken: string): Promise<void> {
  const deadline = Date.now() + DELETION_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const response = await callAuth(deployment, 'lookup', { idToken });
    if ((await response.text()).includes('USER_NOT_FOUND')) {
      return;
    }
    await sleep(SECOND_MS);
  }
  throw new Error(`onDeletionRequested did not finish within ${DELETION_TIMEOUT_MS} ms`);
}

/** A trigger deletes the Auth user, so this also shows that triggers run. */
export async function checkDeletion(
  deployment: Deployment,
  account: ThrowawayAccount,
): Promise<string> {
  const { uid, idToken } = account;
  try {
    const headers = getAuthHeaders(account);
    // `requestDeletion` starts no job for a user without a document.
    await callFunction(deployment, createUserContract, {}, headers);
    await callFunction(deployment, requestDeletionContract, { shouldEraseMessages: true }, headers);
    await waitUntilAuthUserIsDeleted(deployment, idToken);
  } catch (error) {
    await readJson(await callAuth(deployment, 'delete', { idToken }));
    throw new Error(`${String(error)}; deleted the Auth user, but users/${uid} may remain`, {
      cause: error,
    });
  }
  return `a trigger deleted the throwaway account ${uid}`;
}
