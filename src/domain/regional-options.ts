import { countries } from 'countries-list';
import { currencies } from 'countries-list/currencies';
import { getCountries, getCountryCallingCode, type CountryCode } from 'libphonenumber-js';

import { normalizeSearchText } from './search';
import { sortByName } from './text';

/** A currency or a country in a searchable list. */
export interface RegionalOption<Code extends string> {
  code: Code;
  name: string;
  /** "GBP £" or "GB +44". */
  label: string;
  /** The names, codes and symbols that find the option, normalized for search. */
  searchTerms: string[];
}

/** ISO 4217 assigns these to a country, but they are units of account that nobody pays with. */
const FUND_CODES = ['BOV', 'CHE', 'CHW', 'CLF', 'USN', 'UYI'];

function listCountryNames({ name, native, alias = [] }: (typeof countries)[CountryCode]): string[] {
  return [name, native, ...alias];
}

/** "GBP £", or "CHF" when the symbol is the code. */
export function formatCurrencyLabel(code: string, symbol: string): string {
  return symbol === code ? code : `${code} ${symbol}`;
}

export function formatCountryLabel(code: CountryCode): string {
  return `${code} +${getCountryCallingCode(code)}`;
}

/** Lists the currencies in circulation. The name of a country finds its currency. */
export function listCurrencyOptions(): RegionalOption<string>[] {
  const allCountries = Object.values(countries);
  const codes = [...new Set(allCountries.flatMap((country) => country.currency))].filter(
    (code) => !FUND_CODES.includes(code),
  );
  return sortByName(
    codes.map((code) => {
      const { name, native, symbol, symbolNative } = currencies[code];
      const countryNames = allCountries
        .filter((country) => country.currency.includes(code))
        .flatMap(listCountryNames);
      const terms = [code, name, native, symbol, symbolNative, ...countryNames];
      return {
        code,
        name,
        label: formatCurrencyLabel(code, symbol),
        searchTerms: terms.map(normalizeSearchText),
      };
    }),
  );
}

export function listCountryOptions(): RegionalOption<CountryCode>[] {
  return sortByName(
    getCountries().map((code) => {
      const callingCode = getCountryCallingCode(code);
      const terms = [
        code,
        callingCode,
        `+${callingCode}`,
        `00${callingCode}`,
        ...listCountryNames(countries[code]),
      ];
      return {
        code,
        name: countries[code].name,
        label: formatCountryLabel(code),
        searchTerms: terms.map(normalizeSearchText),
      };
    }),
  );
}

/** Matches every word of `searchText`. Exact matches come first, then the option `selectedCode`. */
export function searchRegionalOptions<Code extends string>(
  options: RegionalOption<Code>[],
  searchText: string,
  selectedCode: Code,
): RegionalOption<Code>[] {
  const phrase = normalizeSearchText(searchText);
  const words = phrase.split(' ');

  function getRank({ code, searchTerms }: RegionalOption<Code>): number {
    if (phrase !== '' && searchTerms.includes(phrase)) return 0;
    return code === selectedCode ? 1 : 2;
  }

  return options
    .filter(({ searchTerms }) =>
      words.every((word) => searchTerms.some((term) => term.includes(word))),
    )
    .sort((first, second) => getRank(first) - getRank(second));
}
