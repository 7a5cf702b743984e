import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { parseNotificationId } from '@/domain/reminder';

import { useServiceContext } from './use-service-context';

/** Opens the record of a tapped notification, including the tap that launched the app. */
export function useNotificationTaps(): void {
  const navigation = useNavigation();
  const { notifier } = useServiceContext();

  useEffect(
    () =>
      notifier.subscribeToTaps((notificationId) => {
        const target = parseNotificationId(notificationId);
        if (!target) return;
        // `navigate` would reuse an open editor of another note, with the text typed in it.
        navigation.dispatch(
          target.kind === 'note'
            ? StackActions.push('NoteEditor', { noteId: target.recordId })
            : StackActions.push('AppointmentDetail', { appointmentId: target.recordId }),
        );
      }),
    [navigation, notifier],
  );
}
