import { HELP_PAGE } from '@inkgrove/domain';
import type { ReactElement } from 'react';

import { InfoPage } from '../components/InfoPage';

export function HelpScreen(): ReactElement {
  return <InfoPage {...HELP_PAGE} />;
}
