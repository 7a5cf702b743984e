import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { getLastDate } from '@/domain/date';
import type { OverridePeriod } from '@/domain/schedule-override';
import { formatCount } from '@/domain/text';
import { useFormatter } from '@/hooks/use-environment';
import { useScheduledAppointments } from '@/hooks/use-scheduled-appointments';

export function OverridePeriodRow({ range, hours }: OverridePeriod): ReactNode {
  const navigation = useNavigation();
  const { formatDateRange, formatTimeRange } = useFormatter();
  const bookedCount = useScheduledAppointments(range).data?.length ?? 0;
  const dayOffText = getLastDate(range) === range.startDate ? 'Day off' : 'Days off';
  const bookedText =
    bookedCount === 0 ? '' : ` · ${formatCount(bookedCount, 'visit')} still booked`;

  return (
    <ListRow
      title={formatDateRange(range)}
      subtitle={hours.isWorkday ? formatTimeRange(hours) : dayOffText + bookedText}
      leading={
        hours.isWorkday ? (
          <IconTile icon="time-outline" tone="teal" />
        ) : (
          <IconTile icon="sunny-outline" tone="orange" />
        )
      }
      onPress={() => navigation.navigate('OverrideEditor', range)}
    />
  );
}
