import '../emulators/environment';

import { findUser } from '../../functions/src/lib/users';
import { runWithoutTriggers } from '../emulators/runWithoutTriggers';
import { seedClub } from './clubs';
import { seedCustomBooks } from './customBooks';
import { seedFollows } from './follows';
import { seedJournal } from './journal';
import { seedLists } from './lists';
import { getReaderEmail, getReaderId, seedReaders, TEST_LOGINS } from './readers';
import { seedReports } from './reports';
import { seedReviews } from './reviews';
import { seedRooms } from './rooms';
import { seedEvents } from './seedEvents';

async function seedCommunity(now: number): Promise<void> {
  // Triggers would date every star today, and take minutes over this many documents.
  await runWithoutTriggers(async () => {
    await seedReaders(now);
    await seedCustomBooks();
    await seedLists(now);
    await seedJournal(now);
    await seedReviews();
    await seedRooms(now);
    await seedEvents(now);
    await seedClub(now);
    await seedReports(now);
  });
  await seedFollows(now);
}

async function isSeeded(): Promise<boolean> {
  // Nobody can sign in as an anonymous reader of the seed, so this one is never deleted.
  return (await findUser(getReaderId('robin'))) !== null;
}

function printTestLogins(): void {
  console.log('\nTest logins (choose "Sign in"; the code is printed in this terminal):');
  for (const [label, name] of Object.entries(TEST_LOGINS)) {
    console.log(`  ${label.padEnd(10)} ${getReaderEmail(name)}`);
  }
}

async function seedEmulators(): Promise<void> {
  if (process.env.SKIP_SEED === '1') {
    console.log('SKIP_SEED=1: sign in with any address; the code is printed in this terminal.');
    return;
  }
  if (!(await isSeeded())) {
    console.log('Seeding the database…');
    await seedCommunity(Date.now());
  }
  printTestLogins();
}

seedEmulators().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
