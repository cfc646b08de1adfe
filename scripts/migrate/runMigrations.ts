import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import type { DocumentSnapshot } from 'firebase-admin/firestore';

import { firestore } from '../../functions/src/lib/admin';
import { iteratePages } from '../../functions/src/lib/batches';
import type { Migration } from './Migration';

const MIGRATION_DIRECTORY = path.join(__dirname, 'migrations');
const MIGRATION_FILE_PATTERN = /^\d{3}-[a-z0-9-]+\.ts$/;

type ProgressReporter = (line: string) => void;

function loadMigration(fileName: string): Migration {
  const { migration }: { migration?: Migration } = MIGRATION_FILE_PATTERN.test(fileName)
    ? createRequire(__filename)(path.join(MIGRATION_DIRECTORY, fileName))
    : {};
  if (migration === undefined) {
    throw new Error(`${fileName} must be named like 010-add-field.ts and export "migration"`);
  }
  return migration;
}

/** Returns the migrations in the order of their file names. */
export function loadMigrations(): Migration[] {
  const fileNames = readdirSync(MIGRATION_DIRECTORY).filter((name) => name.endsWith('.ts'));
  return fileNames.sort().map(loadMigration);
}

/** Resolves to true when the document was changed. */
async function migrateIfOutdated(
  migration: Migration,
  document: DocumentSnapshot,
): Promise<boolean> {
  if (!(await migration.isOutdated(document))) {
    return false;
  }
  return firestore.runTransaction(async (transaction) => {
    const currentDocument = await transaction.get(document.ref);
    const isOutdated = currentDocument.exists && (await migration.isOutdated(currentDocument));
    if (isOutdated) {
      await migration.migrateDocument(currentDocument, transaction);
    }
    return isOutdated;
  });
}

/** A document that fails does not stop the others; the run fails after the last one. */
async function runMigration(
  migration: Migration,
  reportProgress: ProgressReporter,
): Promise<number> {
  let checkedCount = 0;
  let changedCount = 0;
  let failureCount = 0;
  for await (const documents of iteratePages(migration.query)) {
    for (const document of documents) {
      try {
        changedCount += Number(await migrateIfOutdated(migration, document));
      } catch (error) {
        failureCount += 1;
        reportProgress(`  ${document.ref.path} failed: ${String(error)}`);
      }
    }
    checkedCount += documents.length;
    reportProgress(`${migration.description}: ${checkedCount} checked, ${changedCount} changed`);
  }
  if (failureCount > 0) {
    throw new Error(`"${migration.description}" failed; documents left: ${failureCount}`);
  }
  return changedCount;
}

/** Resolves to the number of changed documents. A later migration runs only if the earlier passed. */
export async function runMigrations(
  migrations: Migration[],
  reportProgress: ProgressReporter,
): Promise<number> {
  let changedCount = 0;
  for (const migration of migrations) {
    changedCount += await runMigration(migration, reportProgress);
  }
  return changedCount;
}
