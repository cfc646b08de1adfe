import { type StarEvent, truncateText } from '@inkgrove/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { formatDay, formatTime } from '@/lib/formatDates';

import { STAR_ACTION_DESCRIPTIONS } from '../starActions';
import { StarPoints } from './StarPoints';

const MAX_TITLE_LENGTH = 70;

interface StarEventRowProps {
  starEvent: StarEvent;
  /** The row above; a day heading separates rows of different days. */
  previousStarEvent: StarEvent | undefined;
}

export function StarEventRow({ starEvent, previousStarEvent }: StarEventRowProps): ReactElement {
  const { icon, label } = STAR_ACTION_DESCRIPTIONS[starEvent.action];
  const day = formatDay(starEvent.createdAt);
  const startsDay =
    previousStarEvent === undefined || formatDay(previousStarEvent.createdAt) !== day;

  return (
    <View>
      {startsDay && (
        <Text role="heading" variant="overline" color="muted" className="mb-1 mt-5">
          {day}
        </Text>
      )}
      <ListRow
        accessible
        icon={icon}
        title={truncateText(starEvent.targetTitle, MAX_TITLE_LENGTH)}
        subtitle={`${label} · ${formatTime(starEvent.createdAt)}`}
        trailing={<StarPoints points={starEvent.points} />}
      />
    </View>
  );
}
