import type { ReactNode } from 'react';

import { TabScreen, TabScrollView } from '@/components/TabScreen';
import { NotificationPermissionBanner } from '@/containers/NotificationPermissionBanner';

import { AboutSection } from '../components/AboutSection';
import { DataSection } from '../components/DataSection';
import { SettingsSection } from '../components/SettingsSection';
import { WorkSection } from '../components/WorkSection';

export function MoreScreen(): ReactNode {
  return (
    <TabScreen overline="Your business" title="More">
      <TabScrollView>
        <NotificationPermissionBanner />
        <WorkSection />
        <SettingsSection />
        <DataSection />
        <AboutSection />
      </TabScrollView>
    </TabScreen>
  );
}
