export const TILES = [
  { route: 'Catalogue', icon: 'shirt-outline', permission: 'manage_catalogue' },
  { route: 'Stock', icon: 'layers-outline', permission: 'build_slips' },
  { route: 'Customers', icon: 'people-outline', permission: 'handle_payments' },
  { route: 'Slips', icon: 'receipt-outline', permission: 'build_slips' },
  { route: 'Labels', icon: 'pricetags-outline', permission: 'build_slips' },
] as const;
