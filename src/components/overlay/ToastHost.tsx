import { useEffect, type ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { mergeClassNames } from '@/components/mergeClassNames';
import { pointerEventStyles } from '@/components/pointerEventStyles';
import { dismissAllToasts, toastStore } from '@/components/toasts';
import { useBottomInset } from '@/components/useBottomInset';

import { openOverlayCountStore } from './openOverlayCountStore';
import { ToastCard } from './ToastCard';

/** Clears the tab bar, a bottom action bar and the chat composer. */
const BOTTOM_OFFSET = 100;

/** Toasts move to the top while a sheet or dialog is open, so that they do not cover its controls. */
export function ToastHost(): ReactElement {
  const toasts = useStore(toastStore, (state) => state.toasts);
  const isOverlayOpen = useStore(openOverlayCountStore, (count) => count > 0);
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();

  useEffect(() => dismissAllToasts, []);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[StyleSheet.absoluteFill, pointerEventStyles.boxNone]}
    >
      <View
        className={mergeClassNames(
          'mt-3 flex-1 items-center gap-2 px-5',
          isOverlayOpen ? 'justify-start' : 'justify-end',
        )}
        style={[
          pointerEventStyles.boxNone,
          { paddingTop: top, paddingBottom: bottomInset + BOTTOM_OFFSET },
        ]}
      >
        {/* New toasts stack on top, so an Undo does not move when another toast arrives. */}
        {toasts.map((toast) => <ToastCard key={toast.id} toast={toast} />).reverse()}
      </View>
    </KeyboardAvoidingView>
  );
}
