import { getDeviceLocale } from './locale.adapter';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getLocales: () => [
    { languageTag: 'pt-BR', regionCode: 'BR', currencyCode: 'BRL', decimalSeparator: ',' },
  ],
  getCalendars: () => [{ uses24hourClock: true, firstWeekday: 1 }],
}));

it('reads the preferred locale and numbers Sunday as weekday 0', () => {
  expect(getDeviceLocale()).toEqual({
    languageTag: 'pt-BR',
    regionCode: 'BR',
    currencyCode: 'BRL',
    decimalSeparator: ',',
    uses24HourClock: true,
    firstWeekday: 0,
  });
});
