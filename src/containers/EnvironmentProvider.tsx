import { useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';

import { ErrorState } from '@/components/ErrorState';
import { getSettings } from '@/database/settings.repository';
import { getDate } from '@/domain/date-time';
import { createFormatter } from '@/domain/formatter';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { EnvironmentContext } from '@/hooks/use-environment';
import { useForegroundEffect } from '@/hooks/use-foreground-effect';
import { useNow } from '@/hooks/use-now';
import { useServiceContext } from '@/hooks/use-service-context';

/** Supplies `useEnvironment`. The locale is read again on each return to the foreground. */
export function EnvironmentProvider({ children }: PropsWithChildren): ReactNode {
  const { getLocale } = useServiceContext();
  const today = getDate(useNow());
  const [locale, setLocale] = useState(getLocale);
  const { data: settings, isError, refetch } = useDatabaseQuery(['settings'], getSettings);

  useForegroundEffect(() => setLocale(getLocale()));

  const environment = useMemo(
    () =>
      settings && { today, locale, settings, formatter: createFormatter(locale, settings, today) },
    [today, locale, settings],
  );

  if (environment) return <EnvironmentContext value={environment}>{children}</EnvironmentContext>;
  return isError && <ErrorState title="Couldn't open your book" onRetry={refetch} />;
}
