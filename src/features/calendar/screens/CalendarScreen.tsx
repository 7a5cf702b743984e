import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { QueryView } from '@/components/QueryView';
import { TabScreen } from '@/components/TabScreen';
import { DayStrip } from '@/containers/calendar/DayStrip';
import { MonthSheet } from '@/containers/calendar/MonthSheet';
import { getWeekday, getYear } from '@/domain/date';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useEnvironment } from '@/hooks/use-environment';
import { useIsNarrowScreen } from '@/hooks/use-is-narrow-screen';
import { useSelectedDate } from '@/hooks/use-selected-date';
import { useTabBarLayout } from '@/hooks/use-tab-bar-layout';
import { getDayAgenda } from '@/services/agenda.service';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme';

import { AvailableSlotsSheet } from '../components/AvailableSlotsSheet';
import { CalendarNotices } from '../components/CalendarNotices';
import { DaySummary } from '../components/DaySummary';
import { DayView } from '../components/DayView';

export function CalendarScreen(): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { today, formatter } = useEnvironment();
  const { selectedDate, selectDate } = useSelectedDate();
  const { contentPadding } = useTabBarLayout();
  const [openSheet, setOpenSheet] = useState<'month' | 'availableSlots' | null>(null);
  const agendaQuery = useDatabaseQuery(['dayAgenda', selectedDate], (reader) =>
    getDayAgenda(reader, selectedDate),
  );
  const isToday = selectedDate === today;
  const weekdayName = formatter.formatWeekday(getWeekday(selectedDate), 'long');
  const isTitleLong = !useIsNarrowScreen() && getYear(selectedDate) === getYear(today);

  return (
    <TabScreen
      overline={isToday ? `Today · ${weekdayName}` : weekdayName}
      title={formatter.formatDate(selectedDate, isTitleLong ? 'dayMonth' : 'shortDayMonth')}
      titleAction={{ hint: 'choose a day', onPress: () => setOpenSheet('month') }}
      actions={
        <>
          <IconButton
            icon="time-outline"
            label="Free times"
            onPress={() => setOpenSheet('availableSlots')}
          />
          <IconButton
            icon="add"
            label="New appointment"
            variant="inverse"
            onPress={() => navigation.navigate('NewAppointment', { date: selectedDate })}
          />
        </>
      }
    >
      <DayStrip selectedDate={selectedDate} onSelect={selectDate} />
      <QueryView query={agendaQuery}>
        {(agenda) => (
          <>
            <DaySummary agenda={agenda} />
            <CalendarNotices />
            <DayView agenda={agenda} />
          </>
        )}
      </QueryView>
      {!isToday && (
        <Button
          label="Today"
          variant="inverse"
          size="compact"
          onPress={() => selectDate(today)}
          style={[styles.todayButton, { bottom: contentPadding - spacing.md }]}
        />
      )}
      {openSheet === 'month' && (
        <MonthSheet
          selectedDate={selectedDate}
          onSelect={selectDate}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'availableSlots' && <AvailableSlotsSheet onClose={() => setOpenSheet(null)} />}
    </TabScreen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  todayButton: {
    position: 'absolute',
    right: spacing.xxl,
    paddingHorizontal: spacing.xl,
    borderRadius: radius.pill,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
}));
