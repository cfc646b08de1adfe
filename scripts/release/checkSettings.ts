import { readSettings } from '../../src/services/readSettings';

// Throws for a missing variable, which would otherwise build an app that fails at launch.
const { firebaseOptions } = readSettings();
console.log(`Building for Firebase project ${firebaseOptions.projectId}`);
