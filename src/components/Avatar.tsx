import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getCategoryColor, type CategoryColor } from '@/domain/catalog';
import { getInitials } from '@/domain/client';
import { sumIntegers } from '@/domain/integer';
import { useTheme } from '@/theme/theme';

import { Text } from './Text';

interface AvatarProps {
  client: { id: string; name: string };
  size?: number;
}

/** Derives the color from the id, so that it survives a change of name. */
function getAvatarColor(clientId: string): CategoryColor {
  const checksum = sumIntegers(Array.from(clientId, (character) => character.charCodeAt(0)));
  return getCategoryColor(checksum);
}

export function Avatar({ client, size = 42 }: AvatarProps): ReactNode {
  const { tones } = useTheme();
  const backgroundColor = tones[getAvatarColor(client.id)].solid;
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, borderRadius: size / 3, backgroundColor },
      ]}
    >
      <Text
        variant="heading"
        color="onInverse"
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {getInitials(client.name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center' },
});
