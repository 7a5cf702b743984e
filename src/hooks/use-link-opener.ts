import { useServiceContext } from './use-service-context';

interface LinkActions {
  openLink: (url: string) => void;
  callPhone: (e164Phone: string) => void;
  openSystemSettings: () => void;
}

/** Opens links in other apps, and shows a toast when no app handles one. */
export function useLinkOpener(): LinkActions {
  const { linkOpener, toast } = useServiceContext();

  function openUrl(url: string, failureMessage: string): void {
    linkOpener.openUrl(url).catch(() => toast.show(failureMessage));
  }

  return {
    openLink: (url) => openUrl(url, "Couldn't open the link"),
    callPhone: (e164Phone) => openUrl(`tel:${e164Phone}`, "This device can't make calls"),
    openSystemSettings() {
      linkOpener.openSystemSettings().catch(() => toast.show("Couldn't open the settings"));
    },
  };
}
