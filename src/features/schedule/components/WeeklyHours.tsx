import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { RowGroup } from '@/components/Card';
import { Section } from '@/components/Section';
import { SplitRow } from '@/components/SplitRow';
import { Switch } from '@/components/Switch';
import { Text } from '@/components/Text';
import { listWeekdays } from '@/domain/date';
import { formatDuration } from '@/domain/formatter';
import { getTemplate, listWorkingRanges, type ScheduleTemplate } from '@/domain/schedule';
import { sumRangeMinutes } from '@/domain/time-range';
import { useEnvironment, useFormatter } from '@/hooks/use-environment';
import { useServiceMutation } from '@/hooks/use-service-mutation';
import { saveWeeklyHours } from '@/services/schedule.service';

const WEEKDAY_COLUMN_WIDTH = 38;

function WeekdayRow({ template }: { template: ScheduleTemplate }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const navigation = useNavigation();
  const { formatTimeRange, formatWeekday } = useFormatter();
  const { mutate: saveHours } = useServiceMutation(saveWeeklyHours);
  const { weekday, isWorkday, breaks } = template;
  const weekdayName = formatWeekday(weekday, 'long');
  const hoursText = isWorkday ? formatTimeRange(template) : 'Day off';

  return (
    <SplitRow
      title={hoursText}
      titleColor={isWorkday ? 'text' : 'textMuted'}
      subtitle={
        isWorkday && breaks.length > 0 ? `Break ${breaks.map(formatTimeRange).join(', ')}` : null
      }
      aria-label={`${weekdayName}, ${hoursText}`}
      leading={
        <Text variant="button" style={{ minWidth: WEEKDAY_COLUMN_WIDTH * fontScale }}>
          {formatWeekday(weekday, 'short')}
        </Text>
      }
      controls={
        <Switch
          label={`Work on ${weekdayName}`}
          isOn={isWorkday}
          onChange={(isOn) =>
            saveHours({ weekdays: [weekday], hours: { ...template, isWorkday: isOn } })
          }
        />
      }
      onPress={() => navigation.navigate('WeekdayEditor', { weekday })}
    />
  );
}

export function WeeklyHours({ templates }: { templates: ScheduleTemplate[] }): ReactNode {
  const { locale } = useEnvironment();
  const week = listWeekdays(locale.firstWeekday).map((weekday) => getTemplate(templates, weekday));
  return (
    <Section
      title={`Every week · ${formatDuration(sumRangeMinutes(week.flatMap(listWorkingRanges)))}`}
    >
      <RowGroup>
        {week.map((template) => (
          <WeekdayRow key={template.weekday} template={template} />
        ))}
      </RowGroup>
    </Section>
  );
}
