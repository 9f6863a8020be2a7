import { randomUUID } from 'node:crypto';

import { ApiClient } from './ApiClient';

export const PASSWORD = 'correct-password';

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

/** A new business, set up through the API as its owner. */
export class Shop {
  static async create(request) {
    const email = generateEmail();
    const tokens = await new ApiClient(request).post('/auth/signup', {
      email,
      password: PASSWORD,
      displayName: 'Noor',
      businessName: 'Noor Fabrics',
      branchName: 'Liberty Market',
      currency: 'PKR',
      timeZone: 'Asia/Karachi',
    });
    const api = new ApiClient(request, tokens);
    return new Shop({ ...(await api.get('/members/me')), api });
  }

  constructor(owner) {
    this.owner = owner;
    this.api = owner.api;
    this.branchId = owner.branchIds[0];
  }

  /** Creates "Raw silk · Maroon", which sells at 1,000 and costs 600, and returns its variant. */
  async createVariant({ variant = {}, ...fields } = {}) {
    const product = await this.api.post('/products', {
      name: 'Raw silk',
      unit: 'meter',
      costPrice: '600',
      basePrice: '1000',
      variants: [{ color: 'Maroon', ...variant }],
      ...fields,
    });
    return product.variants[0];
  }

  async createRoll(initialMeters = '50', fields = {}) {
    const variantId = fields.variantId ?? (await this.createVariant()).id;
    return this.api.post('/rolls', {
      branchId: this.branchId,
      variantId,
      initialMeters,
      ...fields,
    });
  }

  /** Creates "Kurta · Ivory" with `qty` pieces in stock, and returns its variant. */
  createPieceVariant(qty = '10', variant = {}) {
    const openingStock = { branchId: this.branchId, quantities: [qty] };
    return this.createVariant({
      name: 'Kurta',
      unit: 'piece',
      variant: { color: 'Ivory', openingStock, ...variant },
    });
  }

  createCutSlip(roll, qty, fields = {}) {
    const lines = [{ variantId: roll.variantId, rollId: roll.id, qty }];
    return this.api.post('/slips', { branchId: this.branchId, lines, ...fields });
  }

  openShift(openingFloat = '500') {
    return this.api.post('/shifts', { branchId: this.branchId, openingFloat });
  }

  settleSlip(slip, payments = [{ method: 'cash', amount: slip.total }]) {
    return this.api.post(`/slips/${slip.id}/settle`, { expectedTotal: slip.total, payments });
  }
}
