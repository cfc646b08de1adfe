import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';

const COLLAPSED_LINE_COUNT = 5;
const MAX_UNCOLLAPSED_LENGTH = 280;

interface ReviewTextProps {
  review: string;
  /** Keeps the text out of the screen, and away from screen readers, until it is asked for. */
  hasSpoilers: boolean;
  /** Does the same for a viewer who is partway through the book, whatever the author marked. */
  isViewerReading?: boolean;
}

export function ReviewText({
  review,
  hasSpoilers,
  isViewerReading = false,
}: ReviewTextProps): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false);
  const [isExpanded, setIsExpanded] = useState(false);

  if ((hasSpoilers || isViewerReading) && !isRevealed) {
    return (
      <Button
        label={hasSpoilers ? 'Show review with spoilers' : 'Show review before you finish'}
        icon={EyeOff}
        variant="secondary"
        size="medium"
        className="rounded-field"
        onPress={() => setIsRevealed(true)}
      />
    );
  }

  const isLong =
    review.length > MAX_UNCOLLAPSED_LENGTH || review.split('\n').length > COLLAPSED_LINE_COUNT;
  return (
    <View>
      <Text
        color="secondary"
        numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
      >
        {review}
      </Text>
      {isLong && (
        <Button
          label={isExpanded ? 'Show less' : 'Read more'}
          variant="text"
          size="small"
          className="self-start px-0"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}
