// When a read in a transaction times out on a lock, the SDK repeats it, and the server answers that
// the transaction is over. The SDK then runs the transaction again, but it recognizes only the text
// of production's error. This gives the emulator's error a code that the SDK retries. The
// patch has to stay: the text is built into the emulator, and the SDK has no option for it.
const { Firestore, GrpcStatus } = require('firebase-admin/firestore');

const EMULATOR_ERROR_DETAILS = 'Transaction is invalid or closed.';

const { runTransaction } = Firestore.prototype;

Firestore.prototype.runTransaction = function (updateFunction, options) {
  async function runUpdateFunction(transaction) {
    try {
      return await updateFunction(transaction);
    } catch (error) {
      if (error.details === EMULATOR_ERROR_DETAILS) {
        error.code = GrpcStatus.ABORTED;
      }
      throw error;
    }
  }
  return runTransaction.call(this, runUpdateFunction, options);
};
