import { type Club, maskSlurs, type Milestone } from '@inkgrove/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Pin from 'lucide-react-native/icons/pin';
import { type ReactElement, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconText } from '@/components/IconText';
import { Text } from '@/components/Text';
import { useIsCompactHeight } from '@/components/useIsCompactHeight';
import { useIsKeyboardVisible } from '@/components/useIsKeyboardVisible';
import { ClubPollCard } from '@/features/clubs/components/ClubPollCard';

import { useTimelineContext } from '../hooks/useTimelineContext';

/** The share of the screen's height that the panel can take from the messages. */
const MAX_HEIGHT_RATIO = 0.36;

function OpenPartCard({
  milestone,
  isReached,
}: {
  milestone: Milestone;
  isReached: boolean;
}): ReactElement {
  const { showPart } = useTimelineContext();
  return (
    <Card className="gap-1 rounded-field p-3">
      <View className="flex-row items-center gap-2">
        <Text role="heading" variant="headline" className="flex-1">
          {`${maskSlurs(milestone.name)} · to ${milestone.percent}%`}
        </Text>
        <Button
          label="Whole chat"
          variant="secondary"
          size="small"
          onPress={() => showPart(null)}
        />
      </View>
      {milestone.question !== '' && (
        <IconText icon={Pin} color={isReached ? 'default' : 'muted'}>
          {isReached
            ? maskSlurs(milestone.question)
            : `A pinned question opens at ${milestone.percent}%.`}
        </IconText>
      )}
    </Card>
  );
}

function PinnedQuestionCard({ milestone }: { milestone: Milestone }): ReactElement {
  const { showPart } = useTimelineContext();
  const [name, question] = [maskSlurs(milestone.name), maskSlurs(milestone.question)];
  return (
    <Card
      aria-label={`Pinned to ${name}: ${question}`}
      accessibilityHint="Shows the messages about this part"
      className="gap-1 rounded-field p-3"
      onPress={() => showPart(milestone.id)}
    >
      <IconText icon={Pin} variant="footnote" color="primary">
        {name}
      </IconText>
      <Text variant="caption" numberOfLines={2}>
        {question}
      </Text>
    </Card>
  );
}

/** Above a club's messages: the open part, or else the poll or the latest question that the reader has reached. */
export function ClubPanel({ club }: { club: Club }): ReactElement | null {
  const { openPart, visibility } = useTimelineContext();
  const { height } = useWindowDimensions();
  const [isPollShown, setIsPollShown] = useState(!useIsCompactHeight());
  const readPercent = club.currentBook ? visibility.getReadPercent(club.currentBook.id) : 0;
  const isReached = ({ percent }: Milestone): boolean =>
    visibility.showsAllMessages || percent <= readPercent;
  const pinnedMilestone = club.milestones.findLast(
    (item) => item.question !== '' && isReached(item),
  );
  const showsPoll = openPart === null && club.poll !== null && isPollShown;

  if (useIsKeyboardVisible()) {
    return null;
  }
  return (
    <>
      <ScrollView
        className="shrink-0 grow-0"
        style={{ maxHeight: height * MAX_HEIGHT_RATIO }}
        contentContainerClassName="px-3.5"
      >
        {openPart && (
          <OpenPartCard milestone={openPart.milestone} isReached={isReached(openPart.milestone)} />
        )}
        {showsPoll && club.poll && <ClubPollCard club={club} poll={club.poll} />}
        {!openPart && !showsPoll && pinnedMilestone && (
          <PinnedQuestionCard milestone={pinnedMilestone} />
        )}
      </ScrollView>
      {openPart === null && club.poll !== null && (
        <Button
          label={isPollShown ? 'Hide the vote' : 'Vote on the next book'}
          trailingIcon={isPollShown ? ChevronUp : ChevronDown}
          variant={isPollShown ? 'mutedText' : 'text'}
          size="small"
          className="self-center"
          onPress={() => setIsPollShown(!isPollShown)}
        />
      )}
    </>
  );
}
