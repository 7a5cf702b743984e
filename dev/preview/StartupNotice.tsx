import type { ReactNode } from 'react';

import type { PreviewStatus } from './preview-startup.store';

const NOTICES = {
  loading: { title: 'Preparing the preview…', detail: 'The large data set takes up to a minute.' },
  locked: {
    title: 'Regulars is open in another tab',
    detail: 'Only one tab can use the database. Close the other tab and this one will start.',
  },
  failed: { title: "The preview couldn't start", detail: 'The browser console has the error.' },
};

export function StartupNotice({ status }: { status: Exclude<PreviewStatus, 'ready'> }): ReactNode {
  return (
    <div className="preview-controls startup-notice" role="status">
      <h2>{NOTICES[status].title}</h2>
      <p>{NOTICES[status].detail}</p>
    </div>
  );
}
