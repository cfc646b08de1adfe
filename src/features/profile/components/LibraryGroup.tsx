import ChartColumn from 'lucide-react-native/icons/chart-column';
import Download from 'lucide-react-native/icons/download';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Share2 from 'lucide-react-native/icons/share-2';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { useExportLibrary } from '@/features/library-import/hooks/useExportLibrary';
import { useShareList } from '@/features/social/hooks/useShareList';

import { RouteRow } from './RouteRow';

export function LibraryGroup(): ReactElement {
  const shareList = useShareList();
  const exportLibrary = useExportLibrary();

  return (
    <ListGroup title="Your reading" className="mt-2">
      <RouteRow
        icon={NotebookPen}
        title="Journal"
        subtitle="Your reading days, notes and quotes"
        path="/journal"
      />
      <RouteRow
        icon={ChartColumn}
        title="Statistics"
        subtitle="Your goal, pace and genres"
        path="/statistics"
      />
      <ListRow
        icon={Share2}
        title="Share my list"
        subtitle="Send your books to a friend"
        trailing={null}
        onPress={shareList}
      />
      <RouteRow
        icon={Download}
        title="Import a library"
        subtitle="From Goodreads or StoryGraph"
        path="/import"
      />
      <ListRow
        icon={Upload}
        title="Export my list"
        subtitle="As a CSV file"
        trailing={null}
        onPress={exportLibrary}
      />
    </ListGroup>
  );
}
