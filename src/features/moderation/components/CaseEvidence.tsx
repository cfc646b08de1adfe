import { createJpegDataUri, type Message, type ModerationCase } from '@inkgrove/domain';
import { useQuery } from '@tanstack/react-query';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { Image } from 'react-native';

import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useSession } from '@/lib/session/useSession';

import { fetchCaseDetails } from '../api';
import { listEarlierVersions } from '../listEarlierVersions';
import { ReportedContentBubble } from './ReportedContentBubble';

function renderNeighborMessage({ id, authorHandle, body }: Message): ReactElement {
  return (
    <Text
      key={id}
      variant="caption"
      color="muted"
      className="ml-10 border-l-2 border-border-strong pl-2.5"
    >
      {authorHandle}: {body}
    </Text>
  );
}

/** The reported content with its neighbouring messages, earlier versions and the reporters' notes. */
export function CaseEvidence({ moderationCase }: { moderationCase: ModerationCase }): ReactElement {
  const session = useSession();
  const { content } = moderationCase;
  const { data, isError, refetch } = useQuery({
    queryKey: ['caseDetails', moderationCase],
    queryFn: () => fetchCaseDetails(session, moderationCase),
  });
  const reports = data?.reports ?? [];

  return (
    <>
      {data?.earlierMessages.map(renderNeighborMessage)}
      <ReportedContentBubble content={content} />
      {data?.laterMessages.map(renderNeighborMessage)}
      {data?.coverJpegBase64 ? (
        <Image
          alt="The reported book’s cover"
          source={{ uri: createJpegDataUri(data.coverJpegBase64) }}
          resizeMode="contain"
          className="ml-10 h-48 w-32 rounded-lg bg-surface-raised"
        />
      ) : null}
      {listEarlierVersions(content, reports).map((text) => (
        <Notice key={text} title="Earlier version" message={text} />
      ))}
      {reports
        .filter(({ note }) => note !== '')
        .map(({ id, note }) => (
          <Notice key={id} icon={Flag} message={`“${note}”`} />
        ))}
      {isError && (
        <Notice
          tone="warning"
          message="The notes and surrounding messages didn’t load."
          action={{ label: 'Try again', onPress: () => void refetch() }}
        />
      )}
    </>
  );
}
