export const TILES = [
  { route: 'Catalogue', icon: 'shirt-outline', permission: 'manage_catalogue' },
  { route: 'Stock', icon: 'layers-outline', permission: 'build_slips' },
  { route: 'Customers', icon: 'people-outline', permission: 'handle_payments' },
  { route: 'Slips', icon: 'receipt-outline', permission: 'build_slips' },
  { route: 'Shifts', icon: 'time-outline', permission: 'handle_payments' },
  { route: 'Transfers', icon: 'swap-horizontal-outline', permission: 'manage_stock' },
  { route: 'Purchases', icon: 'cube-outline', permission: 'manage_purchasing' },
  { route: 'Expenses', icon: 'wallet-outline', permission: 'manage_expenses' },
  { route: 'Reports', icon: 'stats-chart-outline', permission: 'view_reports' },
  { route: 'Labels', icon: 'pricetags-outline', permission: 'build_slips' },
  { route: 'Stocktakes', icon: 'clipboard-outline', permission: 'manage_stock' },
  { route: 'AuditLog', icon: 'shield-checkmark-outline', permission: 'view_audit_log' },
] as const;

/** These lists start on the current branch without params, and on all branches with empty ones. */
const BRANCH_FILTER_ROUTES = ['Slips', 'Shifts', 'Transfers', 'Expenses'] as const;

export function hasBranchFilter(route: string): route is (typeof BRANCH_FILTER_ROUTES)[number] {
  return BRANCH_FILTER_ROUTES.some(name => name === route);
}
