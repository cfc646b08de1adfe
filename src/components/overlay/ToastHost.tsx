import { useEffect, type ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { pointerEventStyles } from '@/components/pointerEventStyles';
import { dismissAllToasts, toastStore } from '@/components/toasts';
import { useBottomInset } from '@/components/useBottomInset';

import { ToastCard } from './ToastCard';

/** Clears the tab bar, a bottom action bar and the chat composer. */
const BOTTOM_OFFSET = 100;

export function ToastHost(): ReactElement {
  const toasts = useStore(toastStore, (state) => state.toasts);
  const bottomInset = useBottomInset();

  useEffect(() => dismissAllToasts, []);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[StyleSheet.absoluteFill, pointerEventStyles.boxNone]}
    >
      <View
        className="flex-1 items-center justify-end gap-2 px-5"
        style={[pointerEventStyles.boxNone, { paddingBottom: bottomInset + BOTTOM_OFFSET }]}
      >
        {/* New toasts stack on top, so an Undo does not move when another toast arrives. */}
        {toasts.map((toast) => <ToastCard key={toast.id} toast={toast} />).reverse()}
      </View>
    </KeyboardAvoidingView>
  );
}
