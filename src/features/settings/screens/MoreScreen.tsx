import type { ReactNode } from 'react';

import { TabScreen, TabScrollView } from '@/components/TabScreen';
import { NotificationPermissionBanner } from '@/containers/NotificationPermissionBanner';

import { AboutSection } from '../components/AboutSection';
import { BackupCard } from '../components/BackupCard';
import { DataSection } from '../components/DataSection';
import { RecoveryCopyList } from '../components/RecoveryCopyList';
import { SettingsSection } from '../components/SettingsSection';
import { WorkSection } from '../components/WorkSection';

export function MoreScreen(): ReactNode {
  return (
    <TabScreen overline="Your business" title="More">
      <TabScrollView>
        <BackupCard />
        <RecoveryCopyList />
        <NotificationPermissionBanner />
        <WorkSection />
        <SettingsSection />
        <DataSection />
        <AboutSection />
      </TabScrollView>
    </TabScreen>
  );
}
