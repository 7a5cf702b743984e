import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';

import { AddRow } from '@/components/AddRow';
import { RowGroup } from '@/components/Card';
import { QueryView } from '@/components/QueryView';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { Section } from '@/components/Section';
import { StackScreen } from '@/components/StackScreen';
import { listOverridesFrom } from '@/database/schedule.repository';
import { groupOverrides } from '@/domain/schedule-override';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useEnvironment } from '@/hooks/use-environment';
import { useScheduleTemplates } from '@/hooks/use-schedule-templates';
import { updatePreferences } from '@/store/preferences.store';

import { OverridePeriodRow } from '../components/OverridePeriodRow';
import { WeeklyHours } from '../components/WeeklyHours';

export function WorkScheduleScreen(): ReactNode {
  const navigation = useNavigation();
  const templatesQuery = useScheduleTemplates();
  const { today } = useEnvironment();
  const periodsQuery = useDatabaseQuery(['overridePeriods', today], async (reader) =>
    groupOverrides(await listOverridesFrom(reader, today)),
  );

  // The default hours may already be right, so viewing them completes that step of the set-up card.
  useEffect(() => updatePreferences({ hasReviewedSchedule: true }), []);

  return (
    <StackScreen title="Work Schedule">
      <ScreenScrollView>
        <QueryView query={templatesQuery}>
          {(templates) => <WeeklyHours templates={templates} />}
        </QueryView>
        <QueryView query={periodsQuery}>
          {(periods) => (
            <Section title="Special dates">
              <RowGroup>
                {periods.map((period) => (
                  <OverridePeriodRow key={period.range.startDate} {...period} />
                ))}
                <AddRow
                  label="Add days off or custom hours"
                  onPress={() => navigation.navigate('OverrideEditor')}
                />
              </RowGroup>
            </Section>
          )}
        </QueryView>
      </ScreenScrollView>
    </StackScreen>
  );
}
