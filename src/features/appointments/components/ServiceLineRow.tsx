import type { ReactNode } from 'react';

import { Dot } from '@/components/Dot';
import { ListRow } from '@/components/ListRow';
import type { ServiceLine } from '@/domain/appointment-details';
import { formatDuration } from '@/domain/formatter';
import { useFormatter } from '@/hooks/use-environment';

interface ServiceLineRowProps {
  line: ServiceLine;
  onPress?: () => void;
}

export function ServiceLineRow({ line, onPress }: ServiceLineRowProps): ReactNode {
  const { formatMoney } = useFormatter();
  return (
    <ListRow
      title={line.nameAtBooking}
      value={formatDuration(line.durationAtBooking)}
      leading={<Dot tone={line.color} />}
      amountText={formatMoney(line.priceAtBooking)}
      trailing={null}
      onPress={onPress}
    />
  );
}
