import Big from 'big.js';

import type { CatalogueChanges, CatalogueItem } from '../../src/services/generated';

export interface StockLine {
  id: string;
  variantId: string;
  rollId?: string | null;
  qty: string;
}

/** One branch's catalogue and quantities. */
export class StockCounter {
  private revision = 1;

  constructor(private items: CatalogueItem[]) {}

  listChanges(): CatalogueChanges {
    return { items: this.items, revision: this.revision, hasMore: false, isReset: false };
  }

  getItem(variantId: string): CatalogueItem {
    const item = this.items.find(candidate => candidate.variantId === variantId);
    if (!item) throw new Error(`No item has variantId=${variantId}`);
    return item;
  }

  updateItem(variantId: string, fields: Partial<CatalogueItem>): void {
    this.items = this.items.map(item =>
      item.variantId === variantId ? { ...item, ...fields } : item,
    );
    this.revision++;
  }

  findShortLineIds(lines: StockLine[]): string[] {
    return lines.filter(line => this.getQty(line).lt(line.qty)).map(line => line.id);
  }

  changeQty(line: StockLine, sign: 1 | -1): void {
    const qty = this.getQty(line).plus(new Big(line.qty).times(sign)).toFixed(2);
    const rolls = this.getItem(line.variantId).rolls.map(roll =>
      roll.id === line.rollId ? { ...roll, remainingMeters: qty } : roll,
    );
    this.updateItem(line.variantId, line.rollId ? { rolls } : { qty });
  }

  private getQty({ variantId, rollId }: StockLine): Big {
    const item = this.getItem(variantId);
    return new Big(item.rolls.find(roll => roll.id === rollId)?.remainingMeters ?? item.qty);
  }
}
