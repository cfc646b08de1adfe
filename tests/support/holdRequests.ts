import { testCleanup } from './cleanup';

/** Holds every request until the test's clean-up. The device still reports a connection. */
export function holdRequests(): void {
  const sendRequest = globalThis.fetch;
  const heldRequests: (() => void)[] = [];
  globalThis.fetch = (...request) =>
    new Promise((resolve) => heldRequests.push(() => resolve(sendRequest(...request))));
  testCleanup.addTask(() => {
    globalThis.fetch = sendRequest;
    heldRequests.forEach((continueRequest) => continueRequest());
  });
}
