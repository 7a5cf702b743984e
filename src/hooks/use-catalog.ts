import type { UseQueryResult } from '@tanstack/react-query';

import { listMaterials, listServices } from '@/database/catalog.repository';
import type { Material } from '@/domain/catalog';
import type { ServiceDetails } from '@/domain/catalog-form';

import { useDatabaseQuery } from './use-database-query';

export function useServices(): UseQueryResult<ServiceDetails[]> {
  return useDatabaseQuery(['services'], listServices);
}

export function useMaterials(): UseQueryResult<Material[]> {
  return useDatabaseQuery(['materials'], listMaterials);
}
