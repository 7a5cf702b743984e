import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/Text';
import type { LocalDate } from '@/domain/date';
import { createDateTime } from '@/domain/date-time';
import { formatDuration } from '@/domain/formatter';
import { getRangeMinutes, type TimeRange } from '@/domain/time-range';
import { splitIntoSlots } from '@/domain/timeline-layout';
import { useFormatter } from '@/hooks/use-environment';
import { radius } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme';

interface AvailableBlockProps {
  date: LocalDate;
  range: TimeRange;
}

/** Available working time. Each half hour of it opens the editor with its own start time. */
export function AvailableBlock({ date, range }: AvailableBlockProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatTime } = useFormatter();

  return (
    <>
      <View style={styles.outline} />
      {splitIntoSlots(range).map((slot, index) => (
        <Pressable
          key={slot.startMin}
          role="button"
          aria-label={`Book at ${formatTime(slot.startMin)}`}
          onPress={() =>
            navigation.navigate('NewAppointment', { start: createDateTime(date, slot.startMin) })
          }
          style={({ pressed }) => [
            styles.slot,
            { flex: getRangeMinutes(slot) },
            pressed && styles.pressedSlot,
          ]}
        >
          {index === 0 ? (
            <Text variant="label" color="accent">
              + Free · {formatDuration(getRangeMinutes(range))}
            </Text>
          ) : (
            <Text variant="footnote">+ {formatTime(slot.startMin)}</Text>
          )}
        </Pressable>
      ))}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  outline: {
    position: 'absolute',
    top: 2,
    right: 1,
    bottom: 2,
    left: 1,
    borderRadius: radius.small,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.loadOff,
    backgroundColor: colors.background,
  },
  slot: { justifyContent: 'center', paddingHorizontal: 14, borderRadius: radius.small },
  pressedSlot: { backgroundColor: colors.accentTint },
}));
