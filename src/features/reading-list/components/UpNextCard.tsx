import type { ListEntry } from '@inkgrove/domain';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { PressableScale } from '@/components/PressableScale';
import { Text } from '@/components/Text';
import { EntryCover } from '@/features/books/components/EntryCover';

import { useEditMarks } from '../hooks/useBookMarks';
import { openBookDetail } from '../navigation';

const COVER_WIDTH = 36;

export function UpNextCard({ entries }: { entries: readonly ListEntry[] }): ReactElement {
  const editMarks = useEditMarks();

  function moveBook(bookId: string, targetIndex: number): void {
    const bookIds = entries.map((entry) => entry.bookId).filter((id) => id !== bookId);
    bookIds.splice(targetIndex, 0, bookId);
    void editMarks(bookIds.map((id, index) => ({ bookId: id, fields: { upNextRank: index } })));
  }

  return (
    <Card className="gap-2.5">
      <Text role="heading" variant="overline" color="primary">
        Up next
      </Text>
      {entries.map((entry, index) => {
        const { id, title, author } = entry.book;
        return (
          <View key={id} className="flex-row items-center gap-2">
            <PressableScale
              aria-label={`${title} by ${author}, number ${index + 1} in Up next`}
              className="flex-1 flex-row items-center gap-3"
              onPress={() => openBookDetail(id)}
            >
              <EntryCover entry={entry} width={COVER_WIDTH} />
              <View className="flex-1">
                <Text variant="label" numberOfLines={2}>
                  {title}
                </Text>
                <Text variant="footnote" color="muted" numberOfLines={1}>
                  {author}
                </Text>
              </View>
            </PressableScale>
            <IconButton
              icon={ArrowUp}
              label={`Move ${title} up`}
              size="small"
              disabled={index === 0}
              onPress={() => moveBook(id, index - 1)}
            />
            <IconButton
              icon={ArrowDown}
              label={`Move ${title} down`}
              size="small"
              disabled={index === entries.length - 1}
              onPress={() => moveBook(id, index + 1)}
            />
          </View>
        );
      })}
    </Card>
  );
}
