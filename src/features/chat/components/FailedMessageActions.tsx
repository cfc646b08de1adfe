import type { ErrorReason } from '@inkgrove/domain';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { showErrorToast } from '@/components/showErrorToast';
import { Text } from '@/components/Text';
import { ERROR_MESSAGES } from '@/lib/errorMessages';
import { useSession } from '@/lib/session/useSession';

import { getMessageQueue } from '../stores/messageQueue';

export function FailedMessageActions({
  messageId,
  reason,
}: {
  messageId: string;
  reason: ErrorReason;
}): ReactElement {
  const queue = getMessageQueue(useSession());
  return (
    <View className="max-w-full items-end gap-1.5 py-1.5">
      <Text role="alert" variant="footnote" color="danger" className="text-right">
        {ERROR_MESSAGES[reason]}
      </Text>
      <View className="flex-row gap-2">
        <Button
          label="Delete"
          variant="mutedText"
          size="small"
          onPress={() => void queue.discardOperation(messageId).catch(showErrorToast)}
        />
        <Button
          label="Retry"
          icon={RotateCw}
          variant="secondary"
          size="small"
          onPress={() => void queue.retryOperation(messageId).catch(showErrorToast)}
        />
      </View>
    </View>
  );
}
