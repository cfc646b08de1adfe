import type { ListEntryChanges } from './listEntry';

type EditableField = keyof ListEntryChanges;

/** Two devices' edits merge group by group. */
const FIELDS_BY_GROUP = {
  listing: ['addedAt', 'deletedAt'],
  progress: ['status', 'isAbandoned', 'currentPage', 'percent', 'rereadCount'],
  startDate: ['startedAt'],
  finishDate: ['finishedAt'],
  previousReads: ['previousReads'],
  pageCount: ['totalPages'],
  rating: ['rating'],
  review: ['review', 'hasSpoilers'],
  privacy: ['isPrivate'],
  cover: ['ownCoverId'],
} as const satisfies Record<string, readonly EditableField[]>;

export type FieldGroup = keyof typeof FIELDS_BY_GROUP;

export const FIELD_GROUPS = Object.keys(FIELDS_BY_GROUP) as FieldGroup[];

/** The groups that together describe the current read and the earlier ones. */
export const READ_GROUPS: readonly FieldGroup[] = [
  'progress',
  'startDate',
  'finishDate',
  'previousReads',
];

/** Returns the groups of which `changes` sets at least one field. */
export function listFieldGroups(changes: ListEntryChanges): FieldGroup[] {
  return FIELD_GROUPS.filter((group) => FIELDS_BY_GROUP[group].some((field) => field in changes));
}

export function pickFieldGroups(
  fields: ListEntryChanges,
  groups: readonly FieldGroup[],
): ListEntryChanges {
  const fieldNames: string[] = groups.flatMap((group) => FIELDS_BY_GROUP[group]);
  return Object.fromEntries(Object.entries(fields).filter(([field]) => fieldNames.includes(field)));
}

export function isFieldGroupEqual(
  first: ListEntryChanges,
  second: ListEntryChanges,
  group: FieldGroup,
): boolean {
  return FIELDS_BY_GROUP[group].every(
    (field) => JSON.stringify(first[field]) === JSON.stringify(second[field]),
  );
}
