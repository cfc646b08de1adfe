import { AppError, SECOND_MS } from '@inkgrove/domain';

const SERVER_TIMEOUT_MS = 10 * SECOND_MS;

/**
 * Rejects with `unreachable` when `request` has not settled in time; it is not cancelled.
 * The Firestore SDK leaves a write pending for as long as it cannot reach the server.
 */
export async function withTimeout<Value>(
  request: Promise<Value>,
  timeoutMs = SERVER_TIMEOUT_MS,
): Promise<Value> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(
      () => reject(new AppError('unreachable', `no response in ${timeoutMs} ms`)),
      timeoutMs,
    );
  });
  try {
    return await Promise.race([request, timeout]);
  } finally {
    clearTimeout(timer);
  }
}
