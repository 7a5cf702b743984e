import { createDevice, launchApp } from '../../test/render-app';

describe('useStorageCleanup', () => {
  it('discards a token that outlived a reinstall', async () => {
    const device = await createDevice();
    await device.tokenStorage.setToken('previous-token');

    await launchApp(device);

    expect(await device.tokenStorage.getToken()).toBeNull();
  });
});
