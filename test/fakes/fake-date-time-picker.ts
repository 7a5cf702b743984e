import type { DateTimePicker, PickerRequest } from '@/core/device/date-time-picker';
import type { LocalDateTime } from '@/domain/date-time';

export type FakeDateTimePicker = Extract<DateTimePicker, { presentation: 'dialog' }> & {
  requests: PickerRequest[];
  /** Queues the result of one dialog. Null dismisses the dialog. */
  queueResult(result: LocalDateTime | null): void;
};

export function createFakeDateTimePicker(): FakeDateTimePicker {
  const requests: PickerRequest[] = [];
  const queuedResults: (LocalDateTime | null)[] = [];

  return {
    presentation: 'dialog',
    requests,
    async openDialog(request) {
      requests.push(request);
      const result = queuedResults.shift();
      if (result === undefined) {
        throw new Error(`no result queued for mode=${request.mode}; call queueResult first`);
      }
      return result;
    },
    queueResult(result) {
      queuedResults.push(result);
    },
  };
}
