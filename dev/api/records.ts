/** Builders of API records, with the values that tests do not care about filled in. */
import moment from 'moment';
import { v4 as generateUuid } from 'uuid';

import type {
  BranchRead,
  CatalogueItem,
  CatalogueRoll,
  CurrentMemberRead,
  InviteCreate,
  IssuedInviteRead,
  Permission,
  Role,
  SlipLineRead,
  SlipRead,
} from '../../src/services/generated';

export const BRANCH_ID = 'branch-1';
const MEMBER_ID = 'member-1';

const SALESPERSON: Permission[] = ['use_account', 'build_slips'];
const CASHIER: Permission[] = [...SALESPERSON, 'handle_payments'];
const MANAGER: Permission[] = [
  ...CASHIER,
  'approve',
  'correct_entries',
  'manage_stock',
  'manage_purchasing',
  'manage_expenses',
  'set_branch_prices',
  'view_costs',
  'view_reports',
];
const OWNER: Permission[] = [
  ...MANAGER,
  'manage_catalogue',
  'manage_credit',
  'manage_business',
  'view_audit_log',
];
const PERMISSIONS_BY_ROLE = {
  salesperson: SALESPERSON,
  cashier: CASHIER,
  manager: MANAGER,
  owner: OWNER,
};

export function buildPage<Item>(items: Item[]): { items: Item[]; nextCursor: null } {
  return { items, nextCursor: null };
}

export function buildBranch(fields: Partial<BranchRead> = {}): BranchRead {
  return {
    id: BRANCH_ID,
    name: 'Liberty Market',
    receiptHeader: '',
    receiptFooter: '',
    receiptLanguage: 'en',
    taxNumber: '',
    logoUrl: null,
    taxRateIds: [],
    active: true,
    ...fields,
  };
}

export function buildMember(role: Role): CurrentMemberRead {
  return {
    id: MEMBER_ID,
    businessId: 'business-1',
    email: 'member@example.com',
    displayName: 'Noor',
    role,
    permissions: PERMISSIONS_BY_ROLE[role],
    active: true,
    hasPin: false,
    branchIds: [BRANCH_ID],
    branches: [buildBranch()],
    business: {
      id: 'business-1',
      name: 'Noor Fabrics',
      currency: 'PKR',
      timeZone: 'Asia/Karachi',
      brandColor: 'indigo',
      discountCapPercent: null,
      lowStockThreshold: '5.00',
      paymentTermsDays: 30,
      createdAt: '2026-01-01T00:00:00Z',
    },
  };
}

export function buildInvite(fields: InviteCreate): IssuedInviteRead {
  return {
    ...fields,
    id: generateUuid(),
    branchIds: fields.branchIds ?? [],
    inviteCode: generateUuid(),
    expiresAt: moment().add(7, 'days').toISOString(),
  };
}

export function buildRoll(fields: Partial<CatalogueRoll> = {}): CatalogueRoll {
  return {
    id: generateUuid(),
    rollNo: 'R-0001',
    barcode: generateUuid(),
    initialMeters: '50.00',
    remainingMeters: '50.00',
    dyeLot: null,
    isRemnant: false,
    ...fields,
  };
}

/** Raw silk · Maroon, at 1,000 a meter. */
export function buildItem(fields: Partial<CatalogueItem> = {}): CatalogueItem {
  return {
    variantId: generateUuid(),
    productId: generateUuid(),
    productName: 'Raw silk',
    unit: 'meter',
    size: null,
    color: 'Maroon',
    swatchColor: null,
    barcode: generateUuid(),
    fabricType: '',
    brand: '',
    price: '1000.00',
    taxRateId: null,
    archived: false,
    lowStockThreshold: '5.00',
    qty: '0.00',
    isLow: false,
    rolls: [],
    ...fields,
  };
}

/** 3.5 m of Raw silk · Maroon for 3,500. */
export function buildSlipLine(fields: Partial<SlipLineRead> = {}): SlipLineRead {
  return {
    ...buildItem(),
    id: generateUuid(),
    rollId: null,
    rollNo: null,
    dyeLot: null,
    qty: '3.50',
    unitPrice: '1000.00',
    discountPercent: null,
    discount: '0.00',
    allocatedDiscount: '0.00',
    lineTotal: '3500.00',
    taxName: null,
    taxPercent: '0.000',
    taxInclusive: false,
    tax: '0.00',
    totalWithTax: '3500.00',
    returnedQty: '0.00',
    ...fields,
  };
}

/** A pending slip with the one line of `buildSlipLine`. */
export function buildSlip(fields: Partial<SlipRead> = {}): SlipRead {
  return {
    id: generateUuid(),
    branchId: BRANCH_ID,
    number: 1,
    revision: 1,
    status: 'pending',
    customerId: null,
    customerName: null,
    customerBalance: null,
    lines: [buildSlipLine()],
    discount: null,
    discountPercent: null,
    targetTotal: null,
    subtotal: '3500.00',
    discountTotal: '0.00',
    taxTotal: '0.00',
    total: '3500.00',
    payments: [],
    changeDue: '0.00',
    createdBy: MEMBER_ID,
    createdByName: 'Noor',
    createdAt: new Date().toISOString(),
    settledBy: null,
    settledByName: null,
    settledAt: null,
    shiftId: null,
    cancelledByName: null,
    cancelledAt: null,
    cancelReason: null,
    ...fields,
  };
}
