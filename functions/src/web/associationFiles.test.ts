import { createAndroidAssociation, createAppleAssociation } from './associationFiles';

const UNRELEASED_SETTINGS = {
  webUrl: 'https://inkgrove.example',
  supportEmail: 'help@inkgrove.example',
  applicationId: 'app.inkgrove',
  appleTeamId: '',
  appStoreId: '',
  androidFingerprints: [],
};

test('the Apple association names no app without a team id', () => {
  expect(createAppleAssociation(UNRELEASED_SETTINGS)).toEqual({ applinks: { details: [] } });
});

test('the Android association names no app without a fingerprint', () => {
  expect(createAndroidAssociation(UNRELEASED_SETTINGS)).toEqual([]);
});
