import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { Image } from 'react-native';

import { dismissBanner, tapBanner, useBanners } from './notifier';
import './NotificationBanners.css';

const ICON_STYLE = { width: 38, height: 38 };

export function NotificationBanners(): ReactNode {
  const { banners } = useBanners();
  return (
    <div className="preview-controls notification-banners">
      {banners.map(({ id, title, body }) => (
        <div key={id} className="notification-banner" role="alert" aria-label="Notification">
          <button className="notification-content" onClick={() => tapBanner(id)}>
            <Image source={require('@/assets/icon.png')} style={ICON_STYLE} />
            <span>
              <strong>{title}</strong> {body}
            </span>
          </button>
          <button aria-label="Dismiss notification" onClick={() => dismissBanner(id)}>
            <Ionicons name="close" size={18} color="var(--text-muted)" />
          </button>
        </div>
      ))}
    </div>
  );
}
