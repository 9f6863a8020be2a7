/** Reads ESC/POS bytes as a printer does. It shares no code with the encoder. */

interface TextStyle {
  isBold: boolean;
  isInverted: boolean;
  scale: number;
}

export interface PrintedLine {
  kind: 'line';
  spans: (TextStyle & { text: string })[];
}

export interface PrintedImage {
  kind: 'image';
  width: number;
  height: number;
  /** RGBA. */
  data: Uint8ClampedArray<ArrayBuffer>;
}

/** What is on one piece of paper, up to its cut. */
export type PrintedPage = (PrintedLine | PrintedImage)[];

const LINE_FEED = 0x0a;
const COMMAND_PREFIXES: Record<number, string> = { 0x1b: 'ESC', 0x1c: 'FS', 0x1d: 'GS' };
/** The argument counts of the commands that change nothing that is decoded here. */
const IGNORED_COMMANDS: Record<string, number> = {
  'ESC @': 0,
  'ESC 2': 0,
  'ESC 3': 1,
  'ESC M': 1,
  'ESC a': 1,
  'ESC t': 1,
  'FS .': 0,
};

/** Throws on any command that the app has no reason to send, such as opening the cash drawer. */
export function decodeEscPos(bytes: Uint8Array): PrintedPage[] {
  const pages: PrintedPage[] = [];
  const style: TextStyle = { isBold: false, isInverted: false, scale: 1 };
  let page: PrintedPage = [];
  let spans: PrintedLine['spans'] = [];
  let text = '';
  let offset = 0;

  function readByte(): number {
    const byte = bytes[offset++];
    if (byte === undefined) throw new Error('The bytes end inside a command');
    return byte;
  }

  function readRaster(): PrintedImage {
    // Skips the function number and the scaling mode.
    offset += 2;
    const width = (readByte() + readByte() * 256) * 8;
    const height = readByte() + readByte() * 256;
    const data = new Uint8ClampedArray(width * height * 4).fill(255);
    for (let pixel = 0; pixel < width * height; pixel += 8) {
      const byte = readByte();
      for (let bit = 0; bit < 8; bit++) {
        if (byte & (0x80 >> bit)) data.fill(0, (pixel + bit) * 4, (pixel + bit) * 4 + 3);
      }
    }
    return { kind: 'image', width, height, data };
  }

  function runCommand(command: string): void {
    const argumentCount = IGNORED_COMMANDS[command];
    if (argumentCount !== undefined) offset += argumentCount;
    else if (command === 'ESC E') style.isBold = readByte() === 1;
    else if (command === 'GS B') style.isInverted = readByte() === 1;
    else if (command === 'GS !') style.scale = (readByte() >> 4) + 1;
    else if (command === 'GS v') page.push(readRaster());
    else if (command === 'GS V') {
      offset++;
      pages.push(page);
      page = [];
    } else throw new Error(`Unexpected command=${command} at offset=${offset}`);
  }

  while (offset < bytes.length) {
    const byte = readByte();
    if (byte >= 0x20 && byte < 0x7f) {
      text += String.fromCharCode(byte);
      continue;
    }
    if (text) spans.push({ ...style, text });
    text = '';
    if (byte === LINE_FEED) {
      page.push({ kind: 'line', spans });
      spans = [];
    } else {
      runCommand(`${COMMAND_PREFIXES[byte] ?? byte} ${String.fromCharCode(readByte())}`);
    }
  }
  return pages;
}

export function getPageText(page: PrintedPage): string {
  const lines = page.filter(item => item.kind === 'line');
  return lines.map(line => line.spans.map(span => span.text).join('')).join('\n');
}
