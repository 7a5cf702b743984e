import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipScrollView } from '@/components/Chip';
import { Notice } from '@/components/Notice';
import { formatCount } from '@/domain/text';
import { useOverdueCount } from '@/hooks/use-overdue-count';
import { spacing } from '@/theme/metrics';

import { BackupNotice } from './BackupNotice';
import { TomorrowRemindersNotice } from './TomorrowRemindersNotice';

function OverdueNotice(): ReactNode {
  const navigation = useNavigation();
  const overdueCount = useOverdueCount();
  if (overdueCount === 0) return null;
  return (
    <Notice
      label={`${formatCount(overdueCount, 'past visit')} to close`}
      icon="hourglass-outline"
      tone="warning"
      onPress={() => navigation.navigate('OverdueAppointments')}
    />
  );
}

/** One scrolling line of pending tasks. It has no height while every notice renders nothing. */
export const CalendarNotices = memo(function CalendarNotices(): ReactNode {
  return (
    <View style={styles.line}>
      <ChipScrollView>
        <BackupNotice />
        <TomorrowRemindersNotice />
        <OverdueNotice />
      </ChipScrollView>
    </View>
  );
});

const styles = StyleSheet.create({
  line: { paddingHorizontal: spacing.xxl },
});
