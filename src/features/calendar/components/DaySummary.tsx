import { memo, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { LoadDot } from '@/components/Dot';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { isBooked } from '@/domain/appointment-details';
import { getDate } from '@/domain/date-time';
import { calculateDayLoad, formatDayLoad } from '@/domain/day-load';
import type { DayAgenda } from '@/domain/day-timeline';
import { sumIntegers } from '@/domain/integer';
import { formatCount } from '@/domain/text';
import { useFormatter } from '@/hooks/use-environment';
import { useIsNarrowScreen } from '@/hooks/use-is-narrow-screen';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme';

function SummaryTag({ label, children }: PropsWithChildren<{ label: string }>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.tag}>
      {children}
      <Text variant="label" color="textBody" maxFontSizeMultiplier={1.4} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

/** An overnight appointment counts toward the date on which it starts. */
export const DaySummary = memo(function DaySummary({ agenda }: { agenda: DayAgenda }): ReactNode {
  const styles = useStyles();
  const { formatMoney } = useFormatter();
  const hasIcons = !useIsNarrowScreen();
  const load = calculateDayLoad(agenda);
  const booked = agenda.appointments.filter(
    (appointment) => isBooked(appointment) && getDate(appointment.start) === agenda.date,
  );
  const income = sumIntegers(booked.map((appointment) => appointment.price));
  const isEarned = booked.every((appointment) => appointment.status === 'completed');

  return (
    <View style={styles.summary}>
      <SummaryTag label={booked.length === 0 ? 'No visits' : formatCount(booked.length, 'visit')}>
        {hasIcons && <Icon name="people-outline" size={14} color="accent" />}
      </SummaryTag>
      <SummaryTag label={formatDayLoad(load)}>
        <LoadDot level={load.level} />
      </SummaryTag>
      {booked.length > 0 && (
        <SummaryTag label={`${formatMoney(income)} ${isEarned ? 'earned' : 'expected'}`}>
          {hasIcons && <Icon name="wallet-outline" size={14} color="success" />}
        </SummaryTag>
      )}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxl,
    paddingTop: 10,
    paddingBottom: spacing.sm,
  },
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 5,
    borderRadius: radius.small,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  label: { fontSize: 12 },
}));
