import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { IconText } from './IconText';
import { mergeClassNames } from './mergeClassNames';

interface OfflineNoticeProps {
  message?: string;
  className?: string;
}

export function OfflineNotice({
  message = 'Offline. Showing what was last loaded.',
  className,
}: OfflineNoticeProps): ReactElement {
  return (
    <IconText
      role="status"
      aria-live="polite"
      icon={WifiOff}
      color="warning"
      className={mergeClassNames('justify-center px-5 py-2', className)}
    >
      {message}
    </IconText>
  );
}
