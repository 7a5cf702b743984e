/** iOS reports `sent` or `cancelled`. Android always reports `unknown`, even after a cancel. */
export type SmsResult = 'sent' | 'cancelled' | 'unknown';

/** The system's message composer. */
export interface SmsComposer {
  isAvailable(): Promise<boolean>;
  /**
   * Opens one draft addressed to all `phones` and resolves when the user returns to the app. It can
   * reject even when `isAvailable` is true, and it rejects while an earlier call is pending.
   */
  composeMessage(phones: string[], text: string): Promise<SmsResult>;
}
