import type { FeedItem } from '@inkgrove/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { CardCarousel } from '@/components/CardCarousel';
import { PressableScale } from '@/components/PressableScale';
import { Text } from '@/components/Text';
import { useFontScale } from '@/components/useFontScale';

import { openPublicProfile } from '../navigation';

/** Grows with the font scale. */
const ITEM_WIDTH = 62;

/** Lists the actors of the loaded feed items, latest first, which costs no further read. */
export function ActorCarousel({ items }: { items: readonly FeedItem[] }): ReactElement {
  const fontScale = useFontScale();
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
            className="items-center gap-1"
            style={{ width: ITEM_WIDTH * Math.max(1, fontScale) }}
            onPress={() => openPublicProfile(actorId)}
          >
            <Avatar userId={actorId} handle={actorHandle} size={56} />
            <Text variant="footnote" color="muted" numberOfLines={1}>
              {actorHandle}
            </Text>
          </PressableScale>
        )}
      />
    </View>
  );
}
