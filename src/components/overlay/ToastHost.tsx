import { useEffect, type ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { mergeClassNames } from '@/components/mergeClassNames';
import { pointerEventStyles } from '@/components/pointerEventStyles';
import { dismissAllToasts, toastStore } from '@/components/toasts';
import { useBottomInset } from '@/components/useBottomInset';

import { bottomBarHeightStore } from './bottomBarHeightStore';
import { openOverlayCountStore } from './openOverlayCountStore';
import { ToastCard } from './ToastCard';

/** Clears the tab bar and its raised centre tab. */
const MIN_BOTTOM_OFFSET = 100;
const BOTTOM_BAR_GAP = 8;

export type ToastPosition = 'top' | 'bottom';

/** Toasts move to the top while a sheet or dialog is open, so that they do not cover its controls. */
export function ToastHost({ position = 'bottom' }: { position?: ToastPosition }): ReactElement {
  const toasts = useStore(toastStore, (state) => state.toasts);
  const isOverlayOpen = useStore(openOverlayCountStore, (count) => count > 0);
  const bottomOffset = useStore(bottomBarHeightStore, (height) =>
    Math.max(MIN_BOTTOM_OFFSET, height + BOTTOM_BAR_GAP),
  );
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();

  useEffect(() => dismissAllToasts, []);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[StyleSheet.absoluteFill, pointerEventStyles.boxNone]}
    >
      <View
        testID="toast-stack"
        className={mergeClassNames(
          'mt-3 flex-1 items-center gap-2 px-5',
          isOverlayOpen || position === 'top' ? 'justify-start' : 'justify-end',
        )}
        style={[
          pointerEventStyles.boxNone,
          { paddingTop: top, paddingBottom: bottomInset + bottomOffset },
        ]}
      >
        {/* New toasts stack on top, so an Undo does not move when another toast arrives. */}
        {toasts.map((toast) => <ToastCard key={toast.id} toast={toast} />).reverse()}
      </View>
    </KeyboardAvoidingView>
  );
}
