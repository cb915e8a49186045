import { CURRENCIES } from '@roq/domain';
import { getCountryForTimezone } from 'countries-and-timezones';
import countryToCurrency from 'country-to-currency';
import { getCalendars, getLocales } from 'expo-localization';

/** The zone says where a device is. Its language, often American English, is only the fallback. */
export function guessRegion(): { timeZone: string; currency: string } {
  const timeZone = getCalendars()[0].timeZone ?? 'UTC';
  const country = getCountryForTimezone(timeZone)?.id ?? getLocales()[0].regionCode;
  const currency = countryToCurrency[country as keyof typeof countryToCurrency];
  return { timeZone, currency: CURRENCIES.includes(currency) ? currency : 'USD' };
}
