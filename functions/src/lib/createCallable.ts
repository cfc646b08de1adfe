import type { CallableContract } from '@inkgrove/domain';
import {
  type CallableFunction,
  type CallableOptions,
  onCall,
  type Request as HttpRequest,
} from 'firebase-functions/https';

import { createError } from './createError';

export function parseRequest<Request>(
  contract: CallableContract<Request, unknown>,
  data: unknown,
): Request {
  const result = contract.requestSchema.safeParse(data);
  if (!result.success) {
    const issues = result.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
    throw createError(
      'invalid-argument',
      'invalid_request',
      `${contract.name} request is invalid: ${issues.join('; ')}`,
    );
  }
  return result.data;
}

/** Creates a callable that requires an authenticated caller and a request that fits `contract`. */
export function createCallable<Request, Response>(
  contract: CallableContract<Request, Response>,
  handleRequest: (request: Request, uid: string, httpRequest: HttpRequest) => Promise<Response>,
  options: CallableOptions = {},
): CallableFunction<unknown, Promise<Response>> {
  return onCall<unknown, Promise<Response>>(options, async ({ auth, data, rawRequest }) => {
    if (auth === undefined) {
      throw createError(
        'unauthenticated',
        'unauthenticated',
        `${contract.name} requires an ID token`,
      );
    }
    return handleRequest(parseRequest(contract, data), auth.uid, rawRequest);
  });
}
