/** docs/deployment.md and the stores' privacy forms promise exactly these. */
const ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
];
const IOS_USAGE_DESCRIPTIONS = [
  'NSCalendarsFullAccessUsageDescription',
  'NSCalendarsUsageDescription',
  // expo-dev-client adds this one, and a build phase that removes it from a release build.
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
  'NSPhotoLibraryUsageDescription',
  'NSRemindersFullAccessUsageDescription',
  'NSRemindersUsageDescription',
];

export interface NativeProjectFiles {
  infoPlist: string;
  appDelegate: string;
  appManifest: string;
  /** Gradle merges these into `appManifest`. */
  libraryManifests: string[];
}

function listAndroidPermissions({ appManifest, libraryManifests }: NativeProjectFiles): string[] {
  const requestedNames = new Set<string>();
  const removedNames = new Set<string>();
  const manifestText = [appManifest, ...libraryManifests].join('\n');
  for (const [element] of manifestText.matchAll(/<uses-permission\b[^>]*>/g)) {
    const name = /android:name="(?:android\.permission\.)?([^"]+)"/.exec(element)?.[1] ?? element;
    (element.includes('tools:node="remove"') ? removedNames : requestedNames).add(name);
  }
  return [...requestedNames].filter((name) => !removedNames.has(name));
}

function listDifferences(label: string, actualNames: string[], expectedNames: string[]): string[] {
  return [
    ...actualNames
      .filter((name) => !expectedNames.includes(name))
      .map((name) => `${label} has the unexpected ${name}`),
    ...expectedNames
      .filter((name) => !actualNames.includes(name))
      .map((name) => `${label} lacks ${name}`),
  ];
}

export function findNativeProjectProblems(files: NativeProjectFiles): string[] {
  const { infoPlist, appDelegate, appManifest } = files;
  const usageDescriptions = infoPlist.match(/(?<=<key>)NS\w+UsageDescription(?=<\/key>)/g) ?? [];
  const problems = [
    ...listDifferences('AndroidManifest.xml', listAndroidPermissions(files), ANDROID_PERMISSIONS),
    ...listDifferences('Info.plist', usageDescriptions, IOS_USAGE_DESCRIPTIONS),
  ];
  if (
    !infoPlist.includes('<key>UIApplicationSceneManifest</key>') ||
    appDelegate.includes('UIWindow(frame:')
  ) {
    problems.push('the iOS app has no scene life cycle, which the iOS 27 SDK requires at launch');
  }
  if (!/<key>NSLocationDefaultAccuracyReduced<\/key>\s*<true\/>/.test(infoPlist)) {
    problems.push('Info.plist does not set NSLocationDefaultAccuracyReduced');
  }
  if (!appManifest.includes('android:allowBackup="false"')) {
    problems.push('AndroidManifest.xml allows backups');
  }
  return problems;
}
