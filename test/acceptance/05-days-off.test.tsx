import { screen, within } from '@testing-library/react-native';

import { createDefaultTemplate } from '@/domain/schedule';
import { saveWeeklyHours } from '@/services/schedule.service';

import { createDevice, renderApp } from '../render-app';
import { openTab, pressButton, pressControl } from '../user-actions';

it('shows every Sunday grey after Sunday is set as a day off', async () => {
  const device = await createDevice();
  await saveWeeklyHours(device, {
    weekdays: [0],
    hours: { ...createDefaultTemplate(0), isWorkday: true },
  });
  await renderApp(device);

  await openTab('More');
  await pressButton(/^Work Schedule/);
  await pressControl('switch', 'Work on Sunday');
  await pressButton('Back');
  await openTab('Calendar');
  await pressButton(/choose a day/);

  const sundays = await screen.findAllByRole('radio', { name: /^Sunday \d+ January, Day off$/ });
  expect(sundays).toHaveLength(5);
  for (const sunday of sundays) {
    expect(within(sunday).getByTestId('load-dot')).toHaveStyle({ backgroundColor: '#B6C0CF' });
  }
});
