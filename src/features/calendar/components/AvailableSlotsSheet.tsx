import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Chip, ChipScrollView } from '@/components/Chip';
import { Sheet } from '@/components/overlay/Sheet';
import { SlotList } from '@/containers/calendar/SlotList';
import { DEFAULT_DURATION_MIN } from '@/domain/catalog';
import { createDateRange } from '@/domain/date';
import type { LocalDateTime } from '@/domain/date-time';
import { formatDuration } from '@/domain/formatter';
import { formatSlotsMessage } from '@/domain/slots-message';
import { useServices } from '@/hooks/use-catalog';
import { useClipboard } from '@/hooks/use-clipboard';
import { useAvailableSlots } from '@/hooks/use-day-plans';
import { useEnvironment } from '@/hooks/use-environment';

const LISTED_DAY_COUNT = 14;

export function AvailableSlotsSheet({ onClose }: { onClose: () => void }): ReactNode {
  const navigation = useNavigation();
  const { today, formatter } = useEnvironment();
  const copyText = useClipboard();
  const activeServices = useServices().data?.filter((service) => !service.archived) ?? [];
  const [serviceId, setServiceId] = useState<string>();
  const selectedService =
    activeServices.find((service) => service.id === serviceId) ?? activeServices[0];
  const durationMin = selectedService?.durationMin ?? DEFAULT_DURATION_MIN;
  const slotsQuery = useAvailableSlots(createDateRange(today, LISTED_DAY_COUNT), durationMin);
  const days = slotsQuery.data ?? [];

  function bookSlot(start: LocalDateTime): void {
    onClose();
    navigation.navigate('NewAppointment', {
      start,
      serviceIds: selectedService && [selectedService.id],
    });
  }

  function copyMessage(): void {
    copyText(
      formatSlotsMessage(
        selectedService ? `Free times for ${selectedService.name}:` : 'Free times:',
        days,
        formatter,
      ),
    );
  }

  return (
    <Sheet
      title={`Free times · ${formatDuration(durationMin)}`}
      isFullHeight
      onClose={onClose}
      footer={
        days.length > 0 && (
          <Button
            label="Copy as a message"
            icon="copy-outline"
            variant="secondary"
            onPress={copyMessage}
          />
        )
      }
    >
      {activeServices.length > 0 && (
        <ChipScrollView>
          {activeServices.map((service) => (
            <Chip
              key={service.id}
              label={service.name}
              isSelected={service === selectedService}
              onPress={() => setServiceId(service.id)}
            />
          ))}
        </ChipScrollView>
      )}
      <SlotList query={slotsQuery} onSelect={bookSlot} />
    </Sheet>
  );
}
