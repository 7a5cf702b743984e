import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import type { CatalogKind, Material, Service } from '@/domain/catalog';
import { confirmDiscard } from '@/hooks/use-discard-guard';
import { useServiceMutation } from '@/hooks/use-service-mutation';
import { changeArchived } from '@/services/catalog.service';
import { showUndoSnackbar } from '@/store/snackbar.store';

interface ArchiveButtonProps {
  kind: CatalogKind;
  item: Service | Material;
  /** The editor has changes, which archiving would discard. */
  isDirty: boolean;
  onChanged: () => void;
}

/** Archives or unarchives the edited item, with Undo. */
export function ArchiveButton({ kind, item, isDirty, onChanged }: ArchiveButtonProps): ReactNode {
  const { mutate, isPending } = useServiceMutation(changeArchived);

  async function toggleArchived(): Promise<void> {
    if (isDirty && !(await confirmDiscard())) return;
    mutate(
      { kind, id: item.id, archived: !item.archived },
      {
        onSuccess: () => {
          onChanged();
          showUndoSnackbar(`${item.name} ${item.archived ? 'unarchived' : 'archived'}`, () =>
            mutate({ kind, id: item.id, archived: item.archived }),
          );
        },
      },
    );
  }

  return (
    <Field hint={`An archived ${kind} is hidden when you book. Past visits keep it.`}>
      <Button
        label={item.archived ? 'Unarchive' : 'Archive'}
        icon="archive-outline"
        variant="secondary"
        isBusy={isPending}
        onPress={toggleArchived}
      />
    </Field>
  );
}
