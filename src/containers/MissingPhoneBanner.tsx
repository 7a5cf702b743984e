import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Banner } from '@/components/Banner';

/** Explains why calling and messaging are disabled, and opens the client's editor. */
export function MissingPhoneBanner({ clientId }: { clientId: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <Banner
      tone="accent"
      icon="add"
      message="Add a number to call or message"
      onPress={() => navigation.navigate('ClientEditor', { clientId })}
    />
  );
}
