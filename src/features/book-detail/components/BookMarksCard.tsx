import {
  listUpNextEntries,
  type ListEntry,
  type MarksEdit,
  MAX_UP_NEXT_BOOKS,
} from '@inkgrove/domain';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Library from 'lucide-react-native/icons/library';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Tag from 'lucide-react-native/icons/tag';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SwitchRow } from '@/components/SwitchRow';
import { ChoiceChips } from '@/features/reading-list/components/ChoiceChips';
import { TagSheet } from '@/features/reading-list/components/TagSheet';
import { FORMAT_OPTIONS } from '@/features/reading-list/describeEntry';
import {
  useBookMarks,
  useEditMarks,
  useMarksOfBook,
} from '@/features/reading-list/hooks/useBookMarks';
import { useListEntries } from '@/features/reading-list/hooks/useListEntries';

export function BookMarksCard({ entry }: { entry: ListEntry }): ReactElement {
  const { bookId, status } = entry;
  const { format, tags, isOwned, isPaused, upNextRank } = useMarksOfBook(bookId);
  const marksByBookId = useBookMarks((state) => state.marksByBookId);
  const upNextEntries = listUpNextEntries(useListEntries(), marksByBookId);
  const isUpNextFull = upNextRank === null && upNextEntries.length >= MAX_UP_NEXT_BOOKS;
  const lastRank = marksByBookId.get(upNextEntries.at(-1)?.bookId ?? '')?.upNextRank ?? 0;
  const editMarks = useEditMarks();
  const [isTagging, setIsTagging] = useState(false);
  const setFields = (fields: MarksEdit['fields']): void => void editMarks([{ bookId, fields }]);

  return (
    <>
      <ListGroup title="Only you see this">
        <View className="pb-2 pt-3">
          <ChoiceChips
            title="Format"
            options={FORMAT_OPTIONS}
            value={format ?? undefined}
            onChange={(value) => setFields({ format: value ?? null })}
          />
        </View>
        <ListRow
          icon={Tag}
          title="Tags"
          subtitle={tags.length === 0 ? 'Add your own' : tags.join(', ')}
          onPress={() => setIsTagging(true)}
        />
        <SwitchRow
          icon={Library}
          title="Owned"
          value={isOwned}
          onValueChange={(value) => setFields({ isOwned: value })}
        />
        {status === 'reading' && !entry.isAbandoned && (
          <SwitchRow
            icon={CirclePause}
            title="Paused"
            subtitle="Until your next update"
            value={isPaused}
            onValueChange={(value) => setFields({ isPaused: value })}
          />
        )}
        {status === 'want' && (
          <SwitchRow
            icon={ListOrdered}
            title="Up next"
            subtitle={
              isUpNextFull
                ? `Full: it holds ${MAX_UP_NEXT_BOOKS} books`
                : 'At the top of Want to read'
            }
            disabled={isUpNextFull}
            value={upNextRank !== null}
            onValueChange={(value) => setFields({ upNextRank: value ? lastRank + 1 : null })}
          />
        )}
      </ListGroup>
      {isTagging && <TagSheet bookIds={[bookId]} onClose={() => setIsTagging(false)} />}
    </>
  );
}
