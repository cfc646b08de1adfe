import { COMMUNITY_RULES_PAGE } from '@inkgrove/domain';
import type { ReactElement } from 'react';

import { InfoPage } from '../components/InfoPage';

export function CommunityRulesScreen(): ReactElement {
  return <InfoPage {...COMMUNITY_RULES_PAGE} />;
}
