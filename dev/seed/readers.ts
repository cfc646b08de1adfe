import { createDefaultUser, DAY_MS, type User } from '@inkgrove/domain';

import { createAccount } from './createAccount';

const ACCOUNT_AGE_DAYS = 900;

const READERS = {
  ana: { handle: 'ana_reads', readingGoals: { [new Date().getFullYear()]: 24 } },
  mira: { handle: 'mira.margins', listVisibility: 'public' },
  noor: { handle: 'noor_k', role: 'moderator' },
  theo: { handle: 'theo_dogears', listVisibility: 'public' },
  deniz: { handle: 'deniz.okur', listVisibility: 'public' },
  kenji: { handle: 'kenji-tsundoku', listVisibility: 'public' },
  priya: { handle: 'priya_pages', listVisibility: 'public' },
  ines: { handle: 'ines.ink' },
  kwame: { handle: 'kwame_b', listVisibility: 'public' },
  juno: { handle: 'onemorechapter', listVisibility: 'private' },
  sam: { handle: 'Reader-4821', isAnonymous: true },
  robin: { handle: 'Reader-7350', isAnonymous: true },
} satisfies Record<string, Partial<User> & Pick<User, 'handle'>>;

export type ReaderName = keyof typeof READERS;

export const READER_NAMES = Object.keys(READERS) as ReaderName[];

export const TEST_LOGINS: Record<string, ReaderName> = {
  Reader: 'ana',
  Host: 'mira',
  Moderator: 'noor',
};

export function getReaderId(name: ReaderName): string {
  return `seed-${name}`;
}

export function getReaderEmail(name: ReaderName): string {
  return `${name}@example.com`;
}

export async function seedReaders(now: number): Promise<void> {
  for (const name of READER_NAMES) {
    const user = createDefaultUser({
      id: getReaderId(name),
      handle: READERS[name].handle,
      isAnonymous: false,
      createdAt: now - ACCOUNT_AGE_DAYS * DAY_MS,
    });
    await createAccount({ ...user, ...READERS[name] }, getReaderEmail(name));
  }
}
