import type { ReactNode } from 'react';

import { DATASET_NAMES } from '../../sample-data/dataset';
import { resetPreviewData } from '../preview-data';
import { OptionSelect } from './OptionSelect';
import { SignInCode } from './SignInCode';

import './DevPanel.css';

export function DevPanel({ apiBaseUrl }: { apiBaseUrl: string }): ReactNode {
  return (
    <aside className="preview-controls dev-panel" aria-label="Dev panel">
      <header>
        <h2>Regulars preview</h2>
        <p>The browser stands in for the phone. This panel is not part of the app.</p>
      </header>
      <section>
        <h3>Sample data</h3>
        <OptionSelect name="content" label="Names and amounts" />
        <div className="dev-panel-buttons">
          {DATASET_NAMES.map((name) => (
            <button key={name} onClick={() => resetPreviewData(name)}>
              Load {name}
            </button>
          ))}
          <button onClick={() => resetPreviewData('none')}>Clear data</button>
        </div>
        <p>Each one erases the app&apos;s data in this browser, like a reinstall.</p>
      </section>
      <section>
        <h3>Device and store</h3>
        <OptionSelect name="subscription" label="Subscription" />
        <OptionSelect name="store" label="Store response" />
        <OptionSelect name="sms" label="SMS composer" />
        <OptionSelect name="notifications" label="Notifications" />
        <OptionSelect name="contacts" label="Contacts" />
        <OptionSelect name="links" label="Calls and links" />
        <OptionSelect name="network" label="Network" />
        <OptionSelect name="database" label="Database" />
      </section>
      <section>
        <h3>Last sign-in code</h3>
        <SignInCode apiBaseUrl={apiBaseUrl} />
      </section>
    </aside>
  );
}
