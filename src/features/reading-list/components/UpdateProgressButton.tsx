import type { ListEntry } from '@inkgrove/domain';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';

interface UpdateProgressButtonProps {
  entry: ListEntry;
  onPress: (bookId: string) => void;
}

/** Drawn over the top right corner of a row or cover, for a book that is being read. */
export function UpdateProgressButton({
  entry,
  onPress,
}: UpdateProgressButtonProps): ReactElement | null {
  return entry.status !== 'reading' || entry.isAbandoned ? null : (
    <View className="absolute right-2.5 top-2.5">
      <IconButton
        icon={PencilLine}
        label={`Update progress in ${entry.book.title}`}
        size="small"
        onPress={() => onPress(entry.bookId)}
      />
    </View>
  );
}
