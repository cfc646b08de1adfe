import { defineString } from 'firebase-functions/params';

const webUrl = defineString('WEB_URL', {
  description: 'Address of the web function, such as https://web-123456789.us-central1.run.app',
});
const supportEmail = defineString('SUPPORT_EMAIL', {
  description: 'The address that readers write to for help',
});
const applicationId = defineString('APPLICATION_ID', {
  description: 'The bundle identifier and package name, as in app.config.ts',
});
const appleTeamId = defineString('APPLE_TEAM_ID', {
  default: '',
  description: 'Apple Developer team id; empty disables universal links',
});
const appStoreId = defineString('APP_STORE_ID', {
  default: '',
  description: 'The number in the App Store address; empty hides the App Store button',
});
const androidFingerprints = defineString('ANDROID_CERTIFICATE_FINGERPRINTS', {
  default: '',
  description:
    'Comma-separated SHA-256 fingerprints of the signing keys; empty disables app links and hides the Google Play button',
});

/** An empty value means that the app is not released on that platform. */
export interface WebSettings {
  webUrl: string;
  supportEmail: string;
  applicationId: string;
  appleTeamId: string;
  appStoreId: string;
  androidFingerprints: string[];
}

/** Returns `WEB_URL` without a trailing slash. */
export function getWebUrl(): string {
  return webUrl.value().replace(/\/$/, '');
}

export function readWebSettings(): WebSettings {
  return {
    webUrl: getWebUrl(),
    supportEmail: supportEmail.value(),
    applicationId: applicationId.value(),
    appleTeamId: appleTeamId.value(),
    appStoreId: appStoreId.value(),
    androidFingerprints:
      androidFingerprints
        .value()
        .toUpperCase()
        .match(/[^\s,]+/g) ?? [],
  };
}
