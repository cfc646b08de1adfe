import { type CallableContract, SECOND_MS } from '@inkgrove/domain';
import { httpsCallable } from 'firebase/functions';

import type { FirebaseClient } from './FirebaseClient';

const CALL_TIMEOUT_MS = 45 * SECOND_MS;

export async function callFunction<Request, Response>(
  firebase: FirebaseClient,
  contract: CallableContract<Request, Response>,
  request: NoInfer<Request>,
): Promise<Response> {
  const callable = httpsCallable(firebase.functions, contract.name, { timeout: CALL_TIMEOUT_MS });
  const { data } = await callable(request);
  return contract.responseSchema.parse(data);
}
