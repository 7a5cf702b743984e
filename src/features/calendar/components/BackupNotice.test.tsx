import { screen } from '@testing-library/react-native';

import { uploadBackup } from '@/services/backup.service';

import { createSignedInDevice } from '../../../../test/builders/account';
import { seedNote } from '../../../../test/builders/notes';
import { renderApp } from '../../../../test/render-app';
import type { TestContext } from '../../../../test/test-context';
import { pressButton } from '../../../../test/user-actions';

async function openCalendarAt(device: TestContext, now: string) {
  device.clock.setNow(now);
  await renderApp(device);
}

describe('BackupNotice', () => {
  it('leads to More when a change has gone a week without a backup', async () => {
    const { device } = await createSignedInDevice();
    await openCalendarAt(device, '2027-01-19T11:30:00Z');

    await pressButton('No backup for over a week');

    expect(screen.getByRole('button', { name: 'Back up now' })).toBeOnTheScreen();
  });

  it('counts the week from the first change after the last backup', async () => {
    const { device } = await createSignedInDevice();
    await uploadBackup(device);
    device.clock.setNow('2027-01-20T11:30:00Z');
    await seedNote(device);

    await openCalendarAt(device, '2027-01-27T11:29:00Z');

    expect(screen.queryByText('No backup for over a week')).toBeNull();
  });
});
