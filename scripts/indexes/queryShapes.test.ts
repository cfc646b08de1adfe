import path from 'node:path';

import { fieldOverrides, indexes } from '../../firestore.indexes.json';
import { findSourceQueries, type SourceQuery } from './findSourceQueries';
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
  if (direction === 'contains') return { fieldPath, arrayConfig: 'CONTAINS' };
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

/** Compares with the collection that the expression names, or with all when it names none. */
function isListedQuery({ baseText, where, orderBy }: SourceQuery) {
  const collections = Object.entries(QUERY_SHAPES);
  const namedCollections = collections.filter(([id]) => baseText.split(/\W/).includes(id));
  // A range filter takes the direction of an explicit order on its field.
  const orderFields = orderBy.filter((field) => !orderBy.includes(`${field} desc`));
  return (namedCollections.length > 0 ? namedCollections : collections)
    .flatMap(([, shapes]) => shapes)
    .some(
      (shape) =>
        // An index also serves an equality filter on its order field.
        where.every((field) =>
          [...(shape.where ?? []), ...(shape.orderBy ?? [])].some(
            (shapeField) => parseIndexField(shapeField).fieldPath === field,
          ),
        ) && orderFields.every((field) => shape.orderBy?.includes(field)),
    );
}

test.each(['src', 'functions/src'])('QUERY_SHAPES lists the queries in %s', (directory) => {
  const sourceQueries = findSourceQueries(path.join(__dirname, '../..', directory));

  expect(sourceQueries).not.toEqual([]);
  expect(sourceQueries.filter((query) => !isListedQuery(query))).toEqual([]);
});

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
  'clubInvitations',
  'deletionRequests',
  'feedItems',
  'hiddenContent',
  'moderationActions',
  'moderationCases',
  'rateLimits',
  'reports',
  'signInCodes',
  'suspensionRecords',
])('%s has a TTL policy on expiresAt', (collectionGroup) => {
  expect(fieldOverrides).toContainEqual({
    collectionGroup,
    fieldPath: 'expiresAt',
    ttl: true,
    indexes: [],
  });
});
