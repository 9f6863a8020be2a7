interface Currency {
  prefix: string;
  /** Whether amounts group in lakhs and crores: 1,25,000. */
  usesLakhs?: boolean;
  timeZones: string[];
}

export const CURRENCIES = {
  PKR: { prefix: 'Rs\u00A0', timeZones: ['Asia/Karachi'] },
  INR: { prefix: '₹', usesLakhs: true, timeZones: ['Asia/Kolkata', 'Asia/Calcutta'] },
  BDT: { prefix: 'Tk\u00A0', usesLakhs: true, timeZones: ['Asia/Dhaka'] },
  NPR: { prefix: 'Rs\u00A0', usesLakhs: true, timeZones: ['Asia/Kathmandu', 'Asia/Katmandu'] },
  LKR: { prefix: 'Rs\u00A0', timeZones: ['Asia/Colombo'] },
  AED: { prefix: 'AED\u00A0', timeZones: ['Asia/Dubai'] },
  SAR: { prefix: 'SAR\u00A0', timeZones: ['Asia/Riyadh'] },
  KES: { prefix: 'KSh\u00A0', timeZones: ['Africa/Nairobi'] },
  NGN: { prefix: '₦', timeZones: ['Africa/Lagos'] },
  GBP: { prefix: '£', timeZones: ['Europe/London'] },
  EUR: {
    prefix: '€',
    timeZones: ['Europe/Berlin', 'Europe/Paris', 'Europe/Madrid', 'Europe/Rome'],
  },
  CAD: { prefix: '$', timeZones: ['America/Toronto', 'America/Vancouver'] },
  USD: { prefix: '$', timeZones: ['America/New_York', 'America/Chicago', 'America/Los_Angeles'] },
} satisfies Record<string, Currency>;

export type CurrencyCode = keyof typeof CURRENCIES;

export const CURRENCY_CODES = Object.keys(CURRENCIES) as CurrencyCode[];

export function getCurrency(code: string): Currency {
  const knownCode = CURRENCY_CODES.find(candidate => candidate === code);
  return knownCode ? CURRENCIES[knownCode] : { prefix: `${code}\u00A0`, timeZones: [] };
}

export function findCurrencyCode(timeZone: string): CurrencyCode | undefined {
  return CURRENCY_CODES.find(code => CURRENCIES[code].timeZones.includes(timeZone));
}
