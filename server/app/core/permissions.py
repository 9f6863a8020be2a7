"""Roles and what each may do."""

from enum import StrEnum


class Role(StrEnum):
    OWNER = "owner"
    MANAGER = "manager"
    CASHIER = "cashier"
    SALESPERSON = "salesperson"


class Permission(StrEnum):
    USE_ACCOUNT = "use_account"
    BUILD_SLIPS = "build_slips"
    HANDLE_PAYMENTS = "handle_payments"
    APPROVE = "approve"
    CORRECT_ENTRIES = "correct_entries"
    MANAGE_STOCK = "manage_stock"
    MANAGE_PURCHASING = "manage_purchasing"
    MANAGE_EXPENSES = "manage_expenses"
    SET_BRANCH_PRICES = "set_branch_prices"
    VIEW_COSTS = "view_costs"
    VIEW_REPORTS = "view_reports"
    MANAGE_CATALOGUE = "manage_catalogue"
    MANAGE_CREDIT = "manage_credit"
    MANAGE_BUSINESS = "manage_business"
    VIEW_AUDIT_LOG = "view_audit_log"


SALESPERSON_PERMISSIONS = frozenset({Permission.USE_ACCOUNT, Permission.BUILD_SLIPS})
CASHIER_PERMISSIONS = SALESPERSON_PERMISSIONS | {Permission.HANDLE_PAYMENTS}
MANAGER_PERMISSIONS = CASHIER_PERMISSIONS | {
    Permission.APPROVE,
    Permission.CORRECT_ENTRIES,
    Permission.MANAGE_STOCK,
    Permission.MANAGE_PURCHASING,
    Permission.MANAGE_EXPENSES,
    Permission.SET_BRANCH_PRICES,
    Permission.VIEW_COSTS,
    Permission.VIEW_REPORTS,
}

PERMISSIONS_BY_ROLE = {
    Role.SALESPERSON: SALESPERSON_PERMISSIONS,
    Role.CASHIER: CASHIER_PERMISSIONS,
    Role.MANAGER: MANAGER_PERMISSIONS,
    Role.OWNER: frozenset(Permission),
}
