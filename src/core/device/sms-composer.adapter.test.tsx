import { sendSMSAsync } from 'expo-sms';

import { createDeviceSmsComposer } from './sms-composer.adapter';

jest.mock('expo-sms');

const PHONES = ['+447700900142'];

describe('createDeviceSmsComposer', () => {
  beforeEach(() => jest.mocked(sendSMSAsync).mockReset().mockResolvedValue({ result: 'unknown' }));

  it('opens the draft and returns the result', async () => {
    expect(await createDeviceSmsComposer().composeMessage(PHONES, 'Hi Sofia')).toBe('unknown');
    expect(sendSMSAsync).toHaveBeenCalledWith(PHONES, 'Hi Sofia');
  });

  it('rejects a second call while the first is pending', async () => {
    const composer = createDeviceSmsComposer();

    const results = await Promise.allSettled([
      composer.composeMessage(PHONES, 'First'),
      composer.composeMessage(PHONES, 'Second'),
    ]);

    expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
    expect(sendSMSAsync).toHaveBeenCalledTimes(1);
  });

  it('opens again after a failure', async () => {
    const composer = createDeviceSmsComposer();
    jest.mocked(sendSMSAsync).mockRejectedValueOnce(new Error('no SMS app'));
    await expect(composer.composeMessage(PHONES, 'First')).rejects.toThrow('no SMS app');

    expect(await composer.composeMessage(PHONES, 'Second')).toBe('unknown');
  });
});
