import { findNativeProjectProblems } from './findNativeProjectProblems';

const EMPTY_FILES = { infoPlist: '', appDelegate: '', appManifest: '', libraryManifests: [] };
const CAMERA_MANIFEST = '<uses-permission android:name="android.permission.CAMERA" />';

test('a permission that a library requests is reported', () => {
  const files = { ...EMPTY_FILES, libraryManifests: [CAMERA_MANIFEST] };

  expect(findNativeProjectProblems(files)).toContain(
    'AndroidManifest.xml has the unexpected CAMERA',
  );
});

test("a library's permission that the app removes is not reported", () => {
  const files = {
    ...EMPTY_FILES,
    appManifest: '<uses-permission android:name="android.permission.CAMERA" tools:node="remove"/>',
    libraryManifests: [CAMERA_MANIFEST],
  };

  expect(findNativeProjectProblems(files).join()).not.toContain('CAMERA');
});

test('an undocumented usage description is reported', () => {
  const files = { ...EMPTY_FILES, infoPlist: '<key>NSMicrophoneUsageDescription</key>' };

  expect(findNativeProjectProblems(files)).toContain(
    'Info.plist has the unexpected NSMicrophoneUsageDescription',
  );
});

test('a missing permission is reported', () => {
  expect(findNativeProjectProblems(EMPTY_FILES)).toContain('AndroidManifest.xml lacks INTERNET');
});

test('an app delegate that creates its own window has no scene life cycle', () => {
  const files = {
    ...EMPTY_FILES,
    infoPlist: '<key>UIApplicationSceneManifest</key>',
    appDelegate: 'window = UIWindow(frame: UIScreen.main.bounds)',
  };

  expect(findNativeProjectProblems(files).join()).toContain('no scene life cycle');
});
