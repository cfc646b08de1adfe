import type { Page } from '@playwright/test';

import { readSignInCode } from '../readSignInCode';

export async function submitEmail(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
}

/** A complete code submits itself. */
export async function enterCode(page: Page, code: string) {
  await page.getByRole('textbox', { name: '6-digit code' }).pressSequentially(code);
}

/** Completes the sign-in or link form with the code that the SMTP server receives. */
export async function submitEmailAndCode(page: Page, email: string) {
  await submitEmail(page, email);
  await enterCode(page, await readSignInCode(email));
}
