import { PRIVACY_PAGE } from '@inkgrove/domain';
import type { ReactElement } from 'react';

import { InfoPage } from '../components/InfoPage';

export function PrivacyScreen(): ReactElement {
  return <InfoPage {...PRIVACY_PAGE} />;
}
