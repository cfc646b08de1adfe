import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '@/components/IconButton';
import { useSession } from '@/lib/session/useSession';

import { updateDraft } from '../stores/draftStore';
import { getHistoryStore } from '../stores/historyStore';
import { MessageQuote } from './MessageQuote';

export function ReplyPreview({
  roomId,
  messageId,
}: {
  roomId: string;
  messageId: string;
}): ReactElement {
  const session = useSession();
  const message = useStore(getHistoryStore(session, roomId), ({ messages }) =>
    messages.find(({ id }) => id === messageId),
  );
  return (
    <View className="flex-row items-center gap-2">
      <MessageQuote
        roomId={roomId}
        messageId={messageId}
        loadedMessage={message}
        shouldFetch
        className="flex-1 bg-surface px-3"
      />
      <IconButton
        icon={X}
        label="Cancel reply"
        variant="muted"
        onPress={() => updateDraft(session, roomId, { replyToId: null })}
      />
    </View>
  );
}
