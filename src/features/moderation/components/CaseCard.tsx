import { isAutoHidden, type ModerationCase, REPORT_REASONS } from '@inkgrove/domain';
import type { ReactElement } from 'react';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { ERROR_MESSAGES } from '@/lib/errorMessages';
import { formatShortAge } from '@/lib/formatDates';
import { formatCount } from '@/lib/formatNumbers';
import { useSession } from '@/lib/session/useSession';

import { REPORT_REASON_LABELS } from '../reportLabels';
import { CardHeading } from './CardHeading';
import { CaseEvidence } from './CaseEvidence';
import { ResolutionButtons } from './ResolutionButtons';

interface CaseCardProps {
  moderationCase: ModerationCase;
  now: number;
}

export function CaseCard({ moderationCase, now }: CaseCardProps): ReactElement {
  const { uid } = useSession();
  const { content, reasonCounts, createdAt } = moderationCase;

  return (
    <Card role="group" aria-label={`Reports about ${content.authorHandle}`} className="gap-2.5">
      <CardHeading moderationCase={moderationCase} age={formatShortAge(createdAt, now)}>
        {REPORT_REASONS.filter((reason) => reasonCounts[reason]).map((reason) => (
          <Badge
            key={reason}
            tone="danger"
            label={`${REPORT_REASON_LABELS[reason].title} · ${formatCount(reasonCounts[reason] ?? 0, 'report')}`}
          />
        ))}
        {isAutoHidden(moderationCase) && <Badge tone="warning" label="Hidden for review" />}
      </CardHeading>
      <CaseEvidence moderationCase={moderationCase} />
      {content.authorId === uid ? (
        <Notice message={ERROR_MESSAGES.report_about_moderator} />
      ) : (
        <ResolutionButtons moderationCase={moderationCase} />
      )}
    </Card>
  );
}
