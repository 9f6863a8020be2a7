import Big from 'big.js';
import { v4 as generateUuid } from 'uuid';

import type {
  TransferCreate,
  TransferLineFields,
  TransferLineRead,
  TransferRead,
  TransferReceipt,
} from '../../src/services/generated';
import type { InMemoryApi } from './InMemoryApi';
import { Refusal } from './InMemoryRouter';
import { BRANCH_ID, buildPage } from './records';

/** The stock counter is that of `BRANCH_ID`. Any other branch has unlimited stock. */
export function registerTransferRoutes(api: InMemoryApi): void {
  const { transfers } = api;

  function getTransfer(id: string): TransferRead {
    const transfer = transfers.find(candidate => candidate.id === id);
    if (!transfer) throw new Refusal(404, 'not_found');
    return transfer;
  }

  api.handle('GET /transfers', () => buildPage(transfers));
  api.handle('POST /transfers', ({ body }) => {
    const transfer = buildTransfer(api, body as TransferCreate, { number: transfers.length + 1 });
    transfers.unshift(transfer);
    return transfer;
  });
  api.handle('GET /transfers/{id}', ({ id }) => getTransfer(id));
  api.handle('POST /transfers/{id}/send', ({ id }) => sendTransfer(api, getTransfer(id)));
  api.handle('POST /transfers/{id}/receive', ({ id, body }) =>
    receiveTransfer(api, getTransfer(id), body as TransferReceipt),
  );
}

export function buildTransfer(
  api: InMemoryApi,
  content: TransferCreate,
  fields: Partial<TransferRead>,
): TransferRead {
  return {
    ...content,
    id: generateUuid(),
    number: 1,
    status: 'draft',
    note: content.note ?? '',
    lines: content.lines.map(line => buildLine(api, line)),
    lineCount: content.lines.length,
    hasShortage: false,
    createdByName: api.member.displayName,
    createdAt: new Date().toISOString(),
    sentByName: null,
    sentAt: null,
    closedByName: null,
    closedAt: null,
    ...fields,
  };
}

function buildLine(
  api: InMemoryApi,
  { variantId, rollId = null, qty }: TransferLineFields,
): TransferLineRead {
  const item = api.stock.getItem(variantId);
  const roll = item.rolls.find(({ id }) => id === rollId) ?? null;
  const lineQty = roll?.remainingMeters ?? qty ?? '0';
  return { id: generateUuid(), variantId, rollId, item, roll, qty: lineQty, receivedQty: null };
}

function sendTransfer(api: InMemoryApi, transfer: TransferRead): TransferRead {
  if (transfer.status !== 'draft') throw new Refusal(409, 'transfer_not_draft');
  if (transfer.fromBranch === BRANCH_ID) {
    const lineIds = api.stock.findShortLineIds(transfer.lines);
    const itemName = transfer.lines.find(({ id }) => id === lineIds[0])?.item.productName;
    if (itemName) throw new Refusal(409, 'insufficient_stock', { lineIds, itemName });
    transfer.lines.forEach(line => api.stock.changeQty(line, -1));
  }
  transfer.status = 'sent';
  return transfer;
}

function receiveTransfer(
  api: InMemoryApi,
  transfer: TransferRead,
  receipt: TransferReceipt,
): TransferRead {
  if (transfer.status !== 'sent') throw new Refusal(409, 'transfer_closed');
  for (const line of transfer.lines) {
    const qty = receipt.lines?.find(({ lineId }) => lineId === line.id)?.receivedQty ?? line.qty;
    line.receivedQty = qty;
    transfer.hasShortage ||= new Big(qty).lt(line.qty);
    if (transfer.toBranch === BRANCH_ID) api.stock.changeQty({ ...line, qty }, 1);
  }
  transfer.status = 'received';
  return transfer;
}
