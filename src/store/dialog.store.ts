import { create } from 'zustand';

interface DialogChoice {
  label: string;
  isDestructive?: boolean;
}

interface DialogContent {
  title: string;
  message: string;
  /** Label of the button that closes the dialog without a choice. */
  dismissLabel: string;
}

export interface OpenDialog extends DialogContent {
  choices: DialogChoice[];
  /** `choiceIndex` is null when the dialog is dismissed. */
  onClose: (choiceIndex: number | null) => void;
}

export const useDialogStore = create<{ dialog: OpenDialog | null }>(() => ({ dialog: null }));

/** Resolves to the value of the pressed choice, or to null when the dialog is dismissed. */
export function requestChoice<Value>(
  content: DialogContent,
  choices: (DialogChoice & { value: Value })[],
): Promise<Value | null> {
  useDialogStore.getState().dialog?.onClose(null);
  return new Promise((resolve) => {
    function closeDialog(choiceIndex: number | null): void {
      useDialogStore.setState({ dialog: null });
      resolve(choices.find((_, index) => index === choiceIndex)?.value ?? null);
    }
    useDialogStore.setState({ dialog: { ...content, choices, onClose: closeDialog } });
  });
}

/** Asks before a destructive action. Resolves to true when the user confirms. */
export async function requestConfirmation({
  confirmLabel,
  ...content
}: DialogContent & { confirmLabel: string }): Promise<boolean> {
  const choice = await requestChoice(content, [
    { label: confirmLabel, isDestructive: true, value: true },
  ]);
  return choice !== null;
}
