import type { Event } from '@inkgrove/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, type ButtonAction } from '@/components/Button';
import { Card } from '@/components/Card';
import { CardSkeletons } from '@/components/CardSkeletons';
import { Text } from '@/components/Text';
import { getErrorMessage } from '@/lib/errorMessages';
import type { PagedQuery } from '@/lib/firebase/usePagedQuery';

import { type EventFilter, isOwnEventFilter } from '../eventFilters';
import { useOpenEventForm } from '../hooks/useOpenEventForm';

interface EventMapStatusProps {
  filter: EventFilter;
  query: PagedQuery<Event>;
  onShowList: () => void;
}

function renderStatusCard(message: string, action: ButtonAction, detail?: string): ReactElement {
  return (
    <Card className="items-center gap-3">
      <View>
        <Text variant="label" className="text-center">
          {message}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" color="muted" className="text-center">
            {detail}
          </Text>
        )}
      </View>
      <Button variant="secondary" size="medium" {...action} />
    </Card>
  );
}

/** Explains a map without pins. */
export function EventMapStatus({ filter, query, onShowList }: EventMapStatusProps): ReactElement {
  const openEventForm = useOpenEventForm();
  const showListAction = { label: 'See the list', onPress: onShowList };

  if (filter === 'online') {
    return renderStatusCard('Online meetups have no pin on the map.', showListAction);
  }
  if (query.isLoading) {
    return <CardSkeletons count={1} />;
  }
  if (query.error) {
    const retryAction = {
      label: 'Try again',
      onPress: query.refresh,
      isLoading: query.isRefreshing,
    };
    return renderStatusCard(getErrorMessage(query.error), retryAction);
  }
  if (query.hasNextPage) {
    const loadAction = {
      label: 'Look further ahead',
      onPress: query.loadNextPage,
      isLoading: query.isLoadingNextPage,
    };
    return renderStatusCard('None of the next meetups has a pin here.', loadAction);
  }
  if (query.items.length > 0 || isOwnEventFilter(filter)) {
    return renderStatusCard('No in-person meetups to show.', showListAction);
  }
  return renderStatusCard(
    'Create the first meetup.',
    { label: 'Create a meetup', onPress: openEventForm },
    filter === 'nearby' ? undefined : 'Nothing is planned in this part of the map.',
  );
}
