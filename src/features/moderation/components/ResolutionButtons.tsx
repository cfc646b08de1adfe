import {
  findMainViolation,
  hidesTarget,
  type ModerationCase,
  type Resolution,
  SUSPENSION_DAYS,
} from '@inkgrove/domain';
import { router } from 'expo-router';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { confirmAction } from '@/components/dialogs';
import { Text } from '@/components/Text';
import { showToast } from '@/components/toasts';
import { useSession } from '@/lib/session/useSession';
import { useIsOnline } from '@/lib/useIsOnline';

import { type CaseDetails, resolveReport } from '../api';
import { describeResolution } from '../describeResolution';
import { useModerationMutation } from '../hooks/useModerationMutation';
import { REPORT_TARGET_LABELS } from '../reportLabels';

interface ResolutionButtonsProps {
  moderationCase: ModerationCase;
  details: CaseDetails | undefined;
}

export function ResolutionButtons({
  moderationCase,
  details,
}: ResolutionButtonsProps): ReactElement {
  const { id, target, content } = moderationCase;
  const isViolation = findMainViolation(moderationCase) !== null;
  const canHide = isViolation && details?.targetState !== 'deleted';
  const canSuspend = isViolation && content.authorId !== null && !details?.isAuthorDeleted;
  const session = useSession();
  const isOnline = useIsOnline();
  const { mutate, isPending, variables } = useModerationMutation(async (resolution: Resolution) => {
    await resolveReport(session, id, resolution);
    showToast({
      tone: 'success',
      message: describeResolution(resolution, target),
      detail: 'You can undo it in History.',
    });
  });

  // Cards move as their evidence loads, and an undo cannot recall the author's notification.
  async function confirmSuspension(): Promise<void> {
    const hidingNote = hidesTarget('suspend', target)
      ? ` The ${REPORT_TARGET_LABELS[target.type]} is ${target.type === 'club' ? 'closed' : 'hidden'} too.`
      : '';
    const isConfirmed = await confirmAction({
      icon: ShieldAlert,
      title: 'Suspend this reader?',
      message: `${content.authorHandle} is told at once, and can’t post for ${SUSPENSION_DAYS} days.${hidingNote}`,
      confirmLabel: 'Suspend',
      isDestructive: true,
    });
    if (isConfirmed) {
      mutate('suspend');
    }
  }

  function getButtonProps(resolution: Resolution): Omit<ComponentProps<typeof Button>, 'label'> {
    const isLoading = isPending && variables === resolution;
    return {
      size: 'medium',
      isLoading,
      disabled: !isOnline || (isPending && !isLoading),
      onPress: () => mutate(resolution),
    };
  }

  return (
    <View className="mt-1 gap-2">
      {canHide && target.type === 'user' && (
        <Text variant="footnote" color="muted">
          Hide replaces the handle with a generated one.
        </Text>
      )}
      {target.type === 'book' && details?.targetState === 'visible' && (
        <Button
          label="Correct or merge book"
          size="medium"
          onPress={() =>
            router.navigate({ pathname: '/books/edit', params: { bookId: target.id } })
          }
        />
      )}
      <View className="flex-row gap-2">
        <Button
          label="Dismiss"
          variant="secondary"
          className="flex-1"
          {...getButtonProps('dismiss')}
        />
        {canHide && (
          <Button
            label={target.type === 'club' ? 'Close club' : 'Hide'}
            variant="secondary"
            className="flex-1"
            {...getButtonProps('hide')}
          />
        )}
      </View>
      {canSuspend && (
        <Button
          label={`Suspend user for ${SUSPENSION_DAYS} days`}
          variant="danger"
          {...getButtonProps('suspend')}
          onPress={() => void confirmSuspension()}
        />
      )}
    </View>
  );
}
