import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { RowGroup } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { TabScreen, TabScrollView } from '@/components/TabScreen';

export function MoreScreen(): ReactNode {
  const navigation = useNavigation();
  return (
    <TabScreen overline="Your business" title="More">
      <TabScrollView>
        <Section title="Work">
          <RowGroup>
            <ListRow
              title="Services & Materials"
              leading={<IconTile icon="cut-outline" tone="violet" />}
              onPress={() => navigation.navigate('Catalog')}
            />
            <ListRow
              title="Work Schedule"
              leading={<IconTile icon="time-outline" tone="teal" />}
              onPress={() => navigation.navigate('WorkSchedule')}
            />
          </RowGroup>
        </Section>
      </TabScrollView>
    </TabScreen>
  );
}
