import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';

import { EMULATOR_PROJECT_ID, LOOPBACK_HOST } from '../../dev/emulators/settings';
import { describeEmulatedDeployment } from '../../scripts/deployment/deployment';
import {
  checkCallables,
  checkClientAddress,
  checkIndexes,
  checkPrivateFunctions,
  checkSchedules,
  checkTtlPolicies,
  checkWebPages,
} from '../../scripts/deployment/projectChecks';
import {
  checkDeletion,
  checkSignInCode,
  signUpAnonymously,
} from '../../scripts/deployment/accountChecks';
import { runChecks } from '../../scripts/deployment/runChecks';
import { readFields } from '../support/admin';
import { testCleanup } from '../support/cleanup';
import { createUniqueEmail } from '../support/factories';
import { readSignInCode } from '../support/readSignInCode';
import { createStoredUser } from '../support/users';

const emulators = describeEmulatedDeployment(EMULATOR_PROJECT_ID);

/** Stands in for Google's APIs and front end, and answers every request with `createResponse`. */
async function startFakeCloud(createResponse: (request: IncomingMessage) => [number, unknown]) {
  const server = createServer((request, response) => {
    const [status, body] = createResponse(request);
    response.writeHead(status, { Connection: 'close' }).end(JSON.stringify(body));
  }).listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  testCleanup.addTask(() => void server.close());
  const url = `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`;
  return {
    ...emulators,
    isEmulated: false,
    authUrl: url,
    firestoreUrl: url,
    functionsUrl: url,
    schedulerUrl: url,
    webUrl: url,
  };
}

describe('on the emulators', () => {
  test('a code is mailed and redeemed, and the throwaway account is deleted', async () => {
    const email = createUniqueEmail();
    const account = await signUpAnonymously(emulators);

    await checkSignInCode(emulators, account, { email, readCode: () => readSignInCode(email) });
    await checkDeletion(emulators, account);

    expect(await readFields(`users/${account.uid}`)).toBeNull();
  });

  test('an address that has an account fails the check, and keeps that account', async () => {
    const { email, uid } = await createStoredUser({ isLinked: true });
    const account = await signUpAnonymously(emulators);

    const checkPromise = checkSignInCode(emulators, account, {
      email,
      readCode: () => readSignInCode(email),
    });
    await expect(checkPromise).rejects.toThrow('has an account');
    await checkDeletion(emulators, account);

    expect(await readFields(`users/${uid}`)).toMatchObject({ isAnonymous: false });
  });

  test('Firestore’s REST API accepts every query', async () => {
    await expect(checkIndexes(emulators)).resolves.toMatch(/^\d+ queries run$/);
  });

  test('the web pages pass', async () => {
    await expect(checkWebPages(emulators)).resolves.toContain('both association files');
  });
});

test('runChecks prints a line for each check, and continues after a failure', async () => {
  const deployment = { ...(await startFakeCloud(() => [503, {}])), isEmulated: true };
  const lines: string[] = [];

  const failureCount = await runChecks(deployment, {
    email: createUniqueEmail(),
    readCode: () => Promise.resolve(''),
    printLine: (line) => lines.push(line),
  });

  expect(failureCount).toBe(4);
  expect(lines.map((line) => line.split(':')[0])).toEqual([
    'FAIL  Callables',
    'skip  Private functions',
    'skip  Indexes',
    'skip  TTL policies',
    'skip  Schedules',
    'skip  Client address',
    'FAIL  Web pages',
    'FAIL  Sign-in code',
    'FAIL  Deletion',
  ]);
});

test.each([
  ['checkCallables', checkCallables, 400, {}],
  ['checkPrivateFunctions', checkPrivateFunctions, 403, {}],
  ['checkTtlPolicies', checkTtlPolicies, 200, { ttlConfig: { state: 'ACTIVE' } }],
  ['checkSchedules', checkSchedules, 200, { state: 'ENABLED' }],
])('%s passes a correct project', async (_name, check, status, body) => {
  const deployment = await startFakeCloud(() => [status, body]);

  await expect(check(deployment)).resolves.toMatch(/^([1-9]\d* |deleteAccount and setRole)/);
});

test.each([
  ['verifyCode (HTTP 403, allUsers is not an invoker)', checkCallables, 403, {}],
  ['setRole (HTTP 400 without a token', checkPrivateFunctions, 400, {}],
  ['requires an index', checkIndexes, 400, [{ error: { message: 'The query requires an index' } }]],
  ['signInCodes (no policy)', checkTtlPolicies, 200, {}],
  ['signInCodes (CREATING)', checkTtlPolicies, 200, { ttlConfig: { state: 'CREATING' } }],
  ['finishDeletionsOnSchedule (PAUSED)', checkSchedules, 200, { state: 'PAUSED' }],
  ['finishDeletionsOnSchedule (HTTP 404', checkSchedules, 404, {}],
])('a check reports "%s"', async (expectedMessage, check, status, body) => {
  const deployment = await startFakeCloud(() => [status, body]);

  await expect(check(deployment)).rejects.toThrow(expectedMessage);
});

describe('checkClientAddress', () => {
  const OPERATOR_ADDRESS = '203.0.113.7';

  async function checkWithNetwork(getNetwork: (request: IncomingMessage) => unknown) {
    const deployment = await startFakeCloud((request) => [
      200,
      { result: { network: getNetwork(request) } },
    ]);
    return checkClientAddress(deployment, OPERATOR_ADDRESS);
  }

  test('passes when the server sees the operator', async () => {
    await expect(checkWithNetwork(() => OPERATOR_ADDRESS)).resolves.toContain(OPERATOR_ADDRESS);
  });

  test('fails when the server sees a proxy', async () => {
    await expect(checkWithNetwork(() => '198.51.100.1')).rejects.toThrow(
      'sees 198.51.100.1, not 203.0.113.7',
    );
  });

  test('fails when the server believes the client’s header', async () => {
    await expect(checkWithNetwork(({ headers }) => headers['x-forwarded-for'])).rejects.toThrow(
      'trusts',
    );
  });
});
