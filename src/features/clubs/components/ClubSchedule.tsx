import {
  type Book,
  type Club,
  type ClubMember,
  formatLocalDate,
  getPrivateRoomId,
  getSchedulePace,
  maskSlurs,
  MAX_MILESTONES,
  type Milestone,
  NO_BREAK_SPACE,
  parseLocalDate,
} from '@inkgrove/domain';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import {
  useAreRemindersOn,
  useRequestReminderPermission,
} from '@/features/events/hooks/useEventReminders';
import { useListEntry } from '@/features/reading-list/hooks/useListEntry';
import { createId } from '@/lib/createId';
import { getDetailPath } from '@/lib/detailPaths';
import { useCurrentUser } from '@/lib/session/useCurrentUser';
import { useNow } from '@/lib/useNow';
import { colors } from '@/theme/colors';

import { formatDueDay, formatPosition } from '../describeSchedule';
import { MilestoneSheet } from './MilestoneSheet';
import { PlanScheduleSheet } from './PlanScheduleSheet';

interface ClubScheduleProps {
  club: Club;
  book: Book;
  isOwner: boolean;
}

/** A year's schedule would push the club's meetups out of sight. */
const COLLAPSED_ROW_COUNT = 4;

function renderStateIcon(isReached: boolean, isNext: boolean): ReactElement {
  if (isReached) return <CircleCheck size={22} color={colors.primaryText} />;
  return isNext ? (
    <CircleDot size={22} color={colors.text} />
  ) : (
    <Lock size={22} color={colors.textMuted} />
  );
}

function describeReachedCount(
  { percent }: Milestone,
  members: ClubMember[],
  bookId: string,
): string {
  const reachedCount = members.filter(
    ({ progress }) => progress?.bookId === bookId && (progress.percent ?? 0) >= percent,
  ).length;
  return reachedCount === 0 ? '' : `${reachedCount} of ${members.length} there`;
}

export function ClubSchedule({ club, book, isOwner }: ClubScheduleProps): ReactElement | null {
  const { milestones, members } = club;
  const now = useNow();
  const entry = useListEntry(book.id);
  const { notificationsEnabled } = useCurrentUser();
  const areRemindersOn = useAreRemindersOn();
  const requestReminderPermission = useRequestReminderPermission();
  const [isEditing, setIsEditing] = useState(false);
  const [isExpanded, setIsExpanded] = useState(false);
  const [isPlanning, setIsPlanning] = useState(false);
  const [editedMilestone, setEditedMilestone] = useState<Milestone | null>(null);
  const hasSchedule = milestones.length > 0;
  if (!hasSchedule && !isOwner) return null;

  const percent = entry?.percent ?? 0;
  const totalPages = entry?.totalPages ?? null;
  const today = formatLocalDate(now);
  const { nextMilestone } = getSchedulePace(milestones, percent, today);
  const nextIndex = nextMilestone ? milestones.indexOf(nextMilestone) : milestones.length;
  const startIndex = Math.max(0, Math.min(nextIndex - 1, milestones.length - COLLAPSED_ROW_COUNT));
  const shownMilestones =
    isExpanded || isEditing
      ? milestones
      : milestones.slice(startIndex, startIndex + COLLAPSED_ROW_COUNT);
  const firstUnreached = milestones.find((milestone) => milestone.percent > percent);

  function openMilestone(milestone: Milestone): void {
    if (isEditing) {
      setEditedMilestone(milestone);
    } else {
      const roomPath = getDetailPath('room', getPrivateRoomId('club', club.id));
      router.push(`${roomPath}?milestone=${milestone.id}`);
    }
  }

  function renderMilestone(milestone: Milestone): ReactElement {
    const isReached = milestone.percent <= percent;
    const dueDay = formatDueDay(parseLocalDate(milestone.dueDate), now).replaceAll(
      ' ',
      NO_BREAK_SPACE,
    );
    return (
      <ListRow
        key={milestone.id}
        leading={renderStateIcon(isReached, milestone === firstUnreached)}
        title={maskSlurs(milestone.name)}
        subtitle={`to ${formatPosition(milestone.percent, totalPages)} · ${dueDay}`}
        aria-label={`${milestone.name}${isReached ? ', reached' : ''}`}
        trailing={
          isEditing ? (
            <Pencil size={18} color={colors.textMuted} />
          ) : (
            <Text variant="caption" color="muted">
              {describeReachedCount(milestone, members, book.id)}
            </Text>
          )
        }
        onPress={() => openMilestone(milestone)}
      />
    );
  }

  const addMilestone = (): void =>
    setEditedMilestone({ id: createId(), name: '', percent: 100, dueDate: today, question: '' });
  const sheetProps = { clubId: club.id, bookId: book.id };
  return (
    <View>
      <SectionHeader
        title="Schedule"
        actionLabel={isEditing ? 'Done' : 'Edit'}
        onActionPress={isOwner && hasSchedule ? () => setIsEditing(!isEditing) : undefined}
      />
      <ListGroup>
        {shownMilestones.map(renderMilestone)}
        {shownMilestones.length < milestones.length && (
          <Button
            label={`Show all ${milestones.length}`}
            variant="text"
            size="medium"
            onPress={() => setIsExpanded(true)}
          />
        )}
        {isEditing && milestones.length < MAX_MILESTONES && (
          <ListRow icon={Plus} title="Add a milestone" onPress={addMilestone} />
        )}
        {(isEditing || !hasSchedule) && (
          <ListRow
            icon={CalendarRange}
            title={hasSchedule ? 'Plan again' : 'Plan the schedule'}
            subtitle="Pick an end date, and get weekly milestones"
            onPress={() => setIsPlanning(true)}
          />
        )}
        {!isEditing && nextMilestone && notificationsEnabled && areRemindersOn === false && (
          <Button
            label="Remind me the day before"
            icon={Bell}
            variant="text"
            size="medium"
            onPress={requestReminderPermission}
          />
        )}
      </ListGroup>
      {isPlanning && (
        <PlanScheduleSheet
          {...sheetProps}
          hasSchedule={hasSchedule}
          onClose={() => setIsPlanning(false)}
        />
      )}
      {editedMilestone && (
        <MilestoneSheet
          {...sheetProps}
          milestones={milestones}
          milestone={editedMilestone}
          totalPages={totalPages}
          onClose={() => setEditedMilestone(null)}
        />
      )}
    </View>
  );
}
