import { Keyboard } from 'react-native';
import { create } from 'zustand';

interface DialogOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Defaults to "Cancel". With `null` the dialog has only the confirm button. */
  cancelLabel?: string | null;
}

export interface PromptOptions extends DialogOptions {
  inputLabel: string;
  initialValue?: string;
  /** The number of leading characters that are selected at first. Defaults to all. */
  selectionLength?: number;
  maxLength?: number;
  /** If it rejects, the dialog stays open with the typed text and shows the error. */
  submitValue: (value: string) => Promise<unknown>;
}

export interface Dialog {
  id: number;
  options: DialogOptions | PromptOptions;
  closeDialog: (isConfirmed: boolean) => void;
}

/** The last dialog is the topmost one. */
export const useDialogStore = create<{ dialogs: Dialog[] }>(() => ({ dialogs: [] }));

let nextDialogId = 0;

/** Shows a confirmation, or a prompt for text. Resolves with whether the user confirmed. */
export function showDialog(options: DialogOptions | PromptOptions): Promise<boolean> {
  Keyboard.dismiss();
  return new Promise((resolve) => {
    const id = nextDialogId++;
    const closeDialog = (isConfirmed: boolean): void => {
      useDialogStore.setState(({ dialogs }) => ({
        dialogs: dialogs.filter((dialog) => dialog.id !== id),
      }));
      resolve(isConfirmed);
    };
    useDialogStore.setState(({ dialogs }) => ({
      dialogs: [...dialogs, { id, options, closeDialog }],
    }));
  });
}

export function dismissDialogs(): void {
  useDialogStore.getState().dialogs.forEach((dialog) => dialog.closeDialog(false));
}
