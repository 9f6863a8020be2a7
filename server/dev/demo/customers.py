"""Customers, their credit and their repayments."""

from datetime import timedelta
from decimal import Decimal
from functools import partial

from app.customers.models import Customer, LedgerEntry
from app.customers.repayments import correct_repayment, take_repayment
from app.customers.schemas import (
    CustomerCreate,
    RepaymentCorrection,
    RepaymentCreate,
    RepaymentMethod,
    RepaymentReplacement,
)
from app.customers.service import create_customer
from app.payments.models import PaymentMethod
from dev.demo.sales import send_random_slip, take_payment
from dev.demo.shop import DemoShop
from dev.demo.timeline import HISTORY_DAY_COUNT

REPAYMENT_INTERVAL_DAYS = 24
# Name, credit limit and opening balance. These customers buy and repay at random.
REGULAR_CUSTOMERS = [
    ("Ayesha Tailors", 150_000, 24_000),
    ("Mehr Boutique", 200_000, 41_500),
    ("Haji Rafiq and Sons", 150_000, 18_000),
    ("Zari Bridal Studio", 250_000, 0),
    ("Master Aslam", 80_000, 6500),
    ("Nadia Hussain", 60_000, 0),
    ("فاطمہ بوتیک", 100_000, 0),
    ("Rabia Sheikh", 0, 0),
]
# Name, amount and age in days. The ages cover every bucket, by charge date and by due date.
OVERDUE_CHARGES = [
    ("Chaudhry Imtiaz", 18_500, 135),
    ("Royal Stitching House", 27_000, 104),
    ("Saima Collection", 22_000, 74),
    ("Iqbal Uniforms", 16_000, 45),
]


def create_customers(shop: DemoShop) -> None:
    timeline = shop.timeline
    for index, (name, credit_limit, opening_balance) in enumerate(REGULAR_CUSTOMERS):
        customer = add_customer(shop, name, credit_limit, opening_balance)
        shop.regular_customers.append(customer)
        for days_ago in range(1 + 3 * index, HISTORY_DAY_COUNT, REPAYMENT_INTERVAL_DAYS):
            action = partial(repay_most_of_balance, shop, customer)
            timeline.schedule_on(action, days_ago=days_ago, hour=shop.random.uniform(11, 20))
    create_overdue_customers(shop)

    depositor = add_customer(shop, "Samina Qureshi", credit_limit=0)
    timeline.schedule_on(partial(correct_mistyped_advance, shop, depositor), days_ago=6, hour=15.3)
    over_limit = add_customer(shop, "Gulberg Darzi", credit_limit=10_000)
    timeline.schedule_on(partial(sell_on_credit, shop, over_limit, 14_000), days_ago=2, hour=17.7)


def create_overdue_customers(shop: DemoShop) -> None:
    for name, amount, days_ago in OVERDUE_CHARGES:
        if days_ago > HISTORY_DAY_COUNT:
            add_customer(shop, name, 40_000, opening_balance=amount, balance_days_ago=days_ago)
        else:
            action = partial(sell_on_credit, shop, add_customer(shop, name, 40_000), amount)
            shop.timeline.schedule_on(action, days_ago=days_ago, hour=16.2)


def add_customer(
    shop: DemoShop,
    name: str,
    credit_limit: int,
    opening_balance: int = 0,
    balance_days_ago: int = HISTORY_DAY_COUNT + 1,
) -> Customer:
    body = CustomerCreate(
        name=name,
        phone=f"0300 555{shop.random.randint(0, 9999):04}",
        credit_limit=Decimal(credit_limit),
        opening_balance=Decimal(opening_balance),
        opening_balance_date=shop.timeline.get_time(days_ago=balance_days_ago, hour=0).date(),
    )
    return create_customer(shop.build_context(shop.owner), body=body)


def sell_on_credit(shop: DemoShop, customer: Customer, value: int) -> None:
    branch = shop.branches[0]
    slip = send_random_slip(shop, branch, value)
    approver = branch.supervisor if customer.balance + slip.total > customer.credit_limit else None
    take_payment(shop, branch, slip, PaymentMethod.LEDGER, customer=customer, approver=approver)


def repay_most_of_balance(shop: DemoShop, customer: Customer) -> None:
    amount = customer.balance * Decimal("0.9") // 1000 * 1000
    if amount > 0:
        method = shop.random.choice([RepaymentMethod.CASH, RepaymentMethod.BANK_TRANSFER])
        repay_amount(shop, customer, method, amount)


def correct_mistyped_advance(shop: DemoShop, customer: Customer) -> None:
    entry = repay_amount(shop, customer, RepaymentMethod.CASH, Decimal(1500))
    replacement = RepaymentReplacement(
        customer_id=customer.id, method=RepaymentMethod.CASH, amount=Decimal(15_000)
    )
    body = RepaymentCorrection(reason="Left out a zero", replacement=replacement)
    shop.timeline.schedule_after(
        timedelta(minutes=10),
        lambda: correct_repayment(
            shop.build_context(shop.branches[0].supervisor), entry_id=entry.id, body=body
        ),
    )


def repay_amount(
    shop: DemoShop, customer: Customer, method: RepaymentMethod, amount: Decimal
) -> LedgerEntry:
    branch = shop.branches[0]
    reference = None if method is RepaymentMethod.CASH else shop.generate_reference("RAAST")
    body = RepaymentCreate(branch_id=branch.id, method=method, amount=amount, card_ref=reference)
    return take_repayment(shop.build_context(branch.cashier), customer_id=customer.id, body=body)
