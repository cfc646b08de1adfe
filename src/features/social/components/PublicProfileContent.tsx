import {
  isEntryShared,
  LIST_STATUS_LABELS,
  LIST_STATUSES,
  type ListStatus,
  type ListVisibility,
  type PublicProfile,
} from '@inkgrove/domain';
import BookOpen from 'lucide-react-native/icons/book-open';
import Eye from 'lucide-react-native/icons/eye';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { CardSkeletons } from '@/components/CardSkeletons';
import { EmptyState } from '@/components/EmptyState';
import { IconText } from '@/components/IconText';
import { PagedList } from '@/components/PagedList';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useSuspensionEnd } from '@/features/moderation/hooks/useSuspensionEnd';
import { useListEntries } from '@/features/reading-list/hooks/useListEntries';
import { openBookSearch } from '@/features/reading-list/navigation';

import { useSharedList } from '../hooks/useSharedList';
import { STATUS_PRIORITY } from '../statusPriority';
import { CommonBooks } from './CommonBooks';
import { ListRestrictionNotice } from './ListRestrictionNotice';
import { PublicProfileSummary } from './PublicProfileSummary';
import { SharedEntryCard } from './SharedEntryCard';

interface PublicProfileContentProps {
  profile: PublicProfile;
  isOwnProfile: boolean;
}

const EMPTY_TITLES: Record<ListStatus, string> = {
  want: 'Nothing lined up yet.',
  reading: 'Between books.',
  read: 'No finished books yet.',
};

const AUDIENCE_LABELS: Record<ListVisibility, string> = {
  public: 'Everyone on Inkgrove can see your list.',
  followers: 'Only your followers can see your list.',
  private: 'Only you can see your list.',
};

const SUSPENDED_AUDIENCE_LABEL = 'Only you can see your list while you are suspended.';

const ADD_BOOK_ACTION = { label: 'Add book', onPress: () => openBookSearch() };

/** Also says why the counts here can be lower than on My List. */
function AudienceNote({ listVisibility }: Pick<PublicProfile, 'listVisibility'>): ReactElement {
  const isSuspended = useSuspensionEnd() !== null;
  const hasUnsharedBooks = !useListEntries().every(isEntryShared);
  return (
    <IconText icon={Eye} className="justify-center">
      {isSuspended ? SUSPENDED_AUDIENCE_LABEL : AUDIENCE_LABELS[listVisibility]}
      {hasUnsharedBooks && ' Private books and those you didn’t finish aren’t shown or counted.'}
    </IconText>
  );
}

export function PublicProfileContent({
  profile,
  isOwnProfile,
}: PublicProfileContentProps): ReactElement {
  const [status, setStatus] = useState(
    STATUS_PRIORITY.find((value) => profile[`${value}Count`] > 0) ?? 'reading',
  );
  const { restriction, query } = useSharedList(profile, status);
  const segments = LIST_STATUSES.map((value) => ({
    value,
    label: LIST_STATUS_LABELS[value],
    count: profile[`${value}Count`],
  }));

  return (
    <PagedList
      query={query}
      gap={12}
      initialNumToRender={4}
      ListHeaderComponent={
        <View className="gap-3.5">
          <PublicProfileSummary
            profile={profile}
            isOwnProfile={isOwnProfile}
            isBlocked={restriction === 'blocked'}
          />
          {isOwnProfile && <AudienceNote listVisibility={profile.listVisibility} />}
          {restriction === null && !isOwnProfile && <CommonBooks ownerId={profile.id} />}
          {restriction === null && (
            <SegmentedControl
              label="Reading list"
              options={segments}
              value={status}
              onChange={setStatus}
            />
          )}
        </View>
      }
      renderItem={({ item }) => <SharedEntryCard entry={item} />}
      skeleton={<CardSkeletons count={2} />}
      emptyState={
        restriction === null ? (
          <EmptyState
            icon={BookOpen}
            title={EMPTY_TITLES[status]}
            action={isOwnProfile ? ADD_BOOK_ACTION : undefined}
          />
        ) : (
          <ListRestrictionNotice owner={profile} restriction={restriction} />
        )
      }
    />
  );
}
