import type { AppointmentDetails } from '@/domain/appointment-details';

export interface AppointmentSheetProps {
  appointment: AppointmentDetails;
  onClose: () => void;
}
