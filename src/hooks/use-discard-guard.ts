import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { requestConfirmation } from '@/store/dialog.store';

export function confirmDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: 'Discard changes?',
    message: "What you entered hasn't been saved.",
    confirmLabel: 'Discard',
    dismissLabel: 'Keep editing',
  });
}

/** Asks before the screen is left while `isDirty`. Returns a function that leaves without asking. */
export function useDiscardGuard(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const isClosingRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isClosingRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return () => {
    isClosingRef.current = true;
    navigation.goBack();
  };
}
