export const SETTINGS_LINKS = {
  shop: [
    { route: 'BusinessSettings', icon: 'storefront-outline', permission: 'manage_business' },
    { route: 'Branches', icon: 'business-outline', permission: 'manage_business' },
    { route: 'Staff', icon: 'people-outline', permission: 'manage_business' },
    { route: 'TaxRates', icon: 'calculator-outline', permission: 'manage_catalogue' },
    { route: 'ReceiptSettings', icon: 'receipt-outline', permission: 'manage_business' },
    { route: 'Import', icon: 'document-text-outline', permission: 'manage_catalogue' },
  ],
  phone: [
    { route: 'PrinterSettings', icon: 'print-outline', permission: 'use_account' },
    { route: 'Appearance', icon: 'language-outline', permission: 'use_account' },
  ],
  account: [
    { route: 'Account', icon: 'key-outline', permission: 'use_account' },
    { route: 'Privacy', icon: 'shield-checkmark-outline', permission: 'use_account' },
  ],
} as const;
