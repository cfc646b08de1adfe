import ChartColumn from 'lucide-react-native/icons/chart-column';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ListGroup';

import { RouteRow } from './RouteRow';

export function LibraryGroup(): ReactElement {
  return (
    <ListGroup title="Your reading" className="mt-2">
      <RouteRow
        icon={ChartColumn}
        title="Statistics"
        subtitle="Your goal, pace and genres"
        path="/statistics"
      />
      <RouteRow
        icon={Download}
        title="Import a library"
        subtitle="From Goodreads or StoryGraph"
        path="/import"
      />
    </ListGroup>
  );
}
