import { readSettings } from '../../src/services/readSettings';

// A development build loads its code, and so its settings, from `npm run dev:lan`.
if (process.env.EAS_BUILD_PROFILE !== 'development') {
  // Throws for a missing variable, which would otherwise build an app that fails at launch.
  const { firebaseOptions } = readSettings();
  console.log(`Building for Firebase project ${firebaseOptions.projectId}`);
}
