// ISO 4217, kept here because Intl's digits follow local habit rather than the standard (it gives
// IQD none, where ISO gives three), and differ between a phone's engine and the server's.
const CODES_BY_DIGITS = {
  0: 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF',
  2: `AED AFN ALL AMD AOA ARS AUD AWG AZN BAM BBD BDT BMD BND BOB BRL BSD BTN BWP BYN BZD CAD CDF
    CHF CNY COP CRC CUP CVE CZK DKK DOP DZD EGP ERN ETB EUR FJD FKP GBP GEL GHS GIP GMD GTQ GYD HKD
    HNL HTG HUF IDR ILS INR IRR JMD KES KGS KHR KPW KYD KZT LAK LBP LKR LRD LSL MAD MDL MGA MKD MMK
    MNT MOP MRU MUR MVR MWK MXN MYR MZN NAD NGN NIO NOK NPR NZD PAB PEN PGK PHP PKR PLN QAR RON RSD
    RUB SAR SBD SCR SDG SEK SGD SHP SLE SOS SRD SSP STN SVC SYP SZL THB TJS TMT TOP TRY TTD TWD TZS
    UAH USD UYU UZS VES WST XCD XCG YER ZAR ZMW ZWG`,
  3: 'BHD IQD JOD KWD LYD OMR TND',
};

const DIGITS = new Map(
  Object.entries(CODES_BY_DIGITS).flatMap(([digits, codes]) =>
    codes.split(/\s+/).map((code) => [code, Number(digits)] as const),
  ),
);

/** Their minor unit is stored, as the standard has it, but no price is written in it. */
const IN_WHOLE_UNITS = new Set(
  `AFN ALL AMD ARS CDF COP CRC GYD HUF IDR IQD IRR KHR KPW LAK LBP MGA MMK MNT PKR SOS SYP TWD TZS
  UZS YER`.split(/\s+/),
);

/** Their users write decimals only with a point, so a comma before three digits marks thousands. */
const WITH_DECIMAL_POINT = new Set(
  `AED AUD BDT CAD CNY DOP EGP ETB GBP GHS GTQ HKD HNL ILS INR JMD KES LKR MXN MYR NGN NPR NZD PHP
  QAR SAR SGD THB USD`.split(/\s+/),
);

/** The first sign is the one shown; the others are accepted when typed. */
const SIGNS: Record<string, string[]> = {
  ARS: ['$'],
  AUD: ['$', 'A$'],
  BDT: ['৳', 'Tk'],
  BRL: ['R$'],
  CAD: ['$', 'C$', 'CA$'],
  CHF: ['CHF', 'Fr'],
  CLP: ['$'],
  CNY: ['¥', '元'],
  COP: ['$'],
  CZK: ['Kč'],
  DKK: ['kr'],
  EUR: ['€'],
  GBP: ['£'],
  HKD: ['$', 'HK$'],
  HUF: ['Ft'],
  IDR: ['Rp'],
  ILS: ['₪'],
  INR: ['₹', 'Rs'],
  ISK: ['kr'],
  JPY: ['¥', '円'],
  KRW: ['₩', '원'],
  KWD: ['KWD', 'KD'],
  LKR: ['Rs'],
  MXN: ['$', 'MX$'],
  MYR: ['RM'],
  NGN: ['₦'],
  NOK: ['kr'],
  NPR: ['Rs', 'रु'],
  NZD: ['$', 'NZ$'],
  PHP: ['₱'],
  PKR: ['Rs'],
  PLN: ['zł'],
  RUB: ['₽'],
  SEK: ['kr'],
  SGD: ['$', 'S$'],
  THB: ['฿', 'บาท'],
  TRY: ['₺', 'TL'],
  TWD: ['NT$', '$', '元'],
  UAH: ['₴'],
  USD: ['$', 'US$'],
  VND: ['₫', 'đ'],
  ZAR: ['R'],
};

export const CURRENCIES: string[] = [...DIGITS.keys()].sort();

/** How many decimals the currency's minor unit has. */
export function currencyDigits(currency: string): number {
  return DIGITS.get(currency) ?? 2;
}

/** How many decimals people write: none where nobody uses the minor unit. */
export function shownDigits(currency: string): number {
  return IN_WHOLE_UNITS.has(currency) ? 0 : currencyDigits(currency);
}

/** The smallest amount that people write, in minor units: 1 for USD, and 100 for IDR. */
export function smallestShownCents(currency: string): number {
  return 10 ** (currencyDigits(currency) - shownDigits(currency));
}

/** Whether `mark` in an amount such as "1,200" can only separate thousands. */
export function marksThousands(mark: string, currency: string): boolean {
  return shownDigits(currency) === 0 || (mark === ',' && WITH_DECIMAL_POINT.has(currency));
}

export function currencySign(currency: string): string {
  return SIGNS[currency]?.[0] ?? currency;
}

/** Everything that may stand beside a typed amount in this currency, longest first. */
export function currencyMarks(currency: string): string[] {
  return [currency, ...(SIGNS[currency] ?? [])].sort((a, b) => b.length - a.length);
}
