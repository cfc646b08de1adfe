import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { PortalLayer } from './PortalLayer';
import { createPortalStore, PortalStoreContext } from './portalStore';

/**
 * Draws its descendants' overlays above `children`, in opening order. Overlay content reads the
 * contexts above this host. Native Modals are avoided because iOS presents only one at a time.
 */
export function PortalHost({ children }: { children: ReactNode }): ReactElement {
  const [store] = useState(createPortalStore);
  const { entries, removeEntry } = useStore(store);
  const topmostEntry = entries.filter((entry) => entry.isOpen).pop();

  return (
    <PortalStoreContext value={store}>
      <View className="flex-1">
        <View aria-hidden={topmostEntry !== undefined} collapsable={false} className="flex-1">
          {children}
        </View>
        {entries.map((entry) => (
          <PortalLayer
            key={entry.id}
            entry={entry}
            isTopmost={entry === topmostEntry}
            onExited={removeEntry}
          />
        ))}
      </View>
    </PortalStoreContext>
  );
}
