import type { IconName } from '../../components/Icon';
import type { AuditEventRead } from '../../services/generated';

type EntityOf<Action> = Action extends `${infer Entity}.${string}` ? Entity : never;

export const KIND_ICONS = {
  sales: 'receipt-outline',
  cash: 'cash-outline',
  customers: 'book-outline',
  stock: 'layers-outline',
  catalogue: 'pricetag-outline',
  purchasing: 'cube-outline',
  expenses: 'wallet-outline',
  corrections: 'create-outline',
  imports: 'document-text-outline',
  staff: 'people-outline',
  settings: 'settings-outline',
} satisfies Record<string, IconName>;

export type EventKind = keyof typeof KIND_ICONS;

export const EVENT_KINDS = Object.keys(KIND_ICONS) as EventKind[];

const KINDS_BY_ENTITY: Record<EntityOf<AuditEventRead['action']>, EventKind> = {
  branch: 'settings',
  branch_price: 'catalogue',
  business: 'settings',
  cash_movement: 'cash',
  correction: 'corrections',
  customer: 'customers',
  expense: 'expenses',
  goods_receipt: 'purchasing',
  import: 'imports',
  invite: 'staff',
  member: 'staff',
  product: 'catalogue',
  purchase_order: 'purchasing',
  roll: 'stock',
  shift: 'cash',
  slip: 'sales',
  stock: 'stock',
  stocktake: 'stock',
  supplier: 'purchasing',
  tax_rate: 'settings',
  transfer: 'stock',
  variant: 'catalogue',
};

/** The actions that undo a record or pass a limit, which the log highlights. */
export const EXCEPTION_ACTIONS: AuditEventRead['action'][] = [
  'correction.created',
  'customer.credit_limit_overridden',
  'expense.deleted',
  'slip.cancelled',
  'slip.discount_approved',
  'slip.returned',
  'slip.voided',
];

export function listEntities(kind: EventKind): string[] {
  return Object.entries(KINDS_BY_ENTITY)
    .filter(([, entityKind]) => entityKind === kind)
    .map(([entity]) => entity);
}

export function getEntityIcon(entity: string): IconName {
  const kind = Object.entries(KINDS_BY_ENTITY).find(([name]) => name === entity)?.[1];
  return kind ? KIND_ICONS[kind] : 'help-outline';
}
