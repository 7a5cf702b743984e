import type { Dataset } from './dataset';

const LONG_AMOUNT = 999_999_999;
const LONG_NAME_LENGTH = 80;

function extendText(shortText: string, suffix: string): string {
  return shortText === '' ? '' : shortText.padEnd(LONG_NAME_LENGTH, suffix).trim();
}

function extendItemName(name: string): string {
  return extendText(
    name,
    ' for very long, thick or previously coloured hair, with a consultation first',
  );
}

/** Gives every record an 80-character name and an amount of 9,999,999.99, to test layouts. */
export function applyLongContent(dataset: Dataset): Dataset {
  return {
    ...dataset,
    clients: dataset.clients.map((client) => ({
      ...client,
      name: extendText(
        client.name,
        ' Wolfeschlegelsteinhausen de la Fuente y Montgomery-Featherstonehaugh',
      ),
      alert: extendText(
        client.alert,
        ', and always do a patch test at least two days before any colour service',
      ),
    })),
    services: dataset.services.map((service) => ({
      ...service,
      name: extendItemName(service.name),
      price: LONG_AMOUNT,
    })),
    materials: dataset.materials.map((material) => ({
      ...material,
      name: extendItemName(material.name),
      unitCost: LONG_AMOUNT,
    })),
    appointments: dataset.appointments.map((appointment) => ({
      ...appointment,
      price: LONG_AMOUNT,
    })),
    appointmentServices: dataset.appointmentServices.map((line) => ({
      ...line,
      nameAtBooking: extendItemName(line.nameAtBooking),
      priceAtBooking: LONG_AMOUNT,
    })),
    expenses: dataset.expenses.map((expense) => ({
      ...expense,
      note: extendItemName(expense.note),
      amount: LONG_AMOUNT,
    })),
    notes: dataset.notes.map((note) => ({
      ...note,
      title: extendItemName(note.title),
      body: extendItemName(note.body),
    })),
  };
}
