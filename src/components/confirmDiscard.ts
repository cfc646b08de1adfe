import { confirmAction } from './dialogs';

/** Resolves to true when the user agrees to lose unsaved input. */
export function confirmDiscard(): Promise<boolean> {
  return confirmAction({
    title: 'Discard your changes?',
    message: 'What you entered here has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });
}
