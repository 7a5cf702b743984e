import type { ReactNode } from 'react';

import { RowGroup } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { getTimestamp } from '@/core/device/clock';
import { listRecoveryCopies } from '@/database/recovery-copy.repository';
import type { RecoveryCopy } from '@/domain/recovery-copy';
import { formatRecordCounts } from '@/domain/user-data';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useEnvironment } from '@/hooks/use-environment';
import { useInstantFormatter } from '@/hooks/use-instant-formatter';
import { useServiceContext } from '@/hooks/use-service-context';
import { useServiceMutation } from '@/hooks/use-service-mutation';
import { restoreRecoveryCopy } from '@/services/restore.service';
import { requestConfirmation } from '@/store/dialog.store';

const COPY_TEXTS: Record<RecoveryCopy['source'], { action: string; origin: string }> = {
  device: { action: 'Undo restore', origin: 'what it held' },
  server: { action: 'Recover old backup', origin: 'the backup made' },
};

export function RecoveryCopyList(): ReactNode {
  const { clock, toast } = useServiceContext();
  const { today } = useEnvironment();
  const formatInstant = useInstantFormatter();
  const { data: copies = [] } = useDatabaseQuery(['recoveryCopies', today], (reader) =>
    listRecoveryCopies(reader, getTimestamp(clock)),
  );
  const recovery = useServiceMutation(restoreRecoveryCopy);

  async function requestRecovery(copy: RecoveryCopy): Promise<void> {
    const { action, origin } = COPY_TEXTS[copy.source];
    const isConfirmed = await requestConfirmation({
      title: `${action}?`,
      message: `This phone goes back to ${origin} ${formatInstant(copy.updatedAt)} (${formatRecordCounts(copy.counts)}). Changes made since then will be lost. Your current backup stays as it is.`,
      confirmLabel: action,
      dismissLabel: 'Cancel',
    });
    if (isConfirmed)
      recovery.mutate(copy.id, { onSuccess: () => toast.show('Your earlier book is back') });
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
