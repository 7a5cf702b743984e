import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { RowGroup } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { formatWorkdays } from '@/domain/workdays';
import { useEnvironment } from '@/hooks/use-environment';
import { useScheduleTemplates } from '@/hooks/use-schedule-templates';

export function WorkSection(): ReactNode {
  const navigation = useNavigation();
  const { locale, formatter } = useEnvironment();
  const { data: templates } = useScheduleTemplates();

  return (
    <Section title="Work">
      <RowGroup>
        <ListRow
          title="Services & Materials"
          leading={<IconTile icon="cut-outline" tone="violet" />}
          onPress={() => navigation.navigate('Catalog')}
        />
        <ListRow
          title="Work Schedule"
          value={templates && formatWorkdays(templates, locale.firstWeekday, formatter)}
          leading={<IconTile icon="time-outline" tone="teal" />}
          onPress={() => navigation.navigate('WorkSchedule')}
        />
        <ListRow
          title="Mailings"
          leading={<IconTile icon="chatbubbles-outline" tone="pink" />}
          onPress={() => navigation.navigate('Mailings')}
        />
      </RowGroup>
    </Section>
  );
}
