import type { ReactNode } from 'react';

import type { Snapshot } from '@/domain/snapshot';
import { countRecords } from '@/domain/user-data';
import { useInstantFormatter } from '@/hooks/use-instant-formatter';

import { DataSummaryCard } from './DataSummaryCard';

export function SnapshotCard({ snapshot }: { snapshot: Snapshot }): ReactNode {
  const formatInstant = useInstantFormatter();
  return (
    <DataSummaryCard
      title="Your backup"
      subtitle={`Made ${formatInstant(snapshot.updatedAt)}`}
      icon="cloud-done-outline"
      tone="accent"
      counts={countRecords(snapshot)}
    />
  );
}
