import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { formatDate, formatTime } from '@/lib/formatDates';

import { useSuspensionEnd } from '../hooks/useSuspensionEnd';

interface SuspensionNoticeProps {
  /** Completes "You can’t … until": "send messages", "create meetups". */
  activity: string;
  className?: string;
}

export function describeSuspension(activity: string, endTime: number): string {
  return `You can’t ${activity} until ${formatDate(endTime)} at ${formatTime(endTime)}.`;
}

/** Renders nothing unless the current user is suspended. */
export function SuspensionNotice({
  activity,
  className,
}: SuspensionNoticeProps): ReactElement | null {
  const endTime = useSuspensionEnd();
  if (endTime === null) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon={ShieldAlert}
      title="Your account is suspended"
      message={describeSuspension(activity, endTime)}
      className={className}
    />
  );
}
