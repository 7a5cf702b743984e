import type { ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';

import { App } from '@/App';

import { DevPanel } from './panel/DevPanel';
import { PhoneFrame } from './PhoneFrame';
import { preparePreviewData } from './preview-data';
import { previewDependencies } from './preview-dependencies';
import { startPreview, usePreviewStartup } from './preview-startup.store';
import { NotificationBanners } from './stand-ins/NotificationBanners';
import { SmsComposerSheet } from './stand-ins/SmsComposerSheet';
import { ToastMessage } from './stand-ins/ToastMessage';
import { StartupNotice } from './StartupNotice';
import './PreviewRoot.css';

/** The width that the frame and the panel need side by side. */
const MIN_WIDE_WINDOW_WIDTH = 820;

void startPreview(() => preparePreviewData(previewDependencies));

export default function PreviewRoot(): ReactNode {
  const { status } = usePreviewStartup();
  const colorScheme = useColorScheme();
  const isWide = useWindowDimensions().width >= MIN_WIDE_WINDOW_WIDTH;

  return (
    <div className="preview" data-wide={isWide} data-color-scheme={colorScheme}>
      <PhoneFrame isFramed={isWide}>
        {status === 'ready' ? (
          <App dependencies={previewDependencies} />
        ) : (
          <StartupNotice status={status} />
        )}
        <SmsComposerSheet />
        <NotificationBanners />
        <ToastMessage />
      </PhoneFrame>
      {isWide && status !== 'locked' && (
        <DevPanel apiBaseUrl={previewDependencies.config.apiBaseUrl} />
      )}
    </div>
  );
}
