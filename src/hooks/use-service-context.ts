import { createContext, useContext } from 'react';

import type { ServiceContext } from '@/services/service-context';

export const DependenciesContext = createContext<ServiceContext | null>(null);

/** Returns the injected dependencies and the open database. */
export function useServiceContext(): ServiceContext {
  const context = useContext(DependenciesContext);
  if (!context) throw new Error('useServiceContext requires a DependenciesContext provider');
  return context;
}
