import { createContext, useContext } from 'react';

import type { LocalDate } from '@/domain/date';
import type { Formatter } from '@/domain/formatter';
import type { DeviceLocale } from '@/domain/locale';
import type { Settings } from '@/domain/settings';

/** Values that most screens read and that rarely change. */
export interface Environment {
  today: LocalDate;
  locale: DeviceLocale;
  settings: Settings;
  formatter: Formatter;
}

export const EnvironmentContext = createContext<Environment | null>(null);

export function useEnvironment(): Environment {
  const environment = useContext(EnvironmentContext);
  if (!environment) throw new Error('useEnvironment requires an EnvironmentProvider');
  return environment;
}

export function useFormatter(): Formatter {
  return useEnvironment().formatter;
}
