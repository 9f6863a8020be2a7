import { v4 as generateUuid } from 'uuid';

import { priceSlip } from '../../src/domain/pricing';
import type { SlipUpdate, SlipRead, SlipSettlement } from '../../src/services/generated';
import { sumDecimals } from '../../src/utils/decimal';
import { appendAuditEvent } from './auditRoutes';
import type { InMemoryApi } from './InMemoryApi';
import { Refusal } from './InMemoryRouter';
import { buildPage, buildSlip, buildSlipLine } from './records';

export function registerSlipRoutes(api: InMemoryApi): void {
  api.handle('GET /slips', ({ query }) =>
    buildPage(
      [...api.slips.values()].filter(slip => !query.status || slip.status === query.status),
    ),
  );
  api.handle('GET /slips/{id}', ({ id }) => getSlip(api, id));
  api.handle('PUT /slips/{id}', ({ id, body }) => saveSlip(api, id, body as SlipUpdate));
  api.handle('POST /slips/{id}/settle', ({ id, body }) =>
    settleSlip(api, getSlip(api, id), body as SlipSettlement),
  );
}

function getSlip(api: InMemoryApi, id: string): SlipRead {
  const slip = api.slips.get(id);
  if (!slip) throw new Refusal(404, 'not_found');
  return slip;
}

/** Prices `content` without tax. */
function saveSlip(api: InMemoryApi, id: string, content: SlipUpdate): SlipRead {
  const stored = api.slips.get(id);
  if (stored && stored.status !== 'pending') throw new Refusal(409, 'slip_not_pending');
  const lines = content.lines.map(line => {
    const item = api.stock.getItem(line.variantId);
    return { ...item, ...line, unitPrice: item.price };
  });
  const priced = priceSlip(lines, content);
  const slip = buildSlip({
    id,
    number: stored?.number ?? api.slips.size + 1,
    revision: (stored?.revision ?? 0) + 1,
    customerId: content.customerId ?? null,
    subtotal: priced.subtotal.toFixed(2),
    discountTotal: priced.discountTotal.toFixed(2),
    total: priced.total.toFixed(2),
    lines: priced.lines.map(({ discount, lineTotal }, index) =>
      buildSlipLine({
        ...lines[index],
        discount: discount.toFixed(2),
        lineTotal: lineTotal.toFixed(2),
        totalWithTax: lineTotal.toFixed(2),
      }),
    ),
  });
  api.slips.set(id, slip);
  return slip;
}

function settleSlip(api: InMemoryApi, slip: SlipRead, { payments }: SlipSettlement): SlipRead {
  if (slip.status !== 'pending') throw new Refusal(409, 'slip_not_pending');
  const lineIds = api.stock.findShortLineIds(slip.lines);
  if (lineIds.length > 0) throw new Refusal(409, 'stock_changed', { lineIds });
  slip.lines.forEach(line => api.stock.changeQty(line, -1));
  const at = new Date().toISOString();
  const settled: SlipRead = {
    ...slip,
    status: 'settled',
    settledAt: at,
    settledBy: api.member.id,
    settledByName: api.member.displayName,
    changeDue: sumDecimals(payments.map(({ amount }) => amount))
      .minus(slip.total)
      .toFixed(2),
    payments: payments.map(({ method, amount, cardRef = null }) => ({
      id: generateUuid(),
      method,
      amount,
      tendered: amount,
      cardRef,
      shiftId: null,
      at,
    })),
  };
  api.slips.set(slip.id, settled);
  appendAuditEvent(api, 'slip.settled', { number: slip.number, total: slip.total });
  return settled;
}
