import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { DialogHost } from './DialogHost';
import { PortalHost } from './PortalHost';
import { ToastHost } from './ToastHost';

/** Mounted once, around the root navigator. Stacks screens, sheets, dialogs and then toasts. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="flex-1 bg-background">
      <PortalHost>
        {children}
        <DialogHost />
      </PortalHost>
      <ToastHost />
    </View>
  );
}
