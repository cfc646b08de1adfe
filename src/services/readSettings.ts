import type { FirebaseOptions } from 'firebase/app';

export interface AppConfig {
  supportEmail: string;
  /** The address of the `web` function, without a trailing slash. Shared links start with it. */
  webUrl: string;
}

interface Settings {
  firebaseOptions: FirebaseOptions;
  config: AppConfig;
}

/** A phone looks for the association files at the root of the host, so the address has no path. */
function parseWebUrl(text: string): string {
  const origin = /^(https:\/\/[\w.-]+)\/?$/.exec(text)?.[1];
  if (origin === undefined) {
    throw new Error(`EXPO_PUBLIC_WEB_URL must be an https origin without a path, got ${text}`);
  }
  return origin;
}

/** Reads the build's environment. Throws an error that names every missing variable. */
export function readSettings(): Settings {
  // Expo inlines only literal `process.env.EXPO_PUBLIC_…` expressions.
  const variables = {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY ?? '',
    EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN: process.env.EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN ?? '',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID ?? '',
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID ?? '',
    EXPO_PUBLIC_SUPPORT_EMAIL: process.env.EXPO_PUBLIC_SUPPORT_EMAIL ?? '',
    EXPO_PUBLIC_WEB_URL: process.env.EXPO_PUBLIC_WEB_URL ?? '',
  };
  const missingNames = Object.entries(variables)
    .filter(([, value]) => value === '')
    .map(([name]) => name);
  if (missingNames.length > 0) {
    throw new Error(`Missing environment variables: ${missingNames.join(', ')}. See .env.example.`);
  }

  return {
    firebaseOptions: {
      apiKey: variables.EXPO_PUBLIC_FIREBASE_API_KEY,
      authDomain: variables.EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN,
      projectId: variables.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: variables.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    config: {
      supportEmail: variables.EXPO_PUBLIC_SUPPORT_EMAIL,
      webUrl: parseWebUrl(variables.EXPO_PUBLIC_WEB_URL),
    },
  };
}
