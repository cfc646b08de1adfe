import type { ListEntry } from '@inkgrove/domain';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { FormSheet } from '@/components/FormSheet';
import { CoverField } from '@/features/book-search/components/CoverField';
import { useCoverPicker } from '@/features/book-search/hooks/useCoverPicker';
import { setOwnCover } from '@/features/book-search/store';
import { useOwnCoverUri } from '@/features/books/hooks/useCoverUri';
import { reportOutcome } from '@/features/reading-list/hooks/useListActions';
import { useSession } from '@/lib/session/useSession';

interface OwnCoverSheetProps {
  entry: ListEntry;
  onClose: () => void;
}

export function OwnCoverSheet({ entry, onClose }: OwnCoverSheetProps): ReactElement {
  const session = useSession();
  const coverPicker = useCoverPicker(useOwnCoverUri(entry.bookId, entry.ownCoverId));
  const { isChanged, coverBase64 } = coverPicker;
  const [isSubmitting, setIsSubmitting] = useState(false);

  async function saveCover(): Promise<void> {
    setIsSubmitting(true);
    if (!isChanged || (await reportOutcome(setOwnCover(session, entry.bookId, coverBase64)))) {
      onClose();
    } else {
      setIsSubmitting(false);
    }
  }

  return (
    <FormSheet
      title="Your cover"
      subtitle="A photo of your edition. Only you see it."
      submitLabel="Save cover"
      formState={{ isDirty: isChanged, isSubmitting: isSubmitting || coverPicker.isLoading }}
      onSubmit={saveCover}
      onClose={onClose}
    >
      <View className="py-2">
        <CoverField {...coverPicker} />
      </View>
    </FormSheet>
  );
}
