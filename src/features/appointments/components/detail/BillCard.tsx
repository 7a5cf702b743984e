import type { ReactNode } from 'react';

import { RowGroup } from '@/components/Card';
import { Field } from '@/components/Field';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { sumMaterialCosts, type AppointmentDetails } from '@/domain/appointment-details';
import { formatQuantity } from '@/domain/quantity';
import { useEnvironment } from '@/hooks/use-environment';

import { ServiceLineRow } from '../ServiceLineRow';

/** The services, the materials and the total of an appointment. */
export function BillCard({ appointment }: { appointment: AppointmentDetails }): ReactNode {
  const {
    locale,
    formatter: { formatMoney },
  } = useEnvironment();
  const materialTexts = appointment.materials.map(
    (line) =>
      `${line.nameAtUse} ${formatQuantity(line.quantity, locale.decimalSeparator)} ${line.unitAtUse}`,
  );

  return (
    <Field hint={materialTexts.length > 0 ? `Materials: ${materialTexts.join(' · ')}` : undefined}>
      <RowGroup>
        {appointment.services.map((line) => (
          <ServiceLineRow key={line.serviceId} line={line} />
        ))}
        <ListRow
          title="Total"
          subtitle={
            materialTexts.length > 0
              ? `Materials cost ${formatMoney(sumMaterialCosts(appointment.materials))}`
              : null
          }
          detail={<Text variant="subtitle">{formatMoney(appointment.price)}</Text>}
        />
      </RowGroup>
    </Field>
  );
}
