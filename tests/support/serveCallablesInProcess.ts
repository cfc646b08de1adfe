import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

import { HttpsError } from 'firebase-functions/https';

import { LOOPBACK_HOST } from '../../dev/emulators/settings';
import { fileCleanup } from './cleanup';
import { runBundledCallable } from './runCallable';

async function callBundledFunction(request: IncomingMessage) {
  const [, tokenPayload = ''] = String(request.headers.authorization).split('.');
  const { sub } = JSON.parse(Buffer.from(tokenPayload, 'base64url').toString());
  const { data } = (await json(request)) as { data: unknown };
  return runBundledCallable(String(request.url).slice(1), { id: sub }, data);
}

/**
 * The Functions emulator serves only its own project. After this call, new test clients reach the
 * built callables in this process, where they act on the file's `separateProject`.
 */
export async function serveCallablesInProcess() {
  const server = createServer((request, response) => {
    callBundledFunction(request).then(
      (result) => response.end(JSON.stringify({ result })),
      (cause: unknown) => {
        const error =
          cause instanceof HttpsError ? cause : new HttpsError('internal', String(cause));
        response.writeHead(error.httpErrorCode.status).end(JSON.stringify({ error }));
      },
    );
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  process.env.TEST_FUNCTIONS_URL = `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`;
  fileCleanup.addTask(() => server.close().closeAllConnections());
}
