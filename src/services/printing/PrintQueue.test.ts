import { PrinterUnreachableError } from './errors';
import { PrintQueue } from './PrintQueue';

const PRINTER = { kind: 'bluetooth', name: 'Counter printer', address: '00:11:22:33:44:55' };

let connections;
let queue;

beforeEach(() => {
  jest.useFakeTimers();
  connections = [];
  queue = new PrintQueue({
    send: (_printer, _bytes, signal, onConnected) =>
      new Promise(resolve => connections.push({ signal, onConnected, resolve })),
  });
});

afterEach(() => jest.useRealTimers());

function startJob(byteCount = 100) {
  const job = { outcome: 'pending' };
  queue.sendJob(PRINTER, new Uint8Array(byteCount)).then(
    () => (job.outcome = 'sent'),
    error => (job.outcome = error),
  );
  return job;
}

test('all waiting jobs fail within 5 s when the printer does not answer', async () => {
  const jobs = [startJob(), startJob()];

  await jest.advanceTimersByTimeAsync(5000);

  for (const job of jobs) expect(job.outcome).toBeInstanceOf(PrinterUnreachableError);
  expect(connections.map(({ signal }) => signal.aborted)).toEqual([true]);
});

test('a job after a failure is sent', async () => {
  startJob();
  await jest.advanceTimersByTimeAsync(5000);

  const job = startJob();
  await jest.advanceTimersByTimeAsync(0);
  connections[1].resolve();
  await jest.advanceTimersByTimeAsync(0);

  expect(job.outcome).toBe('sent');
});

test('a job connects only after the previous one has finished', async () => {
  startJob();
  startJob();
  await jest.advanceTimersByTimeAsync(1000);
  const initialConnectionCount = connections.length;

  connections[0].resolve();
  await jest.advanceTimersByTimeAsync(0);

  expect([initialConnectionCount, connections.length]).toEqual([1, 2]);
});

test('a connected printer gets more time for a large job, but not unlimited time', async () => {
  const job = startJob(100_000);
  await jest.advanceTimersByTimeAsync(0);
  connections[0].onConnected();

  await jest.advanceTimersByTimeAsync(30_000);
  const earlierOutcome = job.outcome;
  await jest.advanceTimersByTimeAsync(30_000);

  expect(earlierOutcome).toBe('pending');
  expect(job.outcome).toBeInstanceOf(PrinterUnreachableError);
});
