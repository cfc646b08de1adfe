import {
  type Club,
  type ClubPoll,
  closeClubPollContract,
  findClubMember,
  isPollOpen,
  MAX_POLL_BOOKS,
  suggestClubBookContract,
  tallyPoll,
} from '@inkgrove/domain';
import Plus from 'lucide-react-native/icons/plus';
import Vote from 'lucide-react-native/icons/vote';
import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { chooseAction } from '@/components/dialogs';
import { Text } from '@/components/Text';
import { formatTime } from '@/lib/formatDates';
import { runInBackground } from '@/lib/reportError';
import { useSession } from '@/lib/session/useSession';
import { useIsOnline } from '@/lib/useIsOnline';
import { useNow } from '@/lib/useNow';

import { callClubFunction } from '../api';
import { formatDueDay } from '../describeSchedule';
import { useClubMutation } from '../hooks/useClubMutation';
import { ClubBookPicker } from './ClubBookPicker';
import { PollCandidateRow } from './PollCandidateRow';

function describePollState(poll: ClubPoll, now: number): string {
  if (isPollOpen(poll, now)) {
    return `closes ${formatDueDay(poll.closesAt, now)} ${formatTime(poll.closesAt)}`;
  }
  return poll.tiedIds.length > 0 ? 'a tie' : 'counting the votes';
}

/** Has the votes counted once the closing time has passed. */
function useCloseDuePoll(clubId: string, { id: pollId, tiedIds, closesAt }: ClubPoll): void {
  const session = useSession();
  const now = useNow();
  const shouldClose = useIsOnline() && tiedIds.length === 0 && closesAt <= now;
  useEffect(() => {
    if (shouldClose) {
      const closing = callClubFunction(session, closeClubPollContract, { clubId, pollId });
      runInBackground('closeClubPoll', closing);
    }
    // `now` repeats the call, which the server rejects while its own clock is before `closesAt`.
  }, [session, clubId, pollId, shouldClose, now]);
}

/** The vote on a club's next book. */
export function ClubPollCard({ club, poll }: { club: Club; poll: ClubPoll }): ReactElement {
  const { members } = club;
  const { uid } = useSession();
  const now = useNow();
  const [isSuggesting, setIsSuggesting] = useState(false);
  const suggestion = useClubMutation(suggestClubBookContract);
  const closing = useClubMutation(closeClubPollContract);
  useCloseDuePoll(club.id, poll);

  const address = { clubId: club.id, pollId: poll.id };
  const tally = tallyPoll(poll, members);
  const ownVotedIds = findClubMember(club, uid)?.votedIds ?? [];
  const isOwner = club.ownerId === uid;
  const isOpen = isPollOpen(poll, now);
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
          {`Next book · ${describePollState(poll, now)}`}
        </Text>
        <Text
          variant="caption"
          color="muted"
        >{`${tally.voterCount} of ${members.length} voted`}</Text>
      </View>
      {tally.rows.map(({ id, book, voteCount }) => (
        <PollCandidateRow
          key={id}
          vote={{ ...address, candidateId: id }}
          book={book}
          voteCount={voteCount}
          memberCount={members.length}
          hasOwnVote={ownVotedIds.includes(id)}
          isOpen={isOpen}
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
