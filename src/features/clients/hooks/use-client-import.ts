import type { ImportEntry } from '@/domain/client-import';
import { formatCount } from '@/domain/text';
import { useServiceMutation } from '@/hooks/use-service-mutation';
import { useClientLimitGuard } from '@/hooks/use-subscription';
import { importClients, undoImport } from '@/services/import.service';
import { showUndoSnackbar } from '@/store/snackbar.store';

interface ClientImport {
  startImport: (entries: ImportEntry[]) => void;
  isImporting: boolean;
}

/** Imports clients and offers Undo. More clients than the plan allows open the Paywall instead. */
export function useClientImport(onImported: () => void): ClientImport {
  const guardClientLimit = useClientLimitGuard();
  const clientImport = useServiceMutation(importClients);
  const { mutate: revertImport } = useServiceMutation(undoImport);

  function handleImported(clientIds: string[]): void {
    onImported();
    showUndoSnackbar(`${formatCount(clientIds.length, 'client')} imported`, () =>
      revertImport(clientIds),
    );
  }

  return {
    startImport: (entries) =>
      guardClientLimit(
        () => clientImport.mutate(entries, { onSuccess: handleImported }),
        entries.length,
      ),
    isImporting: clientImport.isPending,
  };
}
