import { scanCode, tapButton, typeDigits } from './renderApp';

/** Scans `roll` on Home or in the Slip builder, and adds a cut of `meters`. */
export async function addCut(roll, meters) {
  await scanCode(roll.barcode);
  await typeDigits(meters);
  await tapButton(/^Add cut/);
}
