import { CURRENCIES } from './currencies';

// Older names that some phones still report.
const LEGACY_TIME_ZONES = ['Asia/Calcutta', 'Asia/Katmandu'];

export function getPhoneTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** Lists `selected`, the phone's zone and those of the supported currencies, by city. */
export function listTimeZoneOptions(selected: string): { value: string; label: string }[] {
  const currencyZones = Object.values(CURRENCIES)
    .flatMap(currency => currency.timeZones)
    .filter(timeZone => !LEGACY_TIME_ZONES.includes(timeZone));
  return [...new Set([getPhoneTimeZone(), ...currencyZones, selected])].map(value => ({
    value,
    label: value.replace(/^.*\//, '').replace(/_/g, ' '),
  }));
}
