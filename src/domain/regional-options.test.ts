import { listCountryOptions, listCurrencyOptions, searchRegionalOptions } from './regional-options';

describe('searchRegionalOptions', () => {
  it.each([
    ['eur', 'EUR'],
    [' € ', 'EUR'],
    ['Italia', 'EUR'],
    ['zloty', 'PLN'],
    ['dollar canadian', 'CAD'],
    ['switzerland', 'CHF'],
    ['', 'GBP'],
  ])('ranks the currencies for "%s" with %s first', (searchText, expectedCode) => {
    expect(searchRegionalOptions(listCurrencyOptions(), searchText, 'GBP')[0]?.code).toBe(
      expectedCode,
    );
  });

  it.each([
    ['UK', 'GB'],
    ['+49', 'DE'],
    ['0049', 'DE'],
    ['espana', 'ES'],
    ['turkey', 'TR'],
  ])('ranks the countries for "%s" with %s first', (searchText, expectedCode) => {
    expect(searchRegionalOptions(listCountryOptions(), searchText, 'US')[0]?.code).toBe(
      expectedCode,
    );
  });
});
