import { dismissAllToasts, showToast, toastStore } from './toasts';

function getMessages() {
  return toastStore.getState().toasts.map((toast) => toast.message);
}

afterEach(dismissAllToasts);

test('showToast keeps a toast with an action when it evicts at the limit', () => {
  showToast({ message: 'Removed', action: { label: 'Undo', onPress: jest.fn() } });
  showToast({ message: '+1 star' });
  showToast({ message: '+2 stars' });

  showToast({ message: '+5 stars' });

  expect(getMessages()).toEqual(['Removed', '+2 stars', '+5 stars']);
});

test('showToast replaces a visible toast with the same text', () => {
  showToast({ message: 'Copied' });

  showToast({ message: 'Copied' });

  expect(getMessages()).toEqual(['Copied']);
});
