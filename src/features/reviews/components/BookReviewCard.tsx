import {
  type BookReview,
  getListEntryId,
  hasFinishedBook,
  maskSlurs,
  type ReportTarget,
} from '@inkgrove/domain';
import Flag from 'lucide-react-native/icons/flag';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { ProfileLink } from '@/features/auth/components/ProfileLink';
import { useRequireLinkedAccount } from '@/features/auth/hooks/useRequireLinkedAccount';
import { ReportSheet } from '@/features/moderation/components/ReportSheet';
import { RatingDisplay } from '@/features/reading-list/components/RatingDisplay';
import { ReviewText } from '@/features/reading-list/components/ReviewText';
import { useListEntry } from '@/features/reading-list/hooks/useListEntry';
import { formatCount, formatNumber } from '@/lib/formatNumbers';
import { useIsOnline } from '@/lib/useIsOnline';

import { applyLike, useReviewLike } from '../hooks/useReviewLike';

interface BookReviewCardProps {
  bookId: string;
  review: BookReview;
}

function LikeButton({ bookId, review }: BookReviewCardProps): ReactElement {
  const isOnline = useIsOnline();
  const requireLinkedAccount = useRequireLinkedAccount();
  const { mutate, isPending, variables } = useReviewLike(bookId, review.userId);
  const { isLiked, likeCount } = isPending ? applyLike(review, variables) : review;

  return (
    <Button
      label={likeCount > 0 ? formatNumber(likeCount) : 'Like'}
      aria-label={`${isLiked ? 'Unlike' : 'Like'} the review by ${review.handle}, ${formatCount(likeCount, 'like')}`}
      icon={ThumbsUp}
      variant={isLiked ? 'text' : 'outline'}
      size="small"
      className={isLiked ? 'bg-primary/15 px-3' : 'px-3'}
      disabled={!isOnline}
      onPress={() => !isPending && requireLinkedAccount('like reviews', () => mutate(!isLiked))}
    />
  );
}

export function BookReviewCard({ bookId, review }: BookReviewCardProps): ReactElement {
  const { userId, handle, rating, hasSpoilers } = review;
  const [reportTarget, setReportTarget] = useState<ReportTarget | null>(null);
  const ownEntry = useListEntry(bookId);
  const hasFinished = ownEntry !== null && hasFinishedBook(ownEntry);

  return (
    <Card className="gap-2.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <ProfileLink
          userId={userId}
          handle={handle}
          hitSlop={6}
          className="max-w-full flex-row items-center gap-2.5"
        >
          <Avatar userId={userId} handle={handle} size={32} />
          <Text variant="label" className="min-w-0 shrink">
            {handle}
          </Text>
        </ProfileLink>
        {rating !== null && <RatingDisplay rating={rating} />}
      </View>
      <ReviewText
        review={maskSlurs(review.review)}
        hasSpoilers={hasSpoilers && !hasFinished}
        isViewerReading={ownEntry?.status === 'reading' && !hasFinished}
      />
      <View className="flex-row items-center justify-between">
        <LikeButton bookId={bookId} review={review} />
        <IconButton
          icon={Flag}
          label={`Report the review by ${handle}`}
          variant="muted"
          size="small"
          className="-mr-2"
          onPress={() => setReportTarget({ type: 'review', id: getListEntryId(userId, bookId) })}
        />
      </View>
      <ReportSheet target={reportTarget} onClose={() => setReportTarget(null)} />
    </Card>
  );
}
