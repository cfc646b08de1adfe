import { LINK_SCREENS } from '@inkgrove/domain';

import type { WebSettings } from './parameters';

/** Lists only the shared links, so that the privacy policy and the rules open in a browser. */
export function createAppleAssociation({ appleTeamId, applicationId }: WebSettings): object {
  const details = {
    appIDs: [`${appleTeamId}.${applicationId}`],
    components: LINK_SCREENS.map((screen) => ({ '/': `/${screen}/*` })),
  };
  return { applinks: { details: appleTeamId === '' ? [] : [details] } };
}

/** Android takes the paths from the app's intent filter. */
export function createAndroidAssociation({
  applicationId,
  androidFingerprints,
}: WebSettings): object[] {
  const statement = {
    relation: ['delegate_permission/common.handle_all_urls'],
    target: {
      namespace: 'android_app',
      package_name: applicationId,
      sha256_cert_fingerprints: androidFingerprints,
    },
  };
  return androidFingerprints.length === 0 ? [] : [statement];
}
