import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { RowGroup } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';

export function DataSection(): ReactNode {
  const navigation = useNavigation();
  return (
    <Section title="Your data">
      <RowGroup>
        <ListRow
          title="Import from contacts"
          leading={<IconTile icon="person-add-outline" tone="blue" />}
          onPress={() => navigation.navigate('ImportContacts')}
        />
        <ListRow
          title="Paste a list of clients"
          leading={<IconTile icon="clipboard-outline" tone="violet" />}
          onPress={() => navigation.navigate('ImportList')}
        />
        <ListRow
          title="Export"
          value="CSV"
          leading={<IconTile icon="share-outline" tone="teal" />}
          onPress={() => navigation.navigate('Export')}
        />
        <ListRow
          title="Deleted clients"
          leading={<IconTile icon="trash-outline" tone="slate" />}
          onPress={() => navigation.navigate('DeletedClients')}
        />
      </RowGroup>
    </Section>
  );
}
