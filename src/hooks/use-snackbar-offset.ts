import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useSnackbarStore } from '@/store/snackbar.store';

/** Keeps the snackbar above a footer of `footerHeight` while the footer's screen is focused. */
export function useSnackbarOffset(footerHeight: number): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return;
    useSnackbarStore.setState({ footerHeight });
    return () => useSnackbarStore.setState({ footerHeight: 0 });
  }, [footerHeight, isFocused]);
}
