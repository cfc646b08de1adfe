import { z } from 'zod';

export const emailAccountSchema = z.object({ email: z.string(), userId: z.string() });

const GMAIL_DOMAINS = ['gmail.com', 'googlemail.com'];

/**
 * Returns one spelling for all aliases of a lower-cased address: without a "+tag", and on Gmail
 * without dots. It serves limits only. Some providers treat aliases as different people, so an
 * account belongs to the exact address.
 */
export function getMailbox(email: string): string {
  const [localPart = '', domain = ''] = email.split('@');
  const name = localPart.replace(/\+.*/, '');
  return GMAIL_DOMAINS.includes(domain)
    ? `${name.replaceAll('.', '')}@gmail.com`
    : `${name}@${domain}`;
}
