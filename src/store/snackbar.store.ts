import { create } from 'zustand';

export interface SnackbarContent {
  message: string;
  action?: { label: string; onPress: () => void };
}

interface SnackbarState {
  content: SnackbarContent | null;
  /** Height of the focused screen's footer or tab bar, which the snackbar must not cover. */
  footerHeight: number;
}

export const useSnackbarStore = create<SnackbarState>(() => ({ content: null, footerHeight: 0 }));

export function showSnackbar(content: SnackbarContent): void {
  useSnackbarStore.setState({ content });
}

export function showUndoSnackbar(message: string, onUndo: () => void): void {
  showSnackbar({ message, action: { label: 'Undo', onPress: onUndo } });
}

export function hideSnackbar(): void {
  useSnackbarStore.setState({ content: null });
}
