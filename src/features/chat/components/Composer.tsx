import { containsContactDetails, messageBodySchema, type Room } from '@inkgrove/domain';
import Send from 'lucide-react-native/icons/send';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement, Ref } from 'react';
import { type TextInput, View } from 'react-native';
import { useStore } from 'zustand';

import { BaseTextInput } from '@/components/BaseTextInput';
import { BottomActionBar } from '@/components/BottomActionBar';
import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { IconText } from '@/components/IconText';
import { mergeClassNames } from '@/components/mergeClassNames';
import { showErrorToast } from '@/components/showErrorToast';
import { useFontScale } from '@/components/useFontScale';
import { useIsCompactHeight } from '@/components/useIsCompactHeight';
import { useSession } from '@/lib/session/useSession';

import { confirmContactDetails } from '../confirmContactDetails';
import { useProgressSharing } from '../hooks/useProgressSharing';
import { getDraftStore, updateDraft } from '../stores/draftStore';
import { submitDraft } from '../submitDraft';
import { CharacterCounter } from './CharacterCounter';
import { ReplyPreview } from './ReplyPreview';

/** A longer draft takes the whole width, and the progress chip moves below it. */
const MAX_INLINE_LENGTH = 24;

/** Above this font scale, the placeholder and the progress chip do not fit on one line. */
const MAX_INLINE_FONT_SCALE = 1.2;

const LINE_HEIGHT = 22;
const VERTICAL_PADDING = 12;

interface ComposerProps {
  room: Room;
  inputRef: Ref<TextInput>;
  onSend: () => void;
  onSetProgress: () => void;
}

export function Composer({ room, inputRef, onSend, onSetProgress }: ComposerProps): ReactElement {
  const session = useSession();
  const { body, replyToId } = useStore(getDraftStore(session, room.id), (state) => state.value);
  const { progressPercent, isFirstTime, toggleSharing } = useProgressSharing(room);
  const fontScale = useFontScale();
  const isShortDraft = body.length <= MAX_INLINE_LENGTH;
  const isInline = fontScale <= MAX_INLINE_FONT_SCALE && isShortDraft;
  // On a small phone, a long draft and the notice do not both fit above the keyboard.
  const isCompactHeight = useIsCompactHeight();
  const showsNotice = isFirstTime && progressPercent !== null && (isShortDraft || !isCompactHeight);
  const maxTextHeight = (isCompactHeight ? 2 : 4) * LINE_HEIGHT * fontScale;

  async function sendDraft(): Promise<void> {
    if (!containsContactDetails(body) || (await confirmContactDetails())) {
      await submitDraft(session, room.id, progressPercent);
      onSend();
    }
  }

  return (
    <BottomActionBar>
      {replyToId !== null && <ReplyPreview roomId={room.id} messageId={replyToId} />}
      {showsNotice && (
        <IconText icon={ShieldCheck} variant="footnote" className="px-1">
          {`The room will see that you’re at ${progressPercent}%. Tap the label to send without it.`}
        </IconText>
      )}
      <CharacterCounter length={body.trim().length} />
      <View className="flex-row items-end gap-2">
        <View
          className={mergeClassNames(
            'flex-1 items-end rounded-card border border-border-strong bg-surface',
            isInline && 'flex-row',
          )}
        >
          {/* It has no `maxLength`, which would cut pasted text without saying so. */}
          <BaseTextInput
            ref={inputRef}
            multiline
            aria-label="Message"
            placeholder="Message"
            value={body}
            onChangeText={(text) => updateDraft(session, room.id, { body: text })}
            style={{ maxHeight: maxTextHeight + (isShortDraft ? 2 * VERTICAL_PADDING : 0) }}
            className={mergeClassNames(
              'pl-4 pr-2 leading-[22px]',
              // Text scrolls through padding, so a long draft uses margins to stay off the border.
              isShortDraft ? 'min-h-[46px] py-3' : 'my-3',
              isInline ? 'flex-1' : 'self-stretch',
            )}
          />
          {room.book && (
            <Chip
              label={progressPercent === null ? 'No spoilers' : `At ${progressPercent}%`}
              accessibilityHint={
                toggleSharing
                  ? 'Changes whether your message carries your progress in the book'
                  : 'Sets your progress in the book'
              }
              hitSlop={8}
              className="mb-2 mr-2 min-h-[30px] border-0 bg-surface-raised px-2.5"
              onPress={toggleSharing ?? onSetProgress}
            />
          )}
        </View>
        <IconButton
          icon={Send}
          label="Send"
          variant="primary"
          disabled={!messageBodySchema.safeParse(body).success}
          className="mb-px"
          onPress={() => void sendDraft().catch(showErrorToast)}
        />
      </View>
    </BottomActionBar>
  );
}
