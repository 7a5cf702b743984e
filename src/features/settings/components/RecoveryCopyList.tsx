import type { ReactNode } from 'react';

import { RowGroup } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { getTimestamp } from '@/core/device/clock';
import { listRecoveryCopies } from '@/database/recovery-copy.repository';
import { RECOVERY_COPY_RETENTION_DAYS, type RecoveryCopy } from '@/domain/recovery-copy';
import { formatRecordCounts } from '@/domain/user-data';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useInstantFormatter } from '@/hooks/use-instant-formatter';
import { useNow } from '@/hooks/use-now';
import { useServiceContext } from '@/hooks/use-service-context';
import { useServiceMutation } from '@/hooks/use-service-mutation';
import { restoreRecoveryCopy } from '@/services/restore.service';
import { requestConfirmation } from '@/store/dialog.store';
import { hideSnackbar } from '@/store/snackbar.store';

const COPY_TEXTS: Record<
  RecoveryCopy['source'],
  { action: string; origin: string; consequence: string }
> = {
  device: {
    action: 'Undo restore',
    origin: 'what it held',
    consequence: 'Changes made since then will be lost.',
  },
  server: {
    action: 'Recover old backup',
    origin: 'the backup made',
    consequence: `You can undo this for ${RECOVERY_COPY_RETENTION_DAYS} days.`,
  },
};

export function RecoveryCopyList(): ReactNode {
  const { clock, toast } = useServiceContext();
  const now = useNow();
  const formatInstant = useInstantFormatter();
  const { data: copies = [] } = useDatabaseQuery(['recoveryCopies', now], (reader) =>
    listRecoveryCopies(reader, getTimestamp(clock)),
  );
  const recovery = useServiceMutation(restoreRecoveryCopy);

  async function requestRecovery(copy: RecoveryCopy): Promise<void> {
    const { action, origin, consequence } = COPY_TEXTS[copy.source];
    const isConfirmed = await requestConfirmation({
      title: `${action}?`,
      message: `This phone goes back to ${origin} ${formatInstant(copy.updatedAt)} (${formatRecordCounts(copy.counts)}). ${consequence}`,
      confirmLabel: action,
      dismissLabel: 'Cancel',
    });
    if (!isConfirmed) return;
    hideSnackbar();
    recovery.mutate(copy, { onSuccess: () => toast.show('Your earlier book is back') });
  }

  if (copies.length === 0) return null;
  return (
    <RowGroup>
      {copies.map((copy) => (
        <ListRow
          key={copy.id}
          title={COPY_TEXTS[copy.source].action}
          subtitle={`${formatRecordCounts(copy.counts)}\nKept until ${formatInstant(copy.expiresAt)}`}
          leading={<IconTile icon="arrow-undo-outline" tone="orange" />}
          disabled={recovery.isPending}
          onPress={() => requestRecovery(copy)}
        />
      ))}
    </RowGroup>
  );
}
