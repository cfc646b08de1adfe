import * as Clipboard from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Lock from 'lucide-react-native/icons/lock';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { Linking, View } from 'react-native';

import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { runSystemAction } from '@/components/runSystemAction';
import { showToast } from '@/components/toasts';
import type { LiveData } from '@/lib/firebase/useLiveData';

interface EventLinkRowProps {
  onlineUrl: LiveData<string | null>;
  isCancelled: boolean;
}

const TITLE = 'Online meetup';

async function copyLink(url: string): Promise<void> {
  await Clipboard.setStringAsync(url);
  showToast({ tone: 'success', message: 'Link copied' });
}

export function EventLinkRow({ onlineUrl, isCancelled }: EventLinkRowProps): ReactElement {
  const { data: url, error, isLoading, retry } = onlineUrl;

  if (isCancelled || url === null) {
    return <ListRow icon={Video} title={TITLE} subtitle="The link is no longer available" />;
  }
  if (url === undefined && isLoading) {
    return <ListRow icon={Video} title={TITLE} subtitle="Loading the link…" />;
  }
  if (url === undefined && error) {
    const retryButton = <Button label="Try again" variant="outline" size="small" onPress={retry} />;
    return (
      <ListRow icon={Video} title={TITLE} subtitle="The link didn’t load" trailing={retryButton} />
    );
  }
  if (url === undefined) {
    return <ListRow icon={Lock} title={TITLE} subtitle="The link is shown to readers who join" />;
  }
  return (
    <>
      <ListRow icon={Video} title={TITLE} subtitle={url} />
      <View className="flex-row flex-wrap gap-2 pb-3 pt-1">
        <Button
          label="Open link"
          icon={ExternalLink}
          variant="secondary"
          size="medium"
          className="grow"
          onPress={() => runSystemAction(Linking.openURL(url), 'This link couldn’t be opened.')}
        />
        <Button
          label="Copy"
          aria-label="Copy link"
          icon={Copy}
          variant="outline"
          size="medium"
          className="grow"
          onPress={() => runSystemAction(copyLink(url), 'This link couldn’t be copied.')}
        />
      </View>
    </>
  );
}
