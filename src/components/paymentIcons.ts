import type { PaymentMethod } from '../services/generated';
import type { IconName } from './Icon';

export const PAYMENT_ICONS: Record<PaymentMethod, IconName> = {
  cash: 'cash-outline',
  card: 'card-outline',
  bank_transfer: 'phone-portrait-outline',
  ledger: 'book-outline',
};
