import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { useAndroidBack } from '@/components/useAndroidBack';
import { formatCount } from '@/lib/formatNumbers';

import { TagSheet } from './TagSheet';

interface SelectionBarProps {
  bookIds: ReadonlySet<string>;
  onSelectAll: () => void;
  onClose: () => void;
}

export function SelectionBar({ bookIds, onSelectAll, onClose }: SelectionBarProps): ReactElement {
  const [isTagging, setIsTagging] = useState(false);
  useAndroidBack(onClose, !isTagging);
  return (
    <View className="mx-5 mb-3 flex-row flex-wrap items-center gap-2">
      <Button
        label={bookIds.size === 0 ? 'Choose books' : `Tag ${formatCount(bookIds.size, 'book')}`}
        size="medium"
        className="grow"
        disabled={bookIds.size === 0}
        onPress={() => setIsTagging(true)}
      />
      <Button
        label="All"
        aria-label="Select all"
        variant="secondary"
        size="medium"
        onPress={onSelectAll}
      />
      <Button label="Cancel" variant="mutedText" size="medium" onPress={onClose} />
      {isTagging && <TagSheet bookIds={[...bookIds]} onClose={onClose} />}
    </View>
  );
}
