import type { ReactNode } from 'react';

import { ActionTile } from '@/components/ActionTile';
import { useLinkOpener } from '@/hooks/use-link-opener';

export function CallTile({ phone }: { phone: string | null }): ReactNode {
  const { callPhone } = useLinkOpener();
  return (
    <ActionTile
      icon="call-outline"
      label="Call"
      isDisabled={phone === null}
      onPress={() => phone !== null && callPhone(phone)}
    />
  );
}
