/** An order or a goods receipt while it is being entered. It is stored as JSON. */
import Big from 'big.js';

import type {
  GoodsReceiptLineFields,
  GoodsReceiptRead,
  ItemSummary,
  PurchaseLineFields,
  PurchaseOrderRead,
  SupplierRead,
} from '../../services/generated';
import { roundAmount, sumDecimals } from '../../utils/decimal';

export const MAX_LINE_COUNT = 1000;

export type DraftSupplier = Pick<SupplierRead, 'id' | 'name'>;

/** `count` rolls of `qty` meters each. Outside rolls, `count` is 1. */
export interface DraftEntry {
  count: number;
  qty: string;
  /** Set on a roll that a correction keeps. */
  roll?: { id: string; rollNo: string };
}

/** One item at one cost and dye lot. */
export interface DraftGroup {
  key: string;
  item: ItemSummary;
  /** Blank until it is known. */
  cost: string;
  dyeLot: string;
  hasRolls: boolean;
  entries: DraftEntry[];
  /** What the purchase order still awaits. */
  outstandingQty?: string;
}

export interface PurchaseDraft {
  supplier: DraftSupplier | null;
  /** An order's note or a receipt's bill number. */
  text: string;
  groups: DraftGroup[];
}

export function createPurchaseDraft(supplier: DraftSupplier | null = null): PurchaseDraft {
  return { supplier, text: '', groups: [] };
}

export function createOrderDraft(order: PurchaseOrderRead): PurchaseDraft {
  const groups = order.lines.map(({ id, item, cost, qty }) => ({
    key: id,
    item,
    cost,
    dyeLot: '',
    hasRolls: false,
    entries: [{ count: 1, qty }],
  }));
  return { supplier: order.supplier, text: order.note, groups };
}

/** Prefills the outstanding pieces. Fabric stays empty until its rolls are entered. */
export function createDeliveryDraft(order: PurchaseOrderRead): PurchaseDraft {
  const groups = order.lines
    .filter(line => new Big(line.qty).gt(line.receivedQty))
    .map(({ id, item, cost, qty, receivedQty }) => {
      const outstandingQty = new Big(qty).minus(receivedQty).toFixed();
      const hasRolls = item.unit === 'meter';
      const entries = hasRolls ? [] : [{ count: 1, qty: outstandingQty }];
      return { key: id, item, cost, dyeLot: '', hasRolls, entries, outstandingQty };
    });
  return { ...createPurchaseDraft(order.supplier), groups };
}

export function groupReceiptLines(lines: GoodsReceiptRead['lines']): DraftGroup[] {
  const groups = new Map<string, DraftGroup>();
  for (const { id, item, cost, qty, rollId, rollNo, dyeLot } of lines) {
    const roll = rollId && rollNo ? { id: rollId, rollNo } : undefined;
    const key = roll ? [item.variantId, cost, dyeLot].join() : id;
    const hasRolls = roll !== undefined;
    const group = groups.get(key) ?? {
      key,
      item,
      cost,
      dyeLot: dyeLot ?? '',
      hasRolls,
      entries: [],
    };
    group.entries.push({ count: 1, qty, roll });
    groups.set(key, group);
  }
  return [...groups.values()];
}

export function upsertGroup(groups: DraftGroup[], group: DraftGroup): DraftGroup[] {
  return groups.some(({ key }) => key === group.key)
    ? groups.map(other => (other.key === group.key ? group : other))
    : [...groups, group];
}

/** Replaces the entry at `index`, or removes it if `entry` is null. */
export function replaceEntry(
  group: DraftGroup,
  index: number,
  entry: DraftEntry | null,
): DraftGroup {
  const entries = group.entries.flatMap((other, otherIndex) =>
    otherIndex === index ? (entry ?? []) : other,
  );
  return { ...group, entries };
}

export function countLines(groups: DraftGroup[]): number {
  return groups.flatMap(group => group.entries).reduce((sum, entry) => sum + entry.count, 0);
}

export function sumQty(groups: DraftGroup[]): Big {
  const entries = groups.flatMap(group => group.entries);
  return sumDecimals(entries.map(({ count, qty }) => new Big(qty).times(count)));
}

/** Rounds each roll on its own, as the server does. */
export function sumCost(groups: DraftGroup[]): Big {
  return sumDecimals(
    groups.flatMap(({ cost, entries }) =>
      entries.map(({ count, qty }) => roundAmount(new Big(qty).times(cost || 0)).times(count)),
    ),
  );
}

export function isCostMissing(group: DraftGroup): boolean {
  return group.cost === '' && group.entries.length > 0;
}

/** Returns why `groups` cannot be saved, if they cannot. */
export function findLineError(
  groups: DraftGroup[],
): 'noLines' | 'tooManyLines' | 'costMissing' | null {
  const lineCount = countLines(groups);
  if (lineCount === 0) return 'noLines';
  if (lineCount > MAX_LINE_COUNT) return 'tooManyLines';
  return groups.some(isCostMissing) ? 'costMissing' : null;
}

export function buildOrderLines(groups: DraftGroup[]): PurchaseLineFields[] {
  return buildReceiptLines(groups).map(({ variantId, qty, cost }) => ({ variantId, qty, cost }));
}

export function buildReceiptLines(groups: DraftGroup[]): GoodsReceiptLineFields[] {
  return groups.flatMap(({ item: { variantId }, cost, dyeLot, hasRolls, entries }) =>
    entries.flatMap(({ count, qty, roll }) =>
      Array.from({ length: count }, () => ({
        variantId,
        qty,
        cost,
        dyeLot,
        unrolled: !hasRolls,
        rollId: roll?.id,
      })),
    ),
  );
}
