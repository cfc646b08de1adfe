import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Glow } from '@/components/Glow';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { formatCount, formatNumber } from '@/lib/formatNumbers';
import { useCurrentUser } from '@/lib/session/useCurrentUser';
import { colors } from '@/theme/colors';

import { describeGoalProgress } from '../describeGoalProgress';
import { GoalSheet } from './GoalSheet';

interface GoalCardProps {
  year: number;
  finishedCount: number;
  now: number;
}

export function GoalCard({ year, finishedCount, now }: GoalCardProps): ReactElement | null {
  const goal = useCurrentUser().readingGoals[year];
  const [isEditing, setIsEditing] = useState(false);
  const isCurrentYear = year === new Date(now).getFullYear();

  if (goal === undefined && !isCurrentYear) {
    return null;
  }
  return (
    <Card className="gap-3 p-5">
      <Glow color={colors.primary} origin="right" />
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-1">
          <Text role="heading" variant="overline" color="secondary">
            {year} goal
          </Text>
          {goal === undefined ? (
            <Text variant="headline">How many books this year?</Text>
          ) : (
            <View accessible className="flex-row flex-wrap items-baseline gap-x-1.5">
              <Text variant="display">{formatNumber(finishedCount)}</Text>
              <Text color="secondary">of {formatCount(goal, 'book')}</Text>
            </View>
          )}
        </View>
        {isCurrentYear && (
          <Button
            label={goal === undefined ? 'Set a goal' : 'Edit goal'}
            variant={goal === undefined ? 'white' : 'secondary'}
            size="small"
            onPress={() => setIsEditing(true)}
          />
        )}
      </View>
      {goal !== undefined && (
        <>
          <ProgressBar label="Goal progress" percent={(finishedCount * 100) / goal} />
          <Text variant="caption" color="secondary">
            {describeGoalProgress(goal, finishedCount, year, now)}
          </Text>
        </>
      )}
      {isEditing && <GoalSheet year={year} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}
