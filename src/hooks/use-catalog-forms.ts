import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { DEFAULT_DURATION_MIN, getCategoryColor, type Material } from '@/domain/catalog';
import {
  createMaterialFormSchema,
  createServiceFormSchema,
  type MaterialFormValues,
  type MaterialInput,
  type ServiceDetails,
  type ServiceFormValues,
  type ServiceInput,
} from '@/domain/catalog-form';
import { formatAmountInput } from '@/domain/money';

import { useEnvironment } from './use-environment';

export type ServiceForm = UseFormReturn<ServiceFormValues, unknown, ServiceInput>;
export type MaterialForm = UseFormReturn<MaterialFormValues, unknown, MaterialInput>;

/** `serviceCount` selects the color of a new service, so that consecutive services differ. */
export function useServiceForm(serviceCount: number, service?: ServiceDetails): ServiceForm {
  const { decimalSeparator } = useEnvironment().locale;
  return useForm({
    resolver: zodResolver(createServiceFormSchema(decimalSeparator)),
    defaultValues: service
      ? { ...service, price: formatAmountInput(service.price, decimalSeparator) }
      : {
          name: '',
          durationMin: DEFAULT_DURATION_MIN,
          price: '',
          color: getCategoryColor(serviceCount),
          materials: [],
        },
  });
}

export function useMaterialForm(material?: Material): MaterialForm {
  const { decimalSeparator } = useEnvironment().locale;
  return useForm({
    resolver: zodResolver(createMaterialFormSchema(decimalSeparator)),
    defaultValues: material
      ? { ...material, unitCost: formatAmountInput(material.unitCost, decimalSeparator) }
      : { name: '', unit: '', unitCost: '' },
  });
}
