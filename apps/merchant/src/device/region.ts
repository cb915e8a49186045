import { CURRENCIES } from '@roq/domain';
import { getCountryForTimezone } from 'countries-and-timezones';
import countryToCurrency from 'country-to-currency';
import { getCalendars, getLocales } from 'expo-localization';

export function guessTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}

/** The zone says where a store is. The device's language, often American English, is the fallback. */
export function guessCurrency(timeZone: string): string {
  const country = getCountryForTimezone(timeZone)?.id ?? getLocales()[0].regionCode;
  const currency = countryToCurrency[country as keyof typeof countryToCurrency];
  return CURRENCIES.includes(currency) ? currency : 'USD';
}
