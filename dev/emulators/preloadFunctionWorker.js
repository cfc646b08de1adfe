// Preloaded into every process under the Firebase CLI; only a function's worker has this variable.
if (process.env.FUNCTIONS_EMULATOR) {
  // The Functions SDK logs a debug line for each callable request and has no log level, which would
  // bury sign-in codes and test results.
  console.debug = () => undefined;
  require('./retryClosedTransactions');
}
