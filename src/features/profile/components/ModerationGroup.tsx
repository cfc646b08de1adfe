import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { useCaseCount } from '@/features/moderation/hooks/useCaseCount';
import { formatNumber } from '@/lib/formatNumbers';

import { RouteRow } from './RouteRow';

export function ModerationGroup(): ReactElement {
  const { data: caseCount } = useCaseCount();

  return (
    <ListGroup>
      <RouteRow
        icon={ShieldCheck}
        title="Moderator queue"
        subtitle={caseCount === undefined ? 'Review reports' : `${formatNumber(caseCount)} open`}
        path="/moderation"
      />
    </ListGroup>
  );
}
