"""Every router of the API."""

from app.audit.router import router as audit_router
from app.auth.router import router as auth_router
from app.branches.router import router as branches_router
from app.businesses.router import router as businesses_router
from app.catalogue.router import router as catalogue_router
from app.corrections.router import router as corrections_router
from app.customers.ledger_router import router as ledger_router
from app.customers.router import router as customers_router
from app.dashboard.router import router as dashboard_router
from app.expenses.router import router as expenses_router
from app.goods_receipts.router import router as goods_receipts_router
from app.health.router import router as health_router
from app.imports.router import router as imports_router
from app.invites.router import router as invites_router
from app.live.router import router as live_router
from app.logos.router import router as logos_router
from app.members.router import router as members_router
from app.notifications.router import router as notifications_router
from app.purchase_orders.router import router as purchase_orders_router
from app.reports.router import router as reports_router
from app.reversals.router import router as reversals_router
from app.sales.router import router as sales_router
from app.shifts.router import router as shifts_router
from app.stock.router import router as stock_router
from app.stocktakes.router import router as stocktakes_router
from app.suppliers.router import router as suppliers_router
from app.sync.router import router as sync_router
from app.transfers.router import router as transfers_router

ROUTERS = [
    audit_router,
    auth_router,
    branches_router,
    businesses_router,
    catalogue_router,
    corrections_router,
    ledger_router,
    customers_router,
    dashboard_router,
    expenses_router,
    goods_receipts_router,
    health_router,
    imports_router,
    invites_router,
    live_router,
    logos_router,
    members_router,
    notifications_router,
    purchase_orders_router,
    reports_router,
    reversals_router,
    sales_router,
    shifts_router,
    stock_router,
    stocktakes_router,
    suppliers_router,
    sync_router,
    transfers_router,
]
