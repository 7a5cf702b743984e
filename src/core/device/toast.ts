/** Shows a short message without buttons. */
export interface Toast {
  show(message: string): void;
}
