// Import this first: it points the test file's Admin SDK at an empty project of its own, in the same
// emulators. No function listens to that project, so its writes fire no trigger.
import '../../dev/emulators/environment';

import { createUniqueId } from './factories';

const projectId = createUniqueId('demo-jobs-');
Object.assign(process.env, {
  GCLOUD_PROJECT: projectId,
  FIREBASE_CONFIG: JSON.stringify({ projectId }),
});
