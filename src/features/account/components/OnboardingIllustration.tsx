import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { RowGroup } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { useFormatter } from '@/hooks/use-environment';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme';

const ILLUSTRATED_APPOINTMENTS = [
  {
    client: { id: '0', name: 'Priya Nair' },
    startMin: 540,
    serviceName: 'Cut and finish',
    status: 'completed',
  },
  {
    client: { id: '1', name: 'Sofia Marchetti' },
    startMin: 660,
    serviceName: 'Gel manicure',
    status: 'scheduled',
  },
  {
    client: { id: '2', name: 'Hannah Okafor' },
    startMin: 840,
    serviceName: 'Training',
    status: 'scheduled',
  },
];

/** A drawing of three appointment cards. Screen readers skip it. */
export function OnboardingIllustration(): ReactNode {
  const styles = useStyles();
  const { formatTime } = useFormatter();
  return (
    <View aria-hidden style={styles.illustration}>
      <View style={styles.circle} />
      {ILLUSTRATED_APPOINTMENTS.map(({ client, startMin, serviceName, status }, index) => (
        <RowGroup
          key={client.id}
          style={[styles.card, index % 2 === 0 ? styles.leftCard : styles.rightCard]}
        >
          <ListRow
            title={client.name}
            subtitle={`${formatTime(startMin)} · ${serviceName}`}
            leading={<Avatar client={client} />}
            trailing={
              status === 'completed' ? (
                <Icon name="checkmark-circle" color="success" />
              ) : (
                <Icon name="notifications-outline" color="accent" />
              )
            }
          />
        </RowGroup>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  illustration: { gap: spacing.lg },
  circle: {
    position: 'absolute',
    width: 220,
    height: 220,
    left: -130,
    bottom: -48,
    borderRadius: radius.pill,
    backgroundColor: colors.accentTint,
  },
  card: { backgroundColor: colors.background, boxShadow: `0 10px 28px ${colors.shadow}` },
  leftCard: { marginRight: spacing.xxxl },
  rightCard: { marginLeft: spacing.xxxl },
}));
