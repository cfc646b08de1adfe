import { getListEntryId, maskSlurs, type ReportTarget, type Review } from '@inkgrove/domain';
import Flag from 'lucide-react-native/icons/flag';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { ReportSheet } from '@/features/moderation/components/ReportSheet';
import { ReviewText } from '@/features/reading-list/components/ReviewText';
import { useSession } from '@/lib/session/useSession';

interface SharedReviewProps {
  authorId: string;
  source: Review & { bookId: string };
}

export function SharedReview({
  authorId,
  source: { bookId, review, hasSpoilers },
}: SharedReviewProps): ReactElement | null {
  const [reportTarget, setReportTarget] = useState<ReportTarget | null>(null);
  const isOwnReview = authorId === useSession().uid;
  if (!review) {
    return null;
  }

  return (
    <View className="flex-row items-start gap-1">
      <View className="flex-1 self-center">
        <ReviewText review={maskSlurs(review)} hasSpoilers={hasSpoilers} />
      </View>
      {!isOwnReview && (
        <IconButton
          icon={Flag}
          label="Report review"
          variant="muted"
          size="small"
          className="-mr-2"
          onPress={() => setReportTarget({ type: 'review', id: getListEntryId(authorId, bookId) })}
        />
      )}
      <ReportSheet target={reportTarget} onClose={() => setReportTarget(null)} />
    </View>
  );
}
