import { useState, type ReactNode } from 'react';

import { Columns } from '@/components/Columns';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/overlay/Sheet';
import { Section } from '@/components/Section';
import { SegmentedControl } from '@/components/SegmentedControl';
import { updatePreferences, usePreferencesStore } from '@/store/preferences.store';

import { AccentCard } from './AccentCard';

const SCHEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

const ACCENT_OPTIONS = [
  { value: 'blue', label: 'Blue' },
  { value: 'rose', label: 'Rose' },
  { value: 'teal', label: 'Teal' },
  { value: 'orange', label: 'Copper' },
] as const;

/** Shows the color scheme and the accent, and opens a sheet that changes them. */
export function AppearanceRow(): ReactNode {
  const schemePreference = usePreferencesStore((state) => state.schemePreference);
  const accentName = usePreferencesStore((state) => state.accentName);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedOptions = [...SCHEME_OPTIONS, ...ACCENT_OPTIONS].filter(
    ({ value }) => value === schemePreference || value === accentName,
  );

  return (
    <>
      <ListRow
        title="Appearance"
        value={selectedOptions.map(({ label }) => label).join(' · ')}
        leading={<IconTile icon="color-palette-outline" />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title="Appearance" onClose={() => setIsSheetOpen(false)}>
          <Section title="Theme">
            <SegmentedControl
              options={SCHEME_OPTIONS}
              value={schemePreference}
              onChange={(value) => updatePreferences({ schemePreference: value })}
            />
          </Section>
          <Section title="Accent">
            <Columns>
              {ACCENT_OPTIONS.map(({ value, label }) => (
                <AccentCard
                  key={value}
                  accentName={value}
                  label={label}
                  isSelected={value === accentName}
                  onPress={() => updatePreferences({ accentName: value })}
                />
              ))}
            </Columns>
          </Section>
        </Sheet>
      )}
    </>
  );
}
