import type { ReactNode } from 'react';

import { useToastMessage } from './toast';
import './ToastMessage.css';

export function ToastMessage(): ReactNode {
  const { message } = useToastMessage();
  if (message === null) return null;
  return (
    <div className="toast-message" role="status">
      {message}
    </div>
  );
}
