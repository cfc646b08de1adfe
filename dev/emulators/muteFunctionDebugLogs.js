// Preloaded into every process under the Firebase CLI. The Functions SDK logs a debug line for each
// callable request and has no log level, which would bury sign-in codes and test results.
if (process.env.FUNCTIONS_EMULATOR) {
  console.debug = () => undefined;
}
