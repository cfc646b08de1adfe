import { z } from 'zod';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const CODE_RESEND_INTERVAL_SECONDS = 30;
export const MAX_CODE_ATTEMPTS = 5;
export const MAX_CODES_PER_EMAIL_PER_DAY = 20;
export const MAX_CODES_PER_EMAIL_AND_NETWORK_PER_DAY = 5;
export const MAX_CODES_PER_NETWORK_PER_HOUR = 60;
const MAX_EMAIL_LENGTH = 254;

/** Normalizes, so " Ana@Example.com " and "ana@example.com" are one account. */
export const emailSchema = z
  .string()
  .trim()
  .min(1, 'E-mail required')
  .max(MAX_EMAIL_LENGTH, `Use at most ${MAX_EMAIL_LENGTH} characters`)
  .pipe(z.string().email('Enter an address like name@example.com').toLowerCase());

export const codeSchema = z
  .string()
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `Enter all ${CODE_LENGTH} digits`);

/** Returns the digits of typed or pasted text, such as "123 456" or a whole line of the mail. */
export function extractCodeDigits(text: string): string {
  const wholeCode = new RegExp(`\\b\\d{${CODE_LENGTH}}\\b`).exec(text)?.[0];
  return wholeCode ?? text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
