import { createStore } from 'zustand';

import type { ButtonVariant } from './Button';
import type { IconComponent } from './IconComponent';

interface DialogContent {
  title: string;
  message?: string;
  icon?: IconComponent;
  isDestructive?: boolean;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
}

interface DialogAction<Value> {
  value: Value;
  label: string;
  variant?: ButtonVariant;
}

export interface DialogRequest extends DialogContent {
  id: number;
  buttons: { label: string; variant?: ButtonVariant; onPress: () => void }[];
  onCancel: () => void;
}

/** Pending dialogs in request order. DialogHost shows the first. */
export const dialogStore = createStore<{ requests: DialogRequest[] }>(() => ({ requests: [] }));

let nextDialogId = 0;

/** Resolves to the chosen action's `value`, or to null when the dialog is cancelled. */
export function chooseAction<const Value>({
  actions,
  ...content
}: DialogContent & { actions: readonly DialogAction<Value>[] }): Promise<Value | null> {
  const id = nextDialogId++;

  return new Promise((resolve) => {
    function closeDialog(result: Value | null): void {
      dialogStore.setState(({ requests }) => ({
        requests: requests.filter((request) => request.id !== id),
      }));
      resolve(result);
    }

    const request: DialogRequest = {
      ...content,
      id,
      buttons: actions.map(({ value, ...button }) => ({
        ...button,
        onPress: () => closeDialog(value),
      })),
      onCancel: () => closeDialog(null),
    };
    dialogStore.setState(({ requests }) => ({ requests: [...requests, request] }));
  });
}

/** Resolves to true when the confirm button is pressed. */
export async function confirmAction({
  confirmLabel,
  ...content
}: DialogContent & { confirmLabel: string }): Promise<boolean> {
  const variant = content.isDestructive ? 'danger' : 'primary';
  const result = await chooseAction({
    ...content,
    actions: [{ value: true, label: confirmLabel, variant }],
  });
  return result === true;
}

export function cancelAllDialogs(): void {
  dialogStore.getState().requests.forEach((request) => request.onCancel());
}
