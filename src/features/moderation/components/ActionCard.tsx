import { isBookEditAction, type ModerationAction } from '@inkgrove/domain';
import { router } from 'expo-router';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge, type BadgeTone } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { showToast } from '@/components/toasts';
import { getDetailPath } from '@/lib/detailPaths';
import { formatShortAge } from '@/lib/formatDates';
import { useSession } from '@/lib/session/useSession';
import { useIsOnline } from '@/lib/useIsOnline';

import { undoModerationAction } from '../api';
import { describeResolution } from '../describeResolution';
import { useModerationMutation } from '../hooks/useModerationMutation';
import { CardHeading } from './CardHeading';
import { CaseEvidence } from './CaseEvidence';

const RESOLUTION_TONES: Record<ModerationAction['resolution'], BadgeTone> = {
  hide: 'warning',
  dismiss: 'primary',
  suspend: 'danger',
  merge: 'info',
  correct: 'info',
};

interface ActionCardProps {
  action: ModerationAction;
  now: number;
}

export function ActionCard({ action, now }: ActionCardProps): ReactElement {
  const session = useSession();
  const isOnline = useIsOnline();
  const { resolution, moderationCase, moderatorHandle, undoneByHandle } = action;
  const isUndone = undoneByHandle !== null;
  const canUndo =
    !isUndone && !isBookEditAction(action) && moderationCase.content.authorId !== session.uid;
  const { mutate, isPending } = useModerationMutation(async (actionId: string) => {
    await undoModerationAction(session, actionId);
    showToast({ tone: 'success', message: 'Undone', detail: 'Its reports are open again.' });
  });

  return (
    <Card
      role="group"
      aria-label={`Decision about ${moderationCase.content.authorHandle}`}
      className="gap-2.5"
    >
      <CardHeading moderationCase={moderationCase} age={formatShortAge(action.createdAt, now)}>
        <Badge
          tone={isUndone ? 'neutral' : RESOLUTION_TONES[resolution]}
          label={describeResolution(resolution, moderationCase.target)}
        />
        {isUndone && <Badge tone="info" label="Undone" />}
      </CardHeading>
      <CaseEvidence moderationCase={moderationCase} />
      <View className="min-h-9 flex-row items-center gap-3">
        <Text variant="caption" color="muted" className="flex-1">
          By {moderatorHandle}
          {isUndone && ` · undone by ${undoneByHandle}`}
        </Text>
        {isBookEditAction(action) && (
          <Button
            label="Open book"
            variant="outline"
            size="small"
            onPress={() => router.push(getDetailPath('book', moderationCase.target.id))}
          />
        )}
        {canUndo && (
          <Button
            label="Undo"
            icon={RotateCcw}
            variant="outline"
            size="small"
            disabled={!isOnline}
            isLoading={isPending}
            onPress={() => mutate(action.id)}
          />
        )}
      </View>
    </Card>
  );
}
