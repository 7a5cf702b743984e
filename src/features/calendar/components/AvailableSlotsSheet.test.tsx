import { screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { seedAppointment } from '../../../../test/builders/appointments';
import { seedService } from '../../../../test/builders/catalog';
import { createDevice, renderApp } from '../../../../test/render-app';
import { pressButton, pressControl } from '../../../../test/user-actions';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

beforeEach(async () => {
  const device = await createDevice();
  await seedService(device, { name: 'Cut', durationMin: 60 });
  await seedService(device, { name: 'Highlights', durationMin: 120, price: 12000 });
  await seedAppointment(device, { start: '2027-01-12T14:00' });
  await renderApp(device);
});

describe('AvailableSlotsSheet', () => {
  it('copies the slots for a chosen service in 3 taps', async () => {
    await pressButton('Free times');
    await pressControl('radio', 'Highlights');
    await pressButton('Copy as a message');

    expect(Clipboard.setStringAsync).toHaveBeenCalledWith(
      expect.stringContaining(
        'Free times for Highlights:\nTue 12 Jan: 11:30, 12:00, 15:00, 15:30, 16:00\nWed 13 Jan: 09:00–16:00\n',
      ),
    );
  });

  it('books a slot with the chosen service', async () => {
    await pressButton('Free times');
    await pressControl('radio', 'Highlights');
    await pressButton('Tomorrow, 10:00');
    await pressButton(/^Sofia Marchetti/);
    await pressButton('Save appointment');

    expect(
      await screen.findByRole('button', { name: /10:00–12:00, Highlights, £120/ }),
    ).toBeOnTheScreen();
  });
});
