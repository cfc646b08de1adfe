import { fieldOverrides, indexes } from '../../firestore.indexes.json';
import { QUERY_SHAPES } from './queryShapes';

const queries = Object.entries(QUERY_SHAPES).flatMap(([collectionId, shapes]) =>
  shapes.map(({ where = [], orderBy = [], isCollectionGroup }) => ({
    collectionId,
    queryScope: isCollectionGroup ? 'COLLECTION_GROUP' : 'COLLECTION',
    equalityFields: where.map(parseIndexField),
    orderFields: orderBy.map(parseIndexField),
  })),
);

type Query = (typeof queries)[number];
type IndexField = ReturnType<typeof parseIndexField>;

function parseIndexField(text: string) {
  const [fieldPath = '', direction] = text.split(' ');
  return { fieldPath, order: direction === 'desc' ? 'DESCENDING' : 'ASCENDING' };
}

function matchesCompositeIndex(query: Query, index: (typeof indexes)[number]) {
  const fields = [...query.equalityFields, ...query.orderFields];
  return (
    index.collectionGroup === query.collectionId &&
    index.queryScope === query.queryScope &&
    JSON.stringify(index.fields) === JSON.stringify(fields)
  );
}

function hasSingleFieldIndex({ collectionId, queryScope }: Query, field: IndexField) {
  // A map's override applies to its subfields.
  const override = fieldOverrides.find(
    ({ collectionGroup, fieldPath }) =>
      collectionGroup === collectionId && `${field.fieldPath}.`.startsWith(`${fieldPath}.`),
  );
  return override
    ? override.indexes.some(
        (index) => index.queryScope === queryScope && index.order === field.order,
      )
    : queryScope === 'COLLECTION';
}

/** Single-field indexes serve any number of equality filters, or one order without a filter. */
function matchesSingleFieldIndexes(query: Query) {
  const fields = [...query.equalityFields, ...query.orderFields];
  return (
    (query.orderFields.length === 0 || fields.length === 1) &&
    fields.every((field) => hasSingleFieldIndex(query, field))
  );
}

test('every query has an index', () => {
  const unindexedQueries = queries.filter(
    (query) =>
      !matchesSingleFieldIndexes(query) &&
      !indexes.some((index) => matchesCompositeIndex(query, index)),
  );

  expect(unindexedQueries).toEqual([]);
});

test('every composite index serves a query', () => {
  const unusedIndexes = indexes.filter(
    (index) => !queries.some((query) => matchesCompositeIndex(query, index)),
  );

  expect(unusedIndexes).toEqual([]);
});

test.each([
  'deletionRequests',
  'feedItems',
  'hiddenContent',
  'moderationActions',
  'moderationCases',
  'rateLimits',
  'reports',
  'signInCodes',
])('%s has a TTL policy on expiresAt', (collectionGroup) => {
  expect(fieldOverrides).toContainEqual({
    collectionGroup,
    fieldPath: 'expiresAt',
    ttl: true,
    indexes: [],
  });
});
