import { type Book, GENRE_LABELS, GENRES } from '@inkgrove/domain';
import BookOpen from 'lucide-react-native/icons/book-open';
import Tag from 'lucide-react-native/icons/tag';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Chip } from '@/components/Chip';
import { FullScreenModal } from '@/components/FullScreenModal';
import { GENRE_APPEARANCES } from '@/components/genreAppearances';
import { Screen } from '@/components/Screen';
import { SelectField } from '@/components/SelectField';
import { Sheet } from '@/components/Sheet';
import { StackHeader } from '@/components/StackHeader';
import { BookPicker } from '@/features/book-search/components/BookPicker';

import type { EventFieldsProps } from '../hooks/useEventForm';

/** The optional related book and genre. */
export function EventTopicFields({
  form,
  initialBook,
}: EventFieldsProps & { initialBook: Book | null }): ReactElement {
  const { field: bookField } = useController({ control: form.control, name: 'bookId' });
  const { field: genreField } = useController({ control: form.control, name: 'genre' });
  const [bookTitle, setBookTitle] = useState(initialBook?.title ?? null);
  const [openPicker, setOpenPicker] = useState<'book' | 'genre' | null>(null);
  const closePicker = (): void => setOpenPicker(null);

  function selectBook(book: Book | null): void {
    bookField.onChange(book?.id ?? null);
    setBookTitle(book?.title ?? null);
    closePicker();
  }

  return (
    <>
      <SelectField
        label="Book (optional)"
        icon={BookOpen}
        value={bookTitle}
        placeholder="Choose a book"
        onPress={() => setOpenPicker('book')}
        onClear={() => selectBook(null)}
      />
      <SelectField
        label="Genre (optional)"
        icon={Tag}
        value={genreField.value && GENRE_LABELS[genreField.value]}
        placeholder="Choose a genre"
        onPress={() => setOpenPicker('genre')}
        onClear={() => genreField.onChange(null)}
      />
      <FullScreenModal isOpen={openPicker === 'book'} label="Choose a book" onClose={closePicker}>
        <Screen header={<StackHeader title="Choose a book" onBack={closePicker} />}>
          <BookPicker onSelect={selectBook} />
        </Screen>
      </FullScreenModal>
      <Sheet isOpen={openPicker === 'genre'} title="Choose a genre" onClose={closePicker}>
        <View role="radiogroup" aria-label="Genre" className="flex-row flex-wrap gap-2 py-2">
          {GENRES.map((genre) => (
            <Chip
              key={genre}
              label={GENRE_LABELS[genre]}
              icon={GENRE_APPEARANCES[genre].icon}
              isSelected={genre === genreField.value}
              onPress={() => {
                genreField.onChange(genre);
                closePicker();
              }}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
