import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import type { IconComponent } from './IconComponent';
import { IconText } from './IconText';
import { mergeClassNames } from './mergeClassNames';

interface OfflineNoticeProps {
  message?: string;
  icon?: IconComponent;
  className?: string;
}

export function OfflineNotice({
  message = 'Offline. Showing what was last loaded.',
  icon = WifiOff,
  className,
}: OfflineNoticeProps): ReactElement {
  return (
    <IconText
      role="status"
      aria-live="polite"
      icon={icon}
      color="warning"
      className={mergeClassNames('justify-center px-5 py-2', className)}
    >
      {message}
    </IconText>
  );
}
