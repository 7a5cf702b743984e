import type { ReactNode } from 'react';

import { Chip, ChipScrollView } from '@/components/Chip';

import {
  useRebookingDueList,
  useUpcomingBirthdayList,
  type FollowUp,
} from '../hooks/use-follow-up-lists';

export type ClientFilter = 'all' | 'rebookingDue' | 'birthdays';

interface ClientFilterBarProps {
  filter: ClientFilter;
  onChange: (filter: ClientFilter) => void;
}

function formatFilterLabel(name: string, followUps: FollowUp[] | undefined): string {
  return followUps?.length ? `${name} · ${followUps.length}` : name;
}

export function ClientFilterBar({ filter, onChange }: ClientFilterBarProps): ReactNode {
  const options = [
    { value: 'all', label: 'All' },
    { value: 'rebookingDue', label: formatFilterLabel('Due back', useRebookingDueList().data) },
    { value: 'birthdays', label: formatFilterLabel('Birthdays', useUpcomingBirthdayList().data) },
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
