import type { Book, Club } from '@inkgrove/domain';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { chooseAction } from '@/components/dialogs';
import { PressableScale } from '@/components/PressableScale';
import { Text } from '@/components/Text';
import { colors } from '@/theme/colors';

import type { DraftPosition } from '../hooks/useDraftPosition';
import { useTimelineContext } from '../hooks/useTimelineContext';

const MAX_OFFERED_BOOK_COUNT = 4;

function listRecentBooks(club: Club | null): Book[] {
  const books = [club?.currentBook ?? [], club?.pastBooks.map(({ book }) => book) ?? []].flat();
  return [...new Map(books.map((book) => [book.id, book])).values()].slice(
    0,
    MAX_OFFERED_BOOK_COUNT,
  );
}

/** Lets a club's member go on talking about an earlier book, under that book's protection. */
function BookChoiceButton({ book, selectBook }: DraftPosition): ReactElement | null {
  const { club } = useTimelineContext();
  if (!club?.pastBooks.length) {
    return null;
  }

  async function chooseBook(): Promise<void> {
    const bookId = await chooseAction({
      icon: BookOpen,
      title: 'Which book is this about?',
      message: 'It stays covered for members who aren’t that far in that book.',
      actions: listRecentBooks(club).map(({ id, title }) => ({
        value: id,
        label: title,
        variant: 'secondary',
      })),
    });
    if (bookId !== null) {
      selectBook?.(bookId);
    }
  }

  const label = book ? `About ${book.title}` : 'About an earlier book?';
  return (
    <PressableScale
      aria-label={label}
      disabled={selectBook === null}
      hitSlop={{ top: 16, bottom: 8 }}
      className="max-w-full flex-row items-center gap-1 self-start"
      onPress={() => void chooseBook()}
    >
      <Text
        variant="caption"
        weight="semibold"
        color="secondary"
        numberOfLines={1}
        className="shrink"
      >
        {label}
      </Text>
      {selectBook && <ChevronDown size={16} color={colors.textMuted} />}
    </PressableScale>
  );
}

/** Chooses from where in which book the next message is safe to read. */
export function PositionPicker({ position }: { position: DraftPosition }): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  // The default choice is at the end.
  const scrollToDefault = (): void => scrollRef.current?.scrollToEnd({ animated: false });
  return (
    <>
      <BookChoiceButton {...position} />
      {position.book && (
        <View
          role="radiogroup"
          aria-label="Safe from"
          className="-my-1 -mr-4 flex-row items-center gap-2"
        >
          <Text variant="caption" color="muted" className="shrink-0">
            Safe from
          </Text>
          <ScrollView
            ref={scrollRef}
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="always"
            contentContainerClassName="gap-1.5 py-1 pr-4"
            onContentSizeChange={scrollToDefault}
            onLayout={scrollToDefault}
          >
            {position.choices.map(({ percent, label }) => (
              <Chip
                key={percent}
                label={label}
                isSelected={percent === position.selectedPercent}
                className="max-w-44 px-2.5"
                onPress={() => position.selectPercent(percent)}
              />
            ))}
          </ScrollView>
        </View>
      )}
    </>
  );
}
