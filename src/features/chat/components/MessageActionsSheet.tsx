import type { Message, ReportTarget } from '@inkgrove/domain';
import { setStringAsync } from 'expo-clipboard';
import CircleX from 'lucide-react-native/icons/circle-x';
import Copy from 'lucide-react-native/icons/copy';
import Reply from 'lucide-react-native/icons/reply';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { confirmAction } from '@/components/dialogs';
import { Sheet } from '@/components/Sheet';
import { showToast } from '@/components/toasts';
import type { Session } from '@/lib/session/Session';
import { useSession } from '@/lib/session/useSession';
import { useIsOnline } from '@/lib/useIsOnline';

import { writeMessageTombstone } from '../api/messages';
import { useSafetyActions } from '../hooks/useSafetyActions';
import { getMessageQueue } from '../stores/messageQueue';
import { acceptsResponses, type MessageRowData } from '../timeline/buildTimelineRows';
import { getMessageText } from '../timeline/getMessageText';
import { ReactionPicker } from './ReactionPicker';
import { type SheetActionItem, SheetActionList } from './SheetActionList';

interface MessageActionsSheetProps {
  row: MessageRowData;
  canPost: boolean;
  onReply: (message: Message) => void;
  onReport: (target: ReportTarget) => void;
  onClose: () => void;
}

async function copyMessage(message: Message): Promise<void> {
  await setStringAsync(getMessageText(message, false));
  showToast({ tone: 'success', message: 'Copied' });
}

async function confirmAndDeleteMessage(session: Session, message: Message): Promise<void> {
  const isConfirmed = await confirmAction({
    icon: Trash,
    title: 'Delete this message?',
    message: 'Its text is removed for everyone in the room.',
    confirmLabel: 'Delete message',
    isDestructive: true,
  });
  if (isConfirmed) {
    await writeMessageTombstone(session, message);
  }
}

async function cancelMessage(session: Session, message: Message): Promise<void> {
  if (!(await getMessageQueue(session).cancelOperation(message.id))) {
    showToast({ message: 'It’s already on its way', detail: 'You can delete it once it’s sent.' });
  }
}

export function MessageActionsSheet({
  row,
  canPost,
  onReply,
  onReport,
  onClose,
}: MessageActionsSheetProps): ReactElement {
  const { message, state, isCovered } = row;
  const session = useSession();
  const isOnline = useIsOnline();
  const isOwn = message.authorId === session.uid;
  const canRespond = canPost && acceptsResponses(row);
  const safetyActions = useSafetyActions(message, () =>
    onReport({ type: 'message', id: message.id, roomId: message.roomId }),
  );

  const actions: SheetActionItem[] = [
    { isVisible: canRespond, icon: Reply, title: 'Reply', runAction: () => onReply(message) },
    {
      isVisible: !isCovered,
      icon: Copy,
      title: 'Copy text',
      runAction: () => copyMessage(message),
    },
    {
      isVisible: state === 'pending' || state === 'rateLimited',
      icon: CircleX,
      title: 'Cancel sending',
      isDanger: true,
      runAction: () => cancelMessage(session, message),
    },
    {
      isVisible: isOwn && state === 'sent',
      icon: Trash,
      title: 'Delete',
      subtitle: isOnline ? undefined : 'Needs a connection',
      disabled: !isOnline,
      isDanger: true,
      runAction: () => confirmAndDeleteMessage(session, message),
    },
    ...safetyActions,
  ];
  return (
    <Sheet isOpen label="Message actions" onClose={onClose}>
      {canRespond && <ReactionPicker message={message} onPick={onClose} />}
      <SheetActionList actions={actions} onClose={onClose} />
    </Sheet>
  );
}
