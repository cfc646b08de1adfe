import {
  type EntryUpdate,
  hasRatingOrReview,
  type ImportPlan,
  type ListEntry,
} from '@inkgrove/domain';

import type { ImportItem } from './importJobStorage';

interface ImportChoices {
  shouldRestore: boolean;
  isSuspended: boolean;
}

interface ImportSelection {
  items: ImportItem[];
  addedEntries: ListEntry[];
  updates: EntryUpdate[];
  /** The books that a suspension excludes. */
  withheldCount: number;
}

function createItems(entries: ListEntry[], action: ImportItem['action']): ImportItem[] {
  return entries.map((entry) => ({ entry, action }));
}

function addsRatingOrReview({ storedEntry, mergedEntry }: EntryUpdate): boolean {
  return mergedEntry.rating !== storedEntry.rating || mergedEntry.review !== storedEntry.review;
}

/** Returns what the Import button writes. A suspended reader cannot publish a rating or review. */
export function selectImportItems(
  plan: ImportPlan | undefined,
  { shouldRestore, isSuspended }: ImportChoices,
): ImportSelection {
  if (plan === undefined) {
    return { items: [], addedEntries: [], updates: [], withheldCount: 0 };
  }
  const isAllowed = (entry: ListEntry): boolean => !(isSuspended && hasRatingOrReview(entry));
  const requestedEntries = shouldRestore ? plan.restorableEntries : [];
  const newEntries = plan.newEntries.filter(isAllowed);
  const restoredEntries = requestedEntries.filter(isAllowed);
  const updates = plan.updates.filter((update) => !(isSuspended && addsRatingOrReview(update)));
  const items = [
    ...createItems(newEntries, 'add'),
    ...createItems(restoredEntries, 'restore'),
    ...createItems(
      updates.map(({ importedEntry }) => importedEntry),
      'merge',
    ),
  ];
  const plannedCount = plan.newEntries.length + requestedEntries.length + plan.updates.length;
  return {
    items,
    addedEntries: [...newEntries, ...restoredEntries],
    updates,
    withheldCount: plannedCount - items.length,
  };
}
