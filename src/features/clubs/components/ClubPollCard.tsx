import {
  type ClubMember,
  closeClubPollContract,
  MAX_POLL_BOOKS,
  suggestClubBookContract,
} from '@inkgrove/domain';
import Plus from 'lucide-react-native/icons/plus';
import Vote from 'lucide-react-native/icons/vote';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CardSkeletons } from '@/components/CardSkeletons';
import { chooseAction } from '@/components/dialogs';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { getErrorMessage } from '@/lib/errorMessages';
import { formatTime } from '@/lib/formatDates';
import { useSession } from '@/lib/session/useSession';
import { useIsOnline } from '@/lib/useIsOnline';
import { useNow } from '@/lib/useNow';

import type { PollAddress } from '../api/clubReading';
import { formatDueDay } from '../describeSchedule';
import { useClub } from '../hooks/useClub';
import { type LivePoll, useClubPoll } from '../hooks/useClubPoll';
import { useReadingMutation } from '../hooks/useReadingMutation';
import { ClubBookPicker } from './ClubBookPicker';
import { PollCandidateRow } from './PollCandidateRow';

interface PollCardProps {
  address: PollAddress;
  members: ClubMember[];
  isOwner: boolean;
}

function describePollState({ poll, isOpen }: LivePoll, now: number): string {
  if (isOpen) return `closes ${formatDueDay(poll.closesAt, now)} ${formatTime(poll.closesAt)}`;
  return poll.tiedIds.length > 0 ? 'a tie' : 'counting the votes';
}

function PollCard({ address, members, isOwner }: PollCardProps): ReactElement | null {
  const now = useNow();
  const isOnline = useIsOnline();
  const { livePoll, error, retry } = useClubPoll(address, members);
  const [isSuggesting, setIsSuggesting] = useState(false);
  const suggestion = useReadingMutation(suggestClubBookContract);
  const closing = useReadingMutation(closeClubPollContract);

  if (livePoll === null) return null;
  if (livePoll === undefined) {
    if (!isOnline)
      return <Notice icon={Vote} message="Reconnect to see the vote on the next book." />;
    if (!error) return <CardSkeletons count={1} />;
    return (
      <Notice
        tone="danger"
        message={getErrorMessage(error)}
        action={{ label: 'Try again', onPress: retry }}
      />
    );
  }
  const { poll, tally, isOpen, ownCandidateIds, toggleVote } = livePoll;
  const isTied = poll.tiedIds.length > 0;

  async function endPoll(): Promise<void> {
    const countAction = {
      value: 'count',
      label: 'Count the votes now',
      variant: 'primary',
    } as const;
    const discardAction = {
      value: 'discard',
      label: 'Discard the vote',
      variant: 'danger',
    } as const;
    const choice = await chooseAction({
      icon: Vote,
      title: 'End the vote?',
      message: 'Nobody can vote or suggest a book afterwards.',
      actions: isTied || tally.rows.length === 0 ? [discardAction] : [countAction, discardAction],
    });
    if (choice !== null) closing.mutate({ ...address, isCancelled: choice === 'discard' });
  }

  return (
    <Card className="gap-1 pb-1.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 pb-1">
        <Text role="heading" variant="overline" color="muted">
          {`Next book · ${describePollState(livePoll, now)}`}
        </Text>
        <Text
          variant="caption"
          color="muted"
        >{`${tally.voterCount} of ${members.length} voted`}</Text>
      </View>
      {tally.rows.map(({ id, book, voteCount }) => (
        <PollCandidateRow
          key={id}
          book={book}
          voteCount={voteCount}
          memberCount={members.length}
          isChecked={ownCandidateIds.includes(id)}
          onToggle={isOpen ? () => toggleVote(id) : undefined}
          onChoose={
            isOwner && poll.tiedIds.includes(id)
              ? () => closing.mutate({ ...address, winnerId: id })
              : undefined
          }
        />
      ))}
      {tally.rows.length === 0 && (
        <Text color="secondary">Suggest books, then vote for as many as you like.</Text>
      )}
      {isTied && (
        <Text variant="caption" color="muted" className="py-1.5">
          {isOwner
            ? 'Choose one of the tied books.'
            : 'The owner will choose one of the tied books.'}
        </Text>
      )}
      <View className="-mx-3.5 min-h-2 flex-row flex-wrap justify-between">
        {isOpen && tally.rows.length < MAX_POLL_BOOKS && (
          <Button
            label="Suggest a book"
            icon={Plus}
            variant="text"
            size="small"
            isLoading={suggestion.isPending}
            onPress={() => setIsSuggesting(true)}
          />
        )}
        {isOwner && (
          <Button
            label="End vote"
            variant="mutedText"
            size="small"
            isLoading={closing.isPending}
            onPress={() => void endPoll()}
          />
        )}
      </View>
      <ClubBookPicker
        title="Suggest a book"
        isOpen={isSuggesting}
        onSelect={(book) => suggestion.mutate({ ...address, book })}
        onClose={() => setIsSuggesting(false)}
      />
    </Card>
  );
}

/** The vote on a club's next book. Renders nothing while there is none. */
export function ClubPollCard({ clubId }: { clubId: string }): ReactElement | null {
  const { uid } = useSession();
  const { club, members = [] } = useClub(clubId).ownClub ?? {};
  if (!club?.pollId) return null;
  return (
    <PollCard
      address={{ clubId, pollId: club.pollId }}
      members={members}
      isOwner={club.ownerId === uid}
    />
  );
}
