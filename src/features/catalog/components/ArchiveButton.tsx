import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import type { CatalogKind, Material, Service } from '@/domain/catalog';
import { useServiceMutation } from '@/hooks/use-service-mutation';
import { changeArchived } from '@/services/catalog.service';
import { showUndoSnackbar } from '@/store/snackbar.store';

interface ArchiveButtonProps {
  kind: CatalogKind;
  item: Service | Material;
}

/** Archives or unarchives the edited item, then leaves the editor. */
export function ArchiveButton({ kind, item }: ArchiveButtonProps): ReactNode {
  const navigation = useNavigation();
  const { mutate, isPending } = useServiceMutation(changeArchived);

  function toggleArchived(): void {
    mutate(
      { kind, id: item.id, archived: !item.archived },
      {
        onSuccess: () => {
          navigation.goBack();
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
