import type { FeedItem } from '@inkgrove/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { CardCarousel } from '@/components/CardCarousel';
import { PressableScale } from '@/components/PressableScale';
import { Text } from '@/components/Text';

import { openPublicProfile } from '../navigation';

/** Lists the actors of the loaded feed items, latest first, which costs no further read. */
export function ActorCarousel({ items }: { items: readonly FeedItem[] }): ReactElement {
  const itemsByActorId = new Map(items.map((item) => [item.actorId, item]));

  return (
    <View className="-mx-5 pt-1.5">
      <CardCarousel
        data={[...itemsByActorId.values()]}
        initialNumToRender={6}
        keyExtractor={({ actorId }) => actorId}
        renderItem={({ item: { actorId, actorHandle } }) => (
          <PressableScale
            role="link"
            aria-label={actorHandle}
            className="min-w-[62px] items-center gap-1"
            onPress={() => openPublicProfile(actorId)}
          >
            <Avatar userId={actorId} handle={actorHandle} size={56} />
            <Text variant="footnote" color="muted">
              {actorHandle}
            </Text>
          </PressableScale>
        )}
      />
    </View>
  );
}
