import type { Town } from '@inkgrove/domain';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { TownPicker } from '@/features/venues/components/TownPicker';

import { EventListView } from '../components/EventListView';
import { EventMapView } from '../components/EventMapView';
import { useFilteredEvents } from '../hooks/useFilteredEvents';

export function MeetupsScreen(): ReactElement {
  const events = useFilteredEvents();
  const [isMapShown, setIsMapShown] = useState(false);
  const [isChoosingTown, setIsChoosingTown] = useState(false);
  const viewProps = { events, onChooseTown: () => setIsChoosingTown(true) };

  function selectTown(town: Town | null): void {
    events.setTown(town);
    setIsChoosingTown(false);
  }

  /** The map has no search field, so a search must not filter it unseen. */
  function showMap(): void {
    events.setSearchText('');
    setIsMapShown(true);
  }

  return (
    <>
      {isMapShown ? (
        <EventMapView {...viewProps} onShowList={() => setIsMapShown(false)} />
      ) : (
        <EventListView {...viewProps} onShowMap={showMap} />
      )}
      {isChoosingTown && (
        <TownPicker
          title="Choose your town"
          message="See the meetups around it. Your choice stays on this phone."
          footer={
            events.town && (
              <Button
                label={`Forget ${events.town.name}`}
                variant="mutedText"
                size="medium"
                onPress={() => selectTown(null)}
              />
            )
          }
          onSelect={selectTown}
          onClose={() => setIsChoosingTown(false)}
        />
      )}
    </>
  );
}
