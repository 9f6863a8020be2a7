export const SETTINGS_LINKS = {
  shop: [
    { route: 'TaxRates', icon: 'calculator-outline', permission: 'manage_catalogue' },
  ],
  phone: [],
  account: [
    { route: 'Privacy', icon: 'shield-checkmark-outline', permission: 'use_account' },
  ],
} as const;
