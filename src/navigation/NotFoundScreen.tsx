import type { ReactElement } from 'react';

import { NotFoundState } from '@/components/NotFoundState';
import { ScrollScreen } from '@/components/ScrollScreen';

export function NotFoundScreen(): ReactElement {
  return (
    <ScrollScreen gradient="forest">
      <NotFoundState
        title="Page not found"
        message="That link doesn’t lead anywhere in Inkgrove."
      />
    </ScrollScreen>
  );
}
