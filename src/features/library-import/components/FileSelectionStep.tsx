import { useMutation } from '@tanstack/react-query';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import FileUp from 'lucide-react-native/icons/file-up';
import Library from 'lucide-react-native/icons/library';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { CoverFan } from '@/components/CoverFan';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { OfflineNotice } from '@/components/OfflineNotice';
import { ScrollScreen } from '@/components/ScrollScreen';
import { StackHeader } from '@/components/StackHeader';
import { Text } from '@/components/Text';
import { useIsOnline } from '@/lib/useIsOnline';
import { useServices } from '@/services/useServices';

import { getFileErrorMessage } from '../getFileErrorMessage';
import { type LibraryFile, pickLibraryFile } from '../pickLibraryFile';

export function FileSelectionStep({
  onSelect,
}: {
  onSelect: (file: LibraryFile | null) => void;
}): ReactElement {
  const { files } = useServices();
  const isOnline = useIsOnline();
  const pickMutation = useMutation({
    mutationFn: () => pickLibraryFile(files),
    onSuccess: (file) => onSelect(file),
    gcTime: 0,
  });

  return (
    <ScrollScreen
      gradient="forest"
      header={<StackHeader title="Import a library" />}
      footer={
        <>
          {pickMutation.isError && (
            <Notice tone="danger" message={getFileErrorMessage(pickMutation.error)} />
          )}
          {!isOnline && (
            <OfflineNotice message="Offline. Importing needs a connection." className="px-0 py-0" />
          )}
          <Button
            label="Choose a CSV file"
            icon={FileUp}
            isLoading={pickMutation.isPending}
            disabled={!isOnline}
            onPress={() => pickMutation.mutate()}
          />
        </>
      }
    >
      <View className="items-center gap-2 py-2">
        <CoverFan width={190} />
        <Text role="heading" variant="heading" className="mt-3 text-center">
          Bring your shelves along.
        </Text>
        <Text color="muted" className="text-center">
          Books, dates, ratings, reviews, tags and notes come with you. You see a preview before
          anything is added.
        </Text>
      </View>
      <ListGroup title="Where to get your file">
        <ListRow
          icon={Library}
          title="Goodreads"
          subtitle="On the website: My Books, Import and export, Export Library"
        />
        <ListRow
          icon={ChartColumn}
          title="StoryGraph"
          subtitle="Manage Account, Export StoryGraph Library"
        />
        <ListRow
          icon={Library}
          title="Openreads, BookWyrm, LibraryThing"
          subtitle="Their CSV or tab-delimited export"
        />
        <ListRow icon={Sprout} title="Inkgrove" subtitle="Profile, Export my list" />
      </ListGroup>
    </ScrollScreen>
  );
}
