import { i18n } from '../locales/i18n';
import { convertToLatinDigits } from './numberInput';
import { nameSchema } from './validation';

const MAX_PORT = 65535;
const HOST_NAME = /^[a-z][a-z\d-]*(\.[a-z\d-]+)*$/i;

function isIpv4Address(text: string): boolean {
  const octets = text.split('.');
  return (
    octets.length === 4 && octets.every(octet => /^\d{1,3}$/.test(octet) && Number(octet) < 256)
  );
}

/** A printer's self-test page pads octets with zeros, which a resolver would read as octal. */
function normalizeHost(text: string): string {
  const host = convertToLatinDigits(text);
  return isIpv4Address(host) ? host.split('.').map(Number).join('.') : host;
}

export const hostSchema = nameSchema.transform(normalizeHost).test(
  'host',
  () => i18n.t('printing.invalidHost'),
  host => isIpv4Address(host) || HOST_NAME.test(host),
);

export const portSchema = nameSchema.transform(convertToLatinDigits).test(
  'port',
  () => i18n.t('printing.invalidPort'),
  port => /^[1-9]\d*$/.test(port) && Number(port) <= MAX_PORT,
);
