const TIMESTAMP_FIELD_PATTERN = /(At|Until)$/;

/**
 * Converts a parsed document to its stored form: no `id` field, and each time in epoch milliseconds
 * as a Date, which both Firestore SDKs store as a Timestamp.
 */
export function toStoredFields(document: object): Record<string, unknown> {
  const fields: [string, unknown][] = Object.entries(document);
  return Object.fromEntries(
    fields
      .filter(([name]) => name !== 'id')
      .map(([name, value]) => {
        const isTime = typeof value === 'number' && TIMESTAMP_FIELD_PATTERN.test(name);
        return [name, isTime ? new Date(value) : value];
      }),
  );
}
