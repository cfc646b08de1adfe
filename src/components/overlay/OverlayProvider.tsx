import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { DialogHost } from './DialogHost';
import { PortalHost } from './PortalHost';
import { ToastHost, type ToastPosition } from './ToastHost';

interface OverlayProviderProps {
  toastPosition?: ToastPosition;
  children: ReactNode;
}

/** Mounted once, around the root navigator. Stacks screens, sheets, dialogs and then toasts. */
export function OverlayProvider({ toastPosition, children }: OverlayProviderProps): ReactElement {
  return (
    <View className="flex-1 bg-background">
      <PortalHost>
        {children}
        <DialogHost />
      </PortalHost>
      <ToastHost position={toastPosition} />
    </View>
  );
}
