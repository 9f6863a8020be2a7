import { readPrintouts } from '../../dev/testing/printouts';

/** Pairs the fake printer. Call it before `signIn`. */
export function pairPrinter(phone, { paperWidth = 80, printsAutomatically = false } = {}) {
  const printer = { kind: 'bluetooth', name: 'Counter printer', address: '00:11:22:33:44:55' };
  return phone.page.addInitScript(
    json => (localStorage['keychain/printerSettings'] ??= json),
    JSON.stringify({ printer, paperWidth, printsAutomatically }),
  );
}

export function setPrinterPower(phone, isOn) {
  return phone.page.evaluate(value => (window.devices.printerTransport.isSwitchedOn = value), isOn);
}

/** Returns `{ text, codes, formats, images }` for each receipt or label, from the printer's bytes. */
export async function listPrintouts(phone) {
  const jobs = await phone.page.evaluate(() =>
    window.devices.printerTransport.jobs.map(job => job.bytes.join()),
  );
  return readPrintouts(Uint8Array.from(jobs.flatMap(job => job.split(',').map(Number))));
}

/** Returns the shared items. A PDF also has `text`, which is what its reader sees. */
export function listSharedItems(phone) {
  return phone.page.evaluate(() =>
    window.devices.sharing.items.map(item => {
      if (item.kind !== 'pdf') return item;
      const pdf = new DOMParser().parseFromString(item.html, 'text/html');
      const texts = [...pdf.querySelectorAll('bdi')].map(element => element.textContent);
      return { ...item, text: texts.filter(Boolean).join(' ') };
    }),
  );
}
