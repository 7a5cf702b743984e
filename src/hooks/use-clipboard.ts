import * as Clipboard from 'expo-clipboard';

import { useServiceContext } from './use-service-context';

/** Returns a function that copies text and reports the result in a toast. */
export function useClipboard(): (content: string) => void {
  const { toast } = useServiceContext();
  return (content) => {
    Clipboard.setStringAsync(content).then(
      () => toast.show('Copied'),
      () => toast.show("Couldn't copy the text"),
    );
  };
}
