import {
  isAutoHidden,
  isCorrectionReason,
  type ModerationCase,
  REPORT_REASONS,
} from '@inkgrove/domain';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { ERROR_MESSAGES } from '@/lib/errorMessages';
import { formatShortAge } from '@/lib/formatDates';
import { formatCount } from '@/lib/formatNumbers';
import { useSession } from '@/lib/session/useSession';

import { fetchCaseDetails } from '../api';
import { REPORT_REASON_LABELS } from '../reportLabels';
import { CardHeading } from './CardHeading';
import { CaseEvidence } from './CaseEvidence';
import { ResolutionButtons } from './ResolutionButtons';

interface CaseCardProps {
  moderationCase: ModerationCase;
  now: number;
}

export function CaseCard({ moderationCase, now }: CaseCardProps): ReactElement {
  const session = useSession();
  const { content, reasonCounts, createdAt } = moderationCase;
  const {
    data: details,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['caseDetails', moderationCase],
    queryFn: () => fetchCaseDetails(session, moderationCase),
    // A decision about another case can hide this one's target.
    staleTime: 0,
  });
  const isHiddenForReview = isAutoHidden(moderationCase);

  return (
    <Card role="group" aria-label={`Reports about ${content.authorHandle}`} className="gap-2.5">
      <CardHeading moderationCase={moderationCase} age={formatShortAge(createdAt, now)}>
        {REPORT_REASONS.filter((reason) => reasonCounts[reason]).map((reason) => (
          <Badge
            key={reason}
            tone={isCorrectionReason(reason) ? 'info' : 'danger'}
            label={`${REPORT_REASON_LABELS[reason].title} · ${formatCount(reasonCounts[reason] ?? 0, 'report')}`}
          />
        ))}
        {isHiddenForReview && <Badge tone="warning" label="Hidden for review" />}
        {!isHiddenForReview && details?.targetState === 'hidden' && (
          <Badge tone="warning" label="Already hidden" />
        )}
        {details?.isAuthorDeleted && <Badge tone="neutral" label="Account deleted" />}
        {details?.targetState === 'deleted' && moderationCase.target.type !== 'user' && (
          <Badge tone="neutral" label="Deleted since" />
        )}
      </CardHeading>
      <CaseEvidence moderationCase={moderationCase} details={details} />
      {isError && (
        <Notice
          tone="warning"
          message="The notes and surrounding messages didn’t load."
          action={{ label: 'Try again', onPress: () => void refetch() }}
        />
      )}
      {content.authorId === session.uid ? (
        <Notice message={ERROR_MESSAGES.report_about_moderator} />
      ) : (
        <ResolutionButtons moderationCase={moderationCase} details={details} />
      )}
    </Card>
  );
}
