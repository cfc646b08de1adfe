import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';

export function DiscoverLink(): ReactElement {
  return (
    <View className="px-5 py-2">
      <ListGroup>
        <ListRow
          icon={Compass}
          title="What to read next"
          subtitle="Suggestions for you, and every genre"
          onPress={() => router.navigate('/discover')}
        />
      </ListGroup>
    </View>
  );
}
