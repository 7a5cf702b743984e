import { useState, type ReactNode } from 'react';

import { RowGroup } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { ReminderRow } from '@/components/ReminderRow';
import { Section } from '@/components/Section';
import {
  formatCountryLabel,
  formatCurrencyLabel,
  listCountryOptions,
  listCurrencyOptions,
} from '@/domain/regional-options';
import { useBackupState } from '@/hooks/use-backup-state';
import { useEnvironment } from '@/hooks/use-environment';
import { useServiceMutation } from '@/hooks/use-service-mutation';
import { changeSettings } from '@/services/settings.service';

import { AppearanceRow } from './AppearanceRow';
import { AutomaticBackupRow } from './AutomaticBackupRow';
import { RegionalOptionSheet } from './RegionalOptionSheet';
import { SubscriptionRow } from './SubscriptionRow';

export function SettingsSection(): ReactNode {
  const { settings, formatter } = useEnvironment();
  const { mutate: saveSettings } = useServiceMutation(changeSettings);
  const isSignedIn = Boolean(useBackupState().data?.accountUserId);
  const [openSheet, setOpenSheet] = useState<'currency' | 'phoneCountry' | null>(null);

  return (
    <Section title="Settings">
      <RowGroup>
        <SubscriptionRow />
        {isSignedIn && <AutomaticBackupRow />}
        <ReminderRow
          title="Default reminder"
          tone="orange"
          reminderMin={settings.defaultReminderMin}
          onChange={(defaultReminderMin) => saveSettings({ defaultReminderMin })}
        />
        <ListRow
          title="Currency"
          value={formatCurrencyLabel(settings.currency, formatter.currencySymbol)}
          leading={<IconTile icon="cash-outline" tone="teal" />}
          onPress={() => setOpenSheet('currency')}
        />
        <ListRow
          title="Phone country"
          value={formatCountryLabel(settings.phoneCountry)}
          leading={<IconTile icon="globe-outline" tone="violet" />}
          onPress={() => setOpenSheet('phoneCountry')}
        />
        <AppearanceRow />
      </RowGroup>
      {openSheet === 'currency' && (
        <RegionalOptionSheet
          title="Currency"
          searchLabel="Search currencies"
          hint="Changes the symbol. Amounts aren't converted."
          listOptions={listCurrencyOptions}
          selectedCode={settings.currency}
          onSelect={(currency) => saveSettings({ currency })}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'phoneCountry' && (
        <RegionalOptionSheet
          title="Phone country"
          searchLabel="Search countries"
          hint="Used for numbers that you type without a country code. Saved numbers stay the same."
          listOptions={listCountryOptions}
          selectedCode={settings.phoneCountry}
          onSelect={(phoneCountry) => saveSettings({ phoneCountry })}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Section>
  );
}
