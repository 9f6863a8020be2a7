from datetime import UTC, datetime, timedelta

from sqlmodel import select

from app.sales.models import SoldLine, SoldLineKind
from tests.support.catalogue import create_tax_rate
from tests.support.client import MemberClient
from tests.support.reversals import create_return, void_slip
from tests.support.sales import build_cut_line, create_slip, settle_slip


def test_partial_returns_cancel_sale_exactly(
    owner_client, session, sell_lines, create_product, create_roll
):
    tax_rate = create_tax_rate(owner_client, percent="5", inclusive=False)
    product = create_product(basePrice="1234.50", costPrice="810.10", taxRateId=tax_rate["id"])
    roll = create_roll("10", product["variants"][0])
    slip = sell_lines([build_cut_line(roll, "2.25", discountPercent="10")])

    totals = [create_return(owner_client, slip, "0.75")["total"] for _ in range(3)]

    assert (slip["total"], totals) == ("2624.86", ["874.95", "874.96", "874.95"])
    sold_lines = session.exec(select(SoldLine)).all()
    for field in ("qty", "net_amount", "tax", "discount", "cost"):
        assert sum(getattr(line, field) for line in sold_lines) == 0, field


def test_void_on_next_day_counts_on_its_own_date(
    http_client, owner_client, session, sell_lines, roll, time_machine
):
    slip = sell_lines([build_cut_line(roll, "1")])
    time_machine.move_to(datetime.now(UTC) + timedelta(days=1))
    tokens = owner_client.post("/auth/refresh", owner_client.tokens)

    void_slip(MemberClient(http_client, tokens), slip)

    sale, reversal = session.exec(select(SoldLine).order_by(SoldLine.at))
    assert [line.net_amount + line.tax for line in (sale, reversal)] == [1000, -1000]
    assert reversal.business_date > sale.business_date


def test_reversal_is_attributed_to_slip_creator(
    salesperson_client, cashier_client, manager_client, session, open_shift, roll
):
    slip = settle_slip(cashier_client, create_slip(salesperson_client, [build_cut_line(roll, "1")]))

    create_return(manager_client, slip)

    sold_line = session.exec(select(SoldLine).filter_by(kind=SoldLineKind.REVERSAL)).one()
    assert str(sold_line.member_id) == slip["createdBy"]
