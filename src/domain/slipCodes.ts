/** The text of a receipt's QR code. It has no punctuation that a keyboard scanner could garble. */
export function buildSlipCode(slipId: string): string {
  return `SLIP-${slipId}`;
}

/** Returns the slip id in a scanned receipt's `code`, or null for any other code. */
export function parseSlipCode(code: string): string | null {
  return /^slip-([0-9a-f-]{36})$/.exec(code.trim().toLowerCase())?.[1] ?? null;
}
