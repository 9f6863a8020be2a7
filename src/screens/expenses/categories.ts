import type { IconName } from '../../components/Icon';
import type { ExpenseCategory } from '../../services/generated';

export const CATEGORIES: ExpenseCategory[] = ['rent', 'salary', 'utilities', 'transport', 'other'];

export const CATEGORY_ICONS: Record<ExpenseCategory, IconName> = {
  rent: 'storefront-outline',
  salary: 'people-outline',
  utilities: 'flash-outline',
  transport: 'car-outline',
  other: 'wallet-outline',
};
