import {
  type ClubMember,
  type ClubPoll,
  closeClubPollContract,
  isPollOpen,
  type PollTally,
  type PollVote,
  tallyPoll,
} from '@inkgrove/domain';
import { useCallback, useEffect } from 'react';

import { showErrorToast } from '@/components/showErrorToast';
import { type Subscribe, useLiveData } from '@/lib/firebase/useLiveData';
import { runInBackground } from '@/lib/reportError';
import { useSession } from '@/lib/session/useSession';
import { useIsOnline } from '@/lib/useIsOnline';
import { useNow } from '@/lib/useNow';

import {
  callReadingFunction,
  type PollAddress,
  saveVote,
  subscribeToPoll,
  subscribeToVotes,
} from '../api/clubReading';

export interface LivePoll {
  poll: ClubPoll;
  tally: PollTally;
  isOpen: boolean;
  ownCandidateIds: string[];
  toggleVote: (candidateId: string) => void;
}

interface ClubPollState {
  /** Undefined while loading or after a failure, and null once the poll has ended. */
  livePoll: LivePoll | null | undefined;
  error: unknown;
  retry: () => void;
}

/** Listens to a poll and its votes, and has the votes counted when its closing time passes. */
export function useClubPoll({ clubId, pollId }: PollAddress, members: ClubMember[]): ClubPollState {
  const session = useSession();
  const now = useNow();
  const isOnline = useIsOnline();
  const pollData = useLiveData(
    useCallback<Subscribe<ClubPoll | null>>(
      (observer) => subscribeToPoll(session, { clubId, pollId }, observer),
      [session, clubId, pollId],
    ),
  );
  const voteData = useLiveData(
    useCallback<Subscribe<PollVote[]>>(
      (observer) => subscribeToVotes(session, { clubId, pollId }, observer),
      [session, clubId, pollId],
    ),
  );
  const [poll, votes] = [pollData.data, voteData.data];

  const isDue = poll?.tiedIds.length === 0 && poll.closesAt <= now;
  useEffect(() => {
    if (isDue && isOnline) {
      runInBackground(
        'closeClubPoll',
        callReadingFunction(session, closeClubPollContract, { clubId, pollId }),
      );
    }
    // `now` repeats the call, which the server refuses while its own clock is before `closesAt`.
  }, [session, clubId, pollId, isDue, isOnline, now]);

  const error = pollData.error ?? voteData.error;
  function retry(): void {
    pollData.retry();
    voteData.retry();
  }
  if (!poll || !votes) return { livePoll: poll === null ? null : undefined, error, retry };

  const ownCandidateIds = votes.find(({ id }) => id === session.uid)?.candidateIds ?? [];
  function toggleVote(candidateId: string): void {
    const candidateIds = ownCandidateIds.includes(candidateId)
      ? ownCandidateIds.filter((id) => id !== candidateId)
      : [...ownCandidateIds, candidateId];
    saveVote(session, { clubId, pollId }, candidateIds).catch(showErrorToast);
  }
  const tally = tallyPoll(
    poll,
    votes,
    members.map(({ userId }) => userId),
  );
  return {
    livePoll: { poll, tally, isOpen: isPollOpen(poll, now), ownCandidateIds, toggleVote },
    error,
    retry,
  };
}
