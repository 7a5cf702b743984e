import { StackActions, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useRef, type ReactNode } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { QueryView } from '@/components/QueryView';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { StackScreen } from '@/components/StackScreen';
import { useEnvironment } from '@/hooks/use-environment';
import { useForegroundEffect } from '@/hooks/use-foreground-effect';
import { useLinkOpener } from '@/hooks/use-link-opener';
import { useServiceContext } from '@/hooks/use-service-context';
import { readContactEntries, type ContactEntries } from '@/services/import.service';

import { ImportChecklist } from '../components/import/ImportChecklist';

export function ImportContactsScreen(): ReactNode {
  const navigation = useNavigation();
  const context = useServiceContext();
  const { phoneCountry } = useEnvironment().settings;
  const { openSystemSettings } = useLinkOpener();
  const contactsQuery = useQuery({
    queryKey: ['contacts', phoneCountry],
    queryFn: () => readContactEntries(context, phoneCountry),
  });
  const hasOpenedSettingsRef = useRef(false);

  // Android's permission dialog also ends with a return to the foreground, and must not reopen.
  useForegroundEffect(() => {
    if (hasOpenedSettingsRef.current) void contactsQuery.refetch();
    hasOpenedSettingsRef.current = false;
  });

  function openSettings(): void {
    hasOpenedSettingsRef.current = true;
    openSystemSettings();
  }

  const pasteButton = (
    <Button
      label="Paste a list instead"
      variant="link"
      onPress={() => navigation.dispatch(StackActions.replace('ImportList'))}
    />
  );

  function renderContacts({ access, entries }: ContactEntries): ReactNode {
    if (access !== 'granted' && entries.length === 0) {
      return (
        <ScreenScrollView>
          <EmptyState
            icon="lock-closed-outline"
            tone="warning"
            title="No access to contacts"
            hint="Allow it in Settings. Regulars only reads contacts, and saves only those you tick."
          >
            <Button label="Open Settings" onPress={openSettings} />
            {pasteButton}
          </EmptyState>
        </ScreenScrollView>
      );
    }
    if (entries.length === 0) {
      return (
        <ScreenScrollView>
          <EmptyState
            icon="people-outline"
            title="No contacts on this phone"
            hint="You can still bring in a list from your notes or a spreadsheet."
          >
            {pasteButton}
          </EmptyState>
        </ScreenScrollView>
      );
    }
    return (
      <ImportChecklist
        key={contactsQuery.dataUpdatedAt}
        entries={entries}
        isPreselected={false}
        notice={
          access === 'limited' && (
            <Banner
              tone="warning"
              message="Only the contacts you shared are listed. Share more in Settings."
              onPress={openSettings}
            />
          )
        }
        onImported={navigation.goBack}
      />
    );
  }

  return (
    <StackScreen title="Import from contacts">
      <QueryView query={contactsQuery}>{renderContacts}</QueryView>
    </StackScreen>
  );
}
