import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { IconName } from '@/components/Icon';
import type { Expense } from '@/domain/expense';
import { normalizeLine } from '@/domain/text';
import { useFormatter } from '@/hooks/use-environment';
import type { ToneName } from '@/theme/colors';

import { AmountRow } from './AmountRow';

const CATEGORY_ICONS = new Map<string, { icon: IconName; tone: ToneName }>([
  ['Supplies', { icon: 'basket-outline', tone: 'teal' }],
  ['Rent', { icon: 'home-outline', tone: 'orange' }],
  ['Equipment', { icon: 'construct-outline', tone: 'blue' }],
  ['Travel', { icon: 'car-outline', tone: 'teal' }],
  ['Marketing', { icon: 'megaphone-outline', tone: 'pink' }],
  ['Training', { icon: 'school-outline', tone: 'violet' }],
  ['Insurance', { icon: 'shield-checkmark-outline', tone: 'blue' }],
]);
const CUSTOM_CATEGORY_ICON = { icon: 'receipt-outline', tone: 'slate' } as const;

export function ExpenseRow({ expense }: { expense: Expense }): ReactNode {
  const navigation = useNavigation();
  const dateText = useFormatter().formatRelativeDate(expense.date, 'shortWeekdayDayMonth');
  return (
    <AmountRow
      title={expense.category}
      subtitle={expense.note === '' ? dateText : `${dateText} · ${normalizeLine(expense.note)}`}
      {...(CATEGORY_ICONS.get(expense.category) ?? CUSTOM_CATEGORY_ICON)}
      amount={expense.amount}
      onPress={() => navigation.navigate('ExpenseEditor', { expenseId: expense.id })}
    />
  );
}
