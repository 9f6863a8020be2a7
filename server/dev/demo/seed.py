"""Seeds the demo shop through the services that the API uses."""

from datetime import timedelta
from decimal import Decimal

from app.core.database import create_database_engine, open_session
from app.core.permissions import Role
from app.core.settings import Settings
from app.members.service import find_member_by_email
from app.shifts.schemas import ShiftCreate
from app.shifts.service import open_shift
from dev.demo.catalogue import create_catalogue, create_opening_stock
from dev.demo.sales import create_random_slip, settle_random_slip
from dev.demo.shop import DemoShop, create_demo_shop, load_accounts


def seed_demo_shop(settings: Settings) -> None:
    """Create the demo shop in one transaction, unless it exists."""
    engine = create_database_engine(settings.database_url)
    with open_session(engine) as session:
        if find_member_by_email(session, load_accounts()[0].email) is None:
            simulate_trading(create_demo_shop(session, settings))
            session.commit()
    engine.dispose()


def simulate_trading(shop: DemoShop) -> None:
    now = shop.owner_context.now
    branch_id = shop.branches[0].id
    cashier, salesperson = shop.members[Role.CASHIER], shop.members[Role.SALESPERSON]
    setup_context = shop.build_context(shop.members[Role.OWNER], now - timedelta(days=12))
    items = create_catalogue(setup_context)
    create_opening_stock(setup_context, branch_id=branch_id, items=items, random=shop.random)
    open_shift(
        shop.build_context(cashier, now - timedelta(hours=5)),
        body=ShiftCreate(branch_id=branch_id, opening_float=Decimal(5000)),
    )
    for minutes_ago in range(279, 0, -12):
        at = now - timedelta(minutes=minutes_ago)
        slip = create_random_slip(
            shop.build_context(salesperson, at), branch_id=branch_id, random=shop.random
        )
        if minutes_ago > 15:
            settle_random_slip(shop.build_context(cashier, at), slip=slip, random=shop.random)
