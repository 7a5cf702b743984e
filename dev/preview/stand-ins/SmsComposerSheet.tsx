import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import { useSmsDraft } from './sms-composer';
import './SmsComposerSheet.css';

export function SmsComposerSheet(): ReactNode {
  const { draft } = useSmsDraft();
  if (!draft) return null;

  return (
    <div className="preview-controls sms-backdrop">
      <div className="sms-sheet" role="dialog" aria-modal aria-label="New Message">
        <div className="sms-header">
          <h2>New Message</h2>
          <button onClick={() => draft.closeComposer('cancelled')}>Cancel</button>
        </div>
        <p className="sms-recipients">
          To: <span>{draft.phones.join(', ')}</span>
        </p>
        <p className="sms-notice">
          This stands in for the phone&apos;s messaging app. Nothing is sent.
        </p>
        <div className="sms-input">
          <textarea aria-label="Message text" defaultValue={draft.text} />
          <button aria-label="Send" autoFocus onClick={() => draft.closeComposer('sent')}>
            <Ionicons name="arrow-up" size={22} color="white" />
          </button>
        </div>
      </div>
    </div>
  );
}
