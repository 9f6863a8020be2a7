"""Seeds the demo shop through the services that the API uses."""

from app.core.database import create_database_engine, open_session
from app.core.settings import Settings
from app.members.service import find_member_by_email
from dev.demo.business import create_demo_shop, load_accounts
from dev.demo.catalogue import create_catalogue
from dev.demo.customers import create_customers
from dev.demo.expenses import schedule_expenses
from dev.demo.purchasing import create_suppliers, schedule_purchases
from dev.demo.shifts import schedule_cash_movements
from dev.demo.shop import DemoShop
from dev.demo.stock import create_opening_stock, schedule_stock_changes
from dev.demo.trading_days import schedule_trading_days
from dev.demo.transfers import schedule_transfers
from dev.demo.unusual_sales import schedule_unusual_sales


def seed_demo_shop(settings: Settings) -> None:
    """Create the demo shop in one transaction, unless it exists."""
    engine = create_database_engine(settings.database_url)
    with open_session(engine) as session:
        if find_member_by_email(session, load_accounts()[0].email) is None:
            simulate_history(create_demo_shop(session, settings))
            session.commit()
    engine.dispose()


def simulate_history(shop: DemoShop) -> None:
    create_catalogue(shop)
    create_suppliers(shop)
    create_customers(shop)
    for branch in shop.branches:
        create_opening_stock(shop, branch)

    schedule_trading_days(shop)
    schedule_unusual_sales(shop)
    schedule_cash_movements(shop)
    schedule_expenses(shop)
    schedule_purchases(shop)
    schedule_transfers(shop)
    schedule_stock_changes(shop)
    shop.timeline.run_actions()
