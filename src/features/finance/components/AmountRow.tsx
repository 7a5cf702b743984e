import type { ReactNode } from 'react';

import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { useFormatter } from '@/hooks/use-environment';
import type { ToneName } from '@/theme/colors';

interface AmountRowProps {
  title: string;
  subtitle: string;
  icon: IconName;
  tone: ToneName;
  amount: number;
  onPress: () => void;
}

export function AmountRow({ icon, tone, amount, ...rowProps }: AmountRowProps): ReactNode {
  const { formatMoney } = useFormatter();
  return (
    <ListRow
      {...rowProps}
      leading={<IconTile icon={icon} tone={tone} />}
      amountText={formatMoney(amount)}
    />
  );
}
