import {
  type AttachedMessage,
  cleanText,
  createJpegDataUri,
  type ModerationCase,
  type NeighborMessage,
} from '@inkgrove/domain';
import Flag from 'lucide-react-native/icons/flag';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactElement } from 'react';
import { Image } from 'react-native';

import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { formatDate, formatTime } from '@/lib/formatDates';

import type { CaseDetails } from '../api';
import { listEarlierVersions } from '../listEarlierVersions';
import { ReportedContentBubble } from './ReportedContentBubble';

interface CaseEvidenceProps {
  moderationCase: ModerationCase;
  /** Without it, only the case's own copy is shown. */
  details?: CaseDetails;
}

function renderNeighborMessage({ id, authorHandle, body }: NeighborMessage): ReactElement {
  return (
    <Text
      key={id}
      variant="caption"
      color="muted"
      className="ml-10 border-l-2 border-border-strong pl-2.5"
    >
      {authorHandle}: {cleanText(body)}
    </Text>
  );
}

function renderAttachedMessage({ roomName, text, sentAt }: AttachedMessage): ReactElement {
  return (
    <Notice
      key={sentAt}
      icon={MessageSquare}
      title={`In ${roomName ?? 'a closed room'}, ${formatDate(sentAt)} at ${formatTime(sentAt)}`}
      message={cleanText(text)}
    />
  );
}

/** The reported content with its messages, its earlier versions and the reporters' notes. */
export function CaseEvidence({ moderationCase, details }: CaseEvidenceProps): ReactElement {
  const { content } = moderationCase;
  const reports = details?.reports ?? [];
  const attachedMessagesByTime = new Map(
    [moderationCase, ...reports]
      .flatMap((record) => record.content.attachedMessage ?? [])
      .map((message) => [message.sentAt, message]),
  );

  return (
    <>
      {details?.earlierMessages.map(renderNeighborMessage)}
      <ReportedContentBubble content={content} />
      {details?.laterMessages.map(renderNeighborMessage)}
      {[...attachedMessagesByTime.values()].map(renderAttachedMessage)}
      {details?.coverJpegBase64 ? (
        <Image
          alt="The reported book’s cover"
          source={{ uri: createJpegDataUri(details.coverJpegBase64) }}
          resizeMode="contain"
          className="ml-10 h-48 w-32 rounded-lg bg-surface-raised"
        />
      ) : null}
      {listEarlierVersions(content, reports).map((text) => (
        <Notice key={text} title="Earlier version" message={cleanText(text)} />
      ))}
      {reports
        .filter(({ note }) => note !== '')
        .map(({ id, note }) => (
          <Notice key={id} icon={Flag} message={`“${cleanText(note)}”`} />
        ))}
    </>
  );
}
