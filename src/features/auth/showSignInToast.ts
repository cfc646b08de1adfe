import { isGeneratedHandle } from '@inkgrove/domain';
import { router } from 'expo-router';

import { showToast } from '@/components/toasts';

const CHOOSE_HANDLE_ACTION = {
  label: 'Choose a handle',
  onPress: () => router.navigate('/handle'),
};

/** Offers to replace a generated handle, which other readers would otherwise see on a meetup. */
export function showSignInToast(message: string, handle: string): void {
  const action = isGeneratedHandle(handle) ? CHOOSE_HANDLE_ACTION : undefined;
  showToast({ tone: 'success', message, action });
}
