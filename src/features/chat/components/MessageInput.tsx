import type { ReactElement, Ref } from 'react';
import { type TextInput, View } from 'react-native';

import { BaseTextInput } from '@/components/BaseTextInput';
import { mergeClassNames } from '@/components/mergeClassNames';
import { useFontScale } from '@/components/useFontScale';
import { useIsCompactHeight } from '@/components/useIsCompactHeight';

const MAX_SHORT_DRAFT_LENGTH = 24;
const LINE_HEIGHT = 22;
const VERTICAL_PADDING = 12;

interface MessageInputProps {
  ref: Ref<TextInput>;
  value: string;
  onChangeText: (text: string) => void;
}

/** Has no `maxLength`, which would cut pasted text without saying so. */
export function MessageInput(inputProps: MessageInputProps): ReactElement {
  const maxTextHeight = (useIsCompactHeight() ? 2 : 4) * LINE_HEIGHT * useFontScale();
  const isShortDraft = inputProps.value.length <= MAX_SHORT_DRAFT_LENGTH;
  return (
    <View className="flex-1 rounded-card border border-border-strong bg-surface">
      <BaseTextInput
        {...inputProps}
        multiline
        aria-label="Message"
        placeholder="Message"
        style={{ maxHeight: maxTextHeight + (isShortDraft ? 2 * VERTICAL_PADDING : 0) }}
        // Text scrolls through padding, so a long draft uses margins to stay off the border.
        className={mergeClassNames(
          'px-4 leading-[22px]',
          isShortDraft ? 'min-h-[46px] py-3' : 'my-3',
        )}
      />
    </View>
  );
}
