import type { ReactNode } from 'react';

import { IconTile } from '@/components/IconTile';
import { SplitRow } from '@/components/SplitRow';
import { Switch } from '@/components/Switch';
import { updatePreferences, usePreferencesStore } from '@/store/preferences.store';

export function AutomaticBackupRow(): ReactNode {
  const isEnabled = usePreferencesStore((state) => state.isAutomaticBackupEnabled);
  return (
    <SplitRow
      title="Automatic backup"
      leading={<IconTile icon="cloud-upload-outline" tone="success" />}
      controls={
        <Switch
          label="Automatic backup"
          isOn={isEnabled}
          onChange={(isAutomaticBackupEnabled) => updatePreferences({ isAutomaticBackupEnabled })}
        />
      }
    />
  );
}
