import type { ReactNode } from 'react';

import { Chip, ChipScrollView } from '@/components/Chip';

import { useRebookingDueCount, useUpcomingBirthdayList } from '../hooks/use-follow-up-lists';

export type ClientFilter = 'all' | 'rebookingDue' | 'birthdays';

interface ClientFilterBarProps {
  filter: ClientFilter;
  onChange: (filter: ClientFilter) => void;
}

function formatFilterLabel(name: string, clientCount: number | undefined): string {
  return clientCount ? `${name} · ${clientCount}` : name;
}

export function ClientFilterBar({ filter, onChange }: ClientFilterBarProps): ReactNode {
  const options = [
    { value: 'all', label: 'All' },
    { value: 'rebookingDue', label: formatFilterLabel('Due back', useRebookingDueCount().data) },
    {
      value: 'birthdays',
      label: formatFilterLabel('Birthdays', useUpcomingBirthdayList().data?.length),
    },
  ] as const;
  return (
    <ChipScrollView>
      {options.map(({ value, label }) => (
        <Chip
          key={value}
          label={label}
          isSelected={value === filter}
          onPress={() => onChange(value)}
        />
      ))}
    </ChipScrollView>
  );
}
