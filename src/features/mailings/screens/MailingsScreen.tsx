import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { RowGroup } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { ListControls } from '@/components/ListControls';
import { QueryView } from '@/components/QueryView';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { SegmentedControl } from '@/components/SegmentedControl';
import { StackScreen } from '@/components/StackScreen';
import { TEMPLATE_KINDS } from '@/domain/mailing';
import { useTemplateTexts } from '@/hooks/use-message-form';

import { MailingHistory } from '../components/MailingHistory';
import { TemplateRow } from '../components/TemplateRow';

const VIEW_OPTIONS = [
  { value: 'history', label: 'History' },
  { value: 'templates', label: 'Templates' },
] as const;

function TemplateList(): ReactNode {
  const navigation = useNavigation();
  return (
    <ScreenScrollView>
      <QueryView query={useTemplateTexts()}>
        {(templateTexts) => (
          <RowGroup>
            {TEMPLATE_KINDS.map((kind) => (
              <TemplateRow
                key={kind}
                kind={kind}
                text={templateTexts[kind]}
                onPress={() => navigation.navigate('TemplateEditor', { kind })}
              />
            ))}
          </RowGroup>
        )}
      </QueryView>
    </ScreenScrollView>
  );
}

export function MailingsScreen(): ReactNode {
  const navigation = useNavigation();
  const [view, setView] = useState<'history' | 'templates'>('history');
  return (
    <StackScreen
      title="Mailings"
      actions={
        <IconButton
          icon="add"
          label="New mailing"
          variant="inverse"
          onPress={() => navigation.navigate('MailingEditor')}
        />
      }
    >
      <ListControls>
        <SegmentedControl options={VIEW_OPTIONS} value={view} onChange={setView} />
      </ListControls>
      {view === 'history' ? <MailingHistory /> : <TemplateList />}
    </StackScreen>
  );
}
