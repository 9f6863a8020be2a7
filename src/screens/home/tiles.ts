export const TILES = [
  { route: 'Catalogue', icon: 'shirt-outline', permission: 'manage_catalogue' },
  { route: 'Stock', icon: 'layers-outline', permission: 'build_slips' },
  { route: 'Slips', icon: 'receipt-outline', permission: 'build_slips' },
  { route: 'Labels', icon: 'pricetags-outline', permission: 'build_slips' },
] as const;
