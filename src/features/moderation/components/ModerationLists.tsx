import Clock from 'lucide-react-native/icons/clock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { OfflineNotice } from '@/components/OfflineNotice';
import { PagedList } from '@/components/PagedList';
import { SegmentedControl } from '@/components/SegmentedControl';
import { usePagedQuery } from '@/lib/firebase/usePagedQuery';
import { useSession } from '@/lib/session/useSession';
import { useInvalidateOnFocus } from '@/lib/useInvalidateOnFocus';
import { useIsOnline } from '@/lib/useIsOnline';
import { useNow } from '@/lib/useNow';

import { fetchActionPage, fetchCasePage } from '../api';
import { useCaseCount } from '../hooks/useCaseCount';
import { MODERATION_QUERY_KEY } from '../hooks/useModerationMutation';
import { ActionCard } from './ActionCard';
import { CaseCard } from './CaseCard';
import { CaseSkeletons } from './CaseSkeletons';

const CASES_QUERY_KEY = [MODERATION_QUERY_KEY, 'cases'];
const LIST_PROPS = { gap: 12, skeleton: <CaseSkeletons /> };

export function ModerationLists(): ReactElement {
  const session = useSession();
  const isOnline = useIsOnline();
  const now = useNow();
  const [segment, setSegment] = useState<'open' | 'history'>('open');
  const caseCount = useCaseCount();
  useInvalidateOnFocus(CASES_QUERY_KEY);
  const cases = usePagedQuery({
    queryKey: CASES_QUERY_KEY,
    fetchPage: (cursor) => fetchCasePage(session, cursor),
  });
  const actions = usePagedQuery({
    queryKey: [MODERATION_QUERY_KEY, 'actions'],
    fetchPage: (cursor) => fetchActionPage(session, cursor),
    isEnabled: segment === 'history',
  });

  function refreshCases(): void {
    cases.refresh();
    void caseCount.refetch();
  }

  return (
    <>
      <View className="px-5 pb-3">
        <SegmentedControl
          options={[
            { value: 'open', label: 'Open', count: caseCount.data },
            { value: 'history', label: 'History' },
          ]}
          value={segment}
          onChange={setSegment}
        />
      </View>
      {!isOnline && <OfflineNotice message="Offline. Moderating needs a connection." />}
      {segment === 'open' && (
        <PagedList
          {...LIST_PROPS}
          query={{ ...cases, refresh: refreshCases }}
          renderItem={({ item }) => <CaseCard moderationCase={item} now={now} />}
          emptyState={
            <EmptyState
              icon={ShieldCheck}
              title="All clear."
              message="No report is waiting."
              action={{ label: 'Check again', onPress: refreshCases }}
            />
          }
        />
      )}
      {segment === 'history' && (
        <PagedList
          {...LIST_PROPS}
          query={actions}
          renderItem={({ item }) => <ActionCard action={item} now={now} />}
          emptyState={
            <EmptyState
              icon={Clock}
              tone="info"
              title="No decisions yet."
              message="Each decision appears here and can be undone."
            />
          }
        />
      )}
    </>
  );
}
