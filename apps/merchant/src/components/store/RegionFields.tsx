import { CURRENCIES, formatMoney } from '@roq/domain';
import { getAllCountries, getAllTimezones, type Timezone } from 'countries-and-timezones';
import countryToCurrency from 'country-to-currency';
import type { ReactElement } from 'react';
import { aliasesOf, type Option } from './optionSearch';
import { PickOneField, type PickOneProps } from './PickOneField';

/** A country's main zones come before its old names, and before those of single counties. */
function obscurityOf({ name, aliasOf }: Timezone): number {
  return name.split('/').length + (aliasOf ? 1 : 0);
}

export function timeZones(): Option[] {
  const countries = getAllCountries();
  // Many capitals, such as Oslo, are only aliases of another country's zone, but people look for them.
  return Object.values(getAllTimezones({ deprecated: true }))
    .filter((zone) => zone.name === 'UTC' || (zone.countries[0] && zone.name.includes('/')))
    .sort((a, b) => obscurityOf(a) - obscurityOf(b))
    .map((zone) => ({
      value: zone.name,
      title: zone.name.replaceAll('_', ' '),
      detail: zone.countries.map((id) => countries[id].name).join(', '),
      aliases: zone.countries.map((id) => aliasesOf(countries[id])).join(' '),
    }));
}

/**
 * Cut from a formatted amount, since a phone's engine has no `Intl.DisplayNames`. That is
 * "0.00 euros", or "Euro 0.00" on Android.
 */
export function currencyName(currency: string): string {
  return (0)
    .toLocaleString('en', { style: 'currency', currency, currencyDisplay: 'name' })
    .replace(/^[0.\s]+|[0.\s]+$/g, '');
}

function currencies(): Option[] {
  const countries = Object.values(getAllCountries());
  return CURRENCIES.map((code) => ({
    value: code,
    title: `${code} · ${currencyName(code)} · ${formatMoney(1250, code)}`,
    detail: countries
      .filter(({ id }) => countryToCurrency[id] === code)
      .map(({ name }) => name)
      .join(', '),
  }));
}

export function TimeZoneField(props: PickOneProps): ReactElement {
  return (
    <PickOneField
      {...props}
      label="Time zone"
      searchLabel="City or country"
      listOptions={timeZones}
    />
  );
}

export function CurrencyField(props: PickOneProps): ReactElement {
  return (
    <PickOneField
      {...props}
      label="Currency"
      searchLabel="Name, code or country"
      listOptions={currencies}
    />
  );
}
