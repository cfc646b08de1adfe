import { createHmac } from 'node:crypto';

import { signInCodeKey } from './parameters';

type HashPurpose = 'email' | 'mailbox' | 'network' | 'code' | 'redemption' | 'installation';

/** An HMAC, since an unkeyed hash of a 6-digit code or an IP address is reversed by enumeration. */
export function createKeyedHash(purpose: HashPurpose, ...values: (string | null)[]): string {
  const key = signInCodeKey.value();
  if (key === '') {
    throw new Error(`secret ${signInCodeKey.name} must not be empty`);
  }
  return createHmac('sha256', key)
    .update(JSON.stringify([purpose, ...values]))
    .digest('hex');
}
