export const SETTINGS_LINKS = {
  shop: [
    { route: 'TaxRates', icon: 'calculator-outline', permission: 'manage_catalogue' },
  ],
  phone: [],
  account: [],
} as const;
