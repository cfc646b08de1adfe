// When a WebChannel session ends, the Firestore emulator closes its connection without announcing
// that, and a request that reuses the connection fails. The patch has to stay: the Firestore SDK
// calls the global `fetch`, and has no option for its headers.
const nodeFetch = globalThis.fetch;

globalThis.fetch = (input, options) => {
  const request = new Request(input, options);
  request.headers.set('connection', 'close');
  return nodeFetch(request);
};
