// The emulators close a connection after 5 idle seconds. A test process that was busy loading modules
// has not noticed, and its next request on that connection would fail with EPIPE.
import http from 'node:http';

http.globalAgent = new http.Agent({ keepAlive: false });

const nodeFetch = globalThis.fetch;

globalThis.fetch = (input, options) => {
  const request = new Request(input, options);
  request.headers.set('connection', 'close');
  return nodeFetch(request);
};
