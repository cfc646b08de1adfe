import { setGlobalOptions } from 'firebase-functions/options';
import { defineInt } from 'firebase-functions/params';

// Bounds the cost of a traffic spike or of a trigger that retries without end.
const maxInstances = defineInt('MAX_INSTANCES', {
  default: 10,
  description: 'Instances per function; the quota of some new projects rejects more than 10',
});

setGlobalOptions({ maxInstances });
