import type { StarAction } from '../stars/starEvent';
import type { ListEntry } from './listEntry';

function isFinishedInApp(entry: ListEntry): boolean {
  if (entry.isImported || entry.isImportedAsRead) {
    return entry.status === 'read' && !entry.isImportedAsRead;
  }
  // Offline edits arrive back to back, so the trigger may read a finished book during its reread.
  return entry.status === 'read' || entry.previousReads.length > 0;
}

/** Depends on the entry's state alone, so the order of trigger events does not matter. */
export function listEarnedStarActions(entry: ListEntry): StarAction[] {
  const actions: StarAction[] = [];
  if (!entry.isImported) {
    actions.push('add_book');
  }
  if (isFinishedInApp(entry)) {
    actions.push('finish_book');
  }
  return actions;
}
