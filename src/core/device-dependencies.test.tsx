import { openURL } from 'expo-linking';
import * as SecureStore from 'expo-secure-store';
import SimpleToast from 'react-native-simple-toast';

import { createDeviceDependencies } from './device-dependencies';

jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-constants', () => ({
  expoConfig: {
    version: '1.2.3',
    extra: { apiBaseUrl: 'https://api.regulars.test', termsUrl: 'https://regulars.test/terms' },
  },
}));
jest.mock('expo-contacts', () => ({ ContactField: {} }));
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  deleteItemAsync: jest.fn(),
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));
jest.mock('expo-sqlite', () => ({}));
jest.mock('react-native-simple-toast', () => ({ LONG: 3.5, show: jest.fn() }));

const { apiTransport, billing, config, linkOpener, toast, tokenStorage } =
  createDeviceDependencies();

describe('createDeviceDependencies', () => {
  it('reads the app config, with null for an unset URL', () => {
    expect(config).toEqual({
      version: '1.2.3',
      apiBaseUrl: 'https://api.regulars.test',
      termsUrl: 'https://regulars.test/terms',
      privacyUrl: null,
    });
  });

  it('offers no subscription', async () => {
    expect(await billing.getOffer()).toBeNull();
  });

  it('never grants an entitlement', async () => {
    await expect(billing.purchase()).rejects.toThrow('getOffer returned null');
    expect(await billing.restore()).toEqual({ active: false, expiresAt: null });
    expect(await billing.getEntitlement()).toEqual({ active: false, expiresAt: null });
  });

  it('leaves a gzip body as a string for React Native to compress', async () => {
    expect(await apiTransport.createGzipBody('{"clients":[]}')).toBe('{"clients":[]}');
  });

  it('shows a toast for the long duration', () => {
    toast.show('Copied');

    expect(SimpleToast.show).toHaveBeenCalledWith('Copied', 3.5);
  });

  it('opens a URL', async () => {
    await linkOpener.openUrl('tel:+447700900142');

    expect(openURL).toHaveBeenCalledWith('tel:+447700900142');
  });

  it('rejects a URL that no app handles', async () => {
    jest.mocked(openURL).mockRejectedValueOnce(new Error('no activity found'));

    await expect(linkOpener.openUrl('whatsapp://send')).rejects.toThrow('no activity found');
  });

  it('writes, reads and deletes the token under one device-only key', async () => {
    await tokenStorage.setToken('token-1');
    await tokenStorage.getToken();
    await tokenStorage.deleteToken();

    const expectedOptions = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('apiToken', 'token-1', expectedOptions);
    expect(SecureStore.getItemAsync).toHaveBeenCalledWith('apiToken', expectedOptions);
    expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('apiToken', expectedOptions);
  });
});
