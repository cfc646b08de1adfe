// Preloaded into the Firebase CLI and every process under it.
const diagnosticsChannel = require('node:diagnostics_channel');

// By default the emulators' servers close a connection after 5 idle seconds. A test process that was
// busy loading modules does not notice, and its next request on that connection fails with EPIPE.
diagnosticsChannel.subscribe('http.server.request.start', ({ server }) => {
  server.keepAliveTimeout = 0;
});

// Only a function's worker has this variable.
if (process.env.FUNCTIONS_EMULATOR) {
  // The Functions SDK logs a debug line for each callable request and has no log level, which would
  // hide sign-in codes and test results.
  console.debug = () => undefined;
  require('./retryClosedTransactions');
}
