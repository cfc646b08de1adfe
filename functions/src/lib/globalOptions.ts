import { setGlobalOptions } from 'firebase-functions/options';

// Bounds the cost of a traffic spike or of a trigger that retries without end.
setGlobalOptions({ maxInstances: 20 });
