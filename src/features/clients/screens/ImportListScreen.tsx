import { useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { StackScreen } from '@/components/StackScreen';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { checkListSize, parsePastedList, type PastedListResult } from '@/domain/pasted-list';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useEnvironment } from '@/hooks/use-environment';

import { ClientLimitBanner } from '../components/import/ClientLimitBanner';
import { ImportChecklist } from '../components/import/ImportChecklist';

export function ImportListScreen(): ReactNode {
  const { phoneCountry } = useEnvironment().settings;
  const [listText, setListText] = useState('');
  const [result, setResult] = useState<PastedListResult | null>(null);
  const closeScreen = useDiscardGuard(listText !== '');

  function changeListText(nextText: string): void {
    setListText(nextText);
    setResult(checkListSize(nextText));
  }

  if (result?.ok) {
    return (
      <StackScreen
        title="Check the list"
        actions={
          <IconButton icon="create-outline" label="Edit the list" onPress={() => setResult(null)} />
        }
      >
        <ImportChecklist entries={result.entries} isPreselected onImported={closeScreen} />
      </StackScreen>
    );
  }
  return (
    <StackScreen
      title="Paste a list"
      footer={
        <Button
          label="Preview"
          onPress={() => setResult(parsePastedList(listText, phoneCountry))}
        />
      }
    >
      <ScreenScrollView>
        <Text>
          Copy your clients from a note or a spreadsheet, one on each line. The name and the number
          can be in either order; anything else goes into the client’s notes.
        </Text>
        <ClientLimitBanner />
        <TextField
          label="Your list"
          placeholder={'Name, phone number\nName, phone number'}
          multiline
          numberOfLines={10}
          autoCorrect={false}
          value={listText}
          onChangeText={changeListText}
          errorMessage={result?.message}
        />
      </ScreenScrollView>
    </StackScreen>
  );
}
