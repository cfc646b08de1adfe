import { randomUUID } from 'node:crypto';

import { type CodeSubmission, getMailbox, HOUR_MS } from '@inkgrove/domain';

import { EMULATOR_PORTS, EMULATOR_PROJECT_ID, LOOPBACK_HOST } from '../../dev/emulators/settings';
import { createKeyedHash } from '../../functions/src/accounts/createKeyedHash';
import { adminFirestore } from './admin';
import { readSignInCode } from './readSignInCode';

export function postToFunction(name: string, body: object, headers: Record<string, string> = {}) {
  const origin = `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.functions}`;
  return fetch(`${origin}/${EMULATOR_PROJECT_ID}/us-central1/${name}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
}

/** Calls a callable without an ID token. Rejects with the server's `details`, like the SDK. */
export async function callSignedOut(name: string, data: object, headers?: Record<string, string>) {
  const response = await postToFunction(name, { data }, headers);
  const { result, error } = await response.json();
  if (error) {
    throw Object.assign(new Error(error.message), { details: error.details });
  }
  return result;
}

/** Has a code mailed to `email`, and returns the `verifyCode` request that submits it. */
export async function createCodeSubmission(email: string, device?: { installationId: string }) {
  await callSignedOut('requestCode', { email, ...device });
  return { email, ...device, code: await readSignInCode(email), requestId: randomUUID() };
}

export function createIncorrectCode(code: string, offset = 1) {
  return String((Number(code) + offset) % 1_000_000).padStart(6, '0');
}

export function getStoredCodeReference(email: string) {
  return adminFirestore.doc(`signInCodes/${createKeyedHash('email', email, null)}`);
}

export function getDailyLimitReference(email: string) {
  const mailboxHash = createKeyedHash('mailbox', getMailbox(email));
  return adminFirestore.doc(`rateLimits/codesPerEmail_${mailboxHash}`);
}

export function getNetworkLimitReference(network: string) {
  return adminFirestore.doc(`rateLimits/codesPerNetwork_${createKeyedHash('network', network)}`);
}

async function setResendTime(email: string, time: number) {
  const path = `rateLimits/codeResend_${createKeyedHash('email', email, null)}`;
  await adminFirestore.doc(path).update({ expiresAt: new Date(time) });
}

export function expireResendInterval(email: string) {
  return setResendTime(email, 0);
}

/** Keeps the interval from ending while a slow test runs. */
export function extendResendInterval(email: string) {
  return setResendTime(email, Date.now() + HOUR_MS);
}

/** Expires the record that lets `uid` repeat a successful submission. */
export async function expireRedemption({ email, code, requestId }: CodeSubmission, uid: string) {
  const id = createKeyedHash('redemption', email, code, requestId ?? null, uid);
  await adminFirestore.doc(`signInCodes/${id}`).update({ expiresAt: new Date(0) });
}

export function getTokenUid(customToken: string) {
  const [, payload = ''] = customToken.split('.');
  return JSON.parse(Buffer.from(payload, 'base64url').toString()).uid as string;
}
