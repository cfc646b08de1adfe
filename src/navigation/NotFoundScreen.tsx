import type { ReactElement } from 'react';

import { NotFoundState } from '@/components/NotFoundState';
import { Screen } from '@/components/Screen';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen gradient="forest" className="justify-center px-5">
      <NotFoundState
        title="Page not found"
        message="That link doesn’t lead anywhere in Inkgrove."
      />
    </Screen>
  );
}
