export const TILES = [
  { route: 'Catalogue', icon: 'shirt-outline', permission: 'manage_catalogue' },
  { route: 'Stock', icon: 'layers-outline', permission: 'build_slips' },
  { route: 'Customers', icon: 'people-outline', permission: 'handle_payments' },
  { route: 'Slips', icon: 'receipt-outline', permission: 'build_slips' },
  { route: 'Shifts', icon: 'time-outline', permission: 'handle_payments' },
  { route: 'Expenses', icon: 'wallet-outline', permission: 'manage_expenses' },
  { route: 'Labels', icon: 'pricetags-outline', permission: 'build_slips' },
] as const;
