import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

// One file per recipient, so that a test in any process can read what the SMTP server received.
const MAIL_DIRECTORY = path.join(__dirname, '../.data/mail');

export interface Mail {
  from: string;
  recipients: string[];
  subject: string;
  text: string;
  html: string;
}

function getMailPath(address: string): string {
  const fileName = createHash('sha256').update(address.trim().toLowerCase()).digest('hex');
  return path.join(MAIL_DIRECTORY, `${fileName}.json`);
}

export function storeMail(mail: Mail): void {
  mkdirSync(MAIL_DIRECTORY, { recursive: true });
  for (const recipient of mail.recipients) {
    // The rename is atomic, so another process never reads a partial file.
    const mailPath = getMailPath(recipient);
    writeFileSync(`${mailPath}.tmp`, JSON.stringify(mail));
    renameSync(`${mailPath}.tmp`, mailPath);
  }
}

export function readLatestMail(address: string): Mail | null {
  const mailPath = getMailPath(address);
  return existsSync(mailPath) ? (JSON.parse(readFileSync(mailPath, 'utf8')) as Mail) : null;
}

export function deleteMail(address: string): void {
  rmSync(getMailPath(address), { force: true });
}

export function clearMailbox(): void {
  rmSync(MAIL_DIRECTORY, { recursive: true, force: true });
}

export function extractSignInCode(mail: Mail): string | null {
  return /\b\d{6}\b/.exec(mail.text)?.[0] ?? null;
}
