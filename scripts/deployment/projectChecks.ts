// Each check resolves to what it verified, or throws an error that names what is wrong.
import { getClientNetworkContract } from '@inkgrove/domain';
import { z } from 'zod';

import { fieldOverrides } from '../../firestore.indexes.json';
import { parseClientNetwork } from '../../functions/src/accounts/clientNetwork';
import { QUERY_SHAPES, type QueryShape } from '../indexes/queryShapes';
import {
  callAdminApi,
  callFunction,
  type Deployment,
  readJson,
  REGION,
  sendRequest,
} from './deployment';
import { listFunctions } from './listFunctions';

/** From a range that is reserved for documentation, so it is nobody's address. */
const FORGED_ADDRESS = '192.0.2.1';

/** Runs `checkItem` for one item at a time, and throws one error for all that failed. */
async function checkEach<Item>(
  itemsByName: [string, Item][],
  checkItem: (item: Item) => Promise<unknown>,
): Promise<number> {
  const failures: string[] = [];
  for (const [name, item] of itemsByName) {
    await checkItem(item).catch((error: unknown) =>
      failures.push(`${name} (${describeError(error)})`),
    );
  }
  if (failures.length > 0) {
    throw new Error(failures.join('; '));
  }
  return itemsByName.length;
}

function checkNames(
  names: string[],
  checkName: (name: string) => Promise<unknown>,
): Promise<number> {
  return checkEach(
    names.map((name) => [name, name]),
    checkName,
  );
}

export function describeError(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** A body without `data` makes the callable's own code answer 400 before its handler runs. */
export async function checkCallables({ functionsUrl }: Deployment): Promise<string> {
  const count = await checkNames(listFunctions('callable'), async (name) => {
    const { status } = await sendRequest(`${functionsUrl}/${name}`, { body: {} });
    if (status !== 400) {
      throw new Error(status === 403 ? 'HTTP 403, allUsers is not an invoker' : `HTTP ${status}`);
    }
  });
  return `${count} callables answer`;
}

export async function checkPrivateFunctions({ functionsUrl }: Deployment): Promise<string> {
  const names = listFunctions('private');
  await checkNames(names, async (name) => {
    const { status } = await sendRequest(`${functionsUrl}/${name}`, { body: {} });
    if (status !== 403) {
      throw new Error(`HTTP ${status} without a token, expected 403`);
    }
  });
  return `${names.join(' and ')} reject a caller without a token`;
}

function createStructuredQuery(collectionId: string, shape: QueryShape): object {
  const { where = [], orderBy = [], isCollectionGroup = false } = shape;
  const filters = where.map((text) => {
    const [fieldPath, operator] = text.split(' ');
    const op = operator === 'contains' ? 'ARRAY_CONTAINS' : 'EQUAL';
    return { fieldFilter: { field: { fieldPath }, op, value: { stringValue: 'check' } } };
  });
  return {
    select: { fields: [{ fieldPath: '__name__' }] },
    from: [{ collectionId, allDescendants: isCollectionGroup }],
    where: filters.length === 0 ? undefined : { compositeFilter: { op: 'AND', filters } },
    orderBy: orderBy.map((text) => {
      const [fieldPath, direction] = text.split(' ');
      return { field: { fieldPath }, direction: direction === 'desc' ? 'DESCENDING' : 'ASCENDING' };
    }),
    limit: 1,
  };
}

/** Firestore rejects a query whose index is missing or still building, whatever its values. */
export async function checkIndexes(deployment: Deployment): Promise<string> {
  const queries = Object.entries(QUERY_SHAPES).flatMap(([collectionId, shapes]) =>
    shapes.map((shape): [string, object] => [
      `${collectionId} ${JSON.stringify(shape)}`,
      createStructuredQuery(collectionId, shape),
    ]),
  );
  const count = await checkEach(queries, (structuredQuery) =>
    callAdminApi(deployment, `${deployment.firestoreUrl}/documents:runQuery`, { structuredQuery }),
  );
  return `${count} queries run`;
}

export async function checkTtlPolicies(deployment: Deployment): Promise<string> {
  const fieldSchema = z.object({ ttlConfig: z.object({ state: z.string() }).optional() });
  const fields = fieldOverrides
    .filter(({ ttl }) => ttl)
    .map(({ collectionGroup, fieldPath }): [string, string] => [
      collectionGroup,
      `${deployment.firestoreUrl}/collectionGroups/${collectionGroup}/fields/${fieldPath}`,
    ]);
  const count = await checkEach(fields, async (url) => {
    const { ttlConfig } = fieldSchema.parse(await callAdminApi(deployment, url));
    if (ttlConfig?.state !== 'ACTIVE') {
      throw new Error(ttlConfig?.state ?? 'no policy');
    }
  });
  return `${count} policies are active`;
}

export async function checkSchedules(deployment: Deployment): Promise<string> {
  const count = await checkNames(listFunctions('scheduled'), async (name) => {
    const url = `${deployment.schedulerUrl}/jobs/firebase-schedule-${name}-${REGION}`;
    const { state } = z.object({ state: z.string() }).parse(await callAdminApi(deployment, url));
    if (state !== 'ENABLED') {
      throw new Error(state);
    }
  });
  return `${count} jobs are enabled`;
}

/** If the server saw a proxy's address, all readers would share one limit on sign-in codes. */
export async function checkClientAddress(
  deployment: Deployment,
  address?: string,
): Promise<string> {
  const { network } = await callFunction(
    deployment,
    getClientNetworkContract,
    {},
    {
      'X-Forwarded-For': FORGED_ADDRESS,
    },
  );
  if (network === FORGED_ADDRESS) {
    throw new Error('the rate limit trusts an X-Forwarded-For header that the client sent');
  }
  if (network !== parseClientNetwork(address)) {
    throw new Error(`the rate limit sees ${network}, not ${address}`);
  }
  return `the rate limit sees ${network}`;
}

export async function checkWebPages({ webUrl }: Deployment): Promise<string> {
  const page = await sendRequest(`${webUrl}/privacy`);
  if (!page.ok) {
    throw new Error(`${webUrl}/privacy answers HTTP ${page.status}`);
  }
  if (!(await page.text()).includes(`"${webUrl}/"`)) {
    throw new Error(`the WEB_URL parameter is not ${webUrl}`);
  }
  await checkNames(['apple-app-site-association', 'assetlinks.json'], async (fileName) =>
    readJson(await sendRequest(`${webUrl}/.well-known/${fileName}`)),
  );
  return `${webUrl} serves the pages and both association files`;
}
