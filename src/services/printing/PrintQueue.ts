import type { PrinterAddress, PrinterTransport } from '../devices/printer';
import { PrinterUnreachableError } from './errors';

const CONNECT_TIMEOUT_MS = 4000;
const BASE_WRITE_TIMEOUT_MS = 4000;
/** A slow Bluetooth printer takes data at about this rate. */
const MIN_BYTES_PER_MS = 2;

/** Sends jobs one at a time, since a printer accepts a single connection. */
export class PrintQueue {
  private lastJob = Promise.resolve();

  constructor(private readonly transport: PrinterTransport) {}

  /** When a job fails, those behind it fail with it, so that none waits for several timeouts. */
  async sendJob(printer: PrinterAddress, bytes: Uint8Array): Promise<void> {
    const job = this.lastJob.then(() => this.sendWithTimeout(printer, bytes));
    this.lastJob = job;
    try {
      await job;
    } catch (cause) {
      if (this.lastJob === job) this.lastJob = Promise.resolve();
      throw new PrinterUnreachableError(
        `Sending to a ${printer.kind} printer failed: ${String(cause)}`,
      );
    }
  }

  private sendWithTimeout(printer: PrinterAddress, bytes: Uint8Array): Promise<void> {
    const controller = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;
    return new Promise<void>((resolve, reject) => {
      function restartTimer(timeoutMs: number): void {
        clearTimeout(timer);
        timer = setTimeout(() => {
          controller.abort();
          reject(new Error(`The printer did not respond within timeoutMs=${timeoutMs}`));
        }, timeoutMs);
      }

      const writeTimeoutMs = BASE_WRITE_TIMEOUT_MS + bytes.length / MIN_BYTES_PER_MS;
      restartTimer(CONNECT_TIMEOUT_MS);
      this.transport
        .send(printer, bytes, controller.signal, () => restartTimer(writeTimeoutMs))
        .then(resolve, reject);
    }).finally(() => clearTimeout(timer));
  }
}
