"""The demo business, its branches and its staff."""

import json
from decimal import Decimal
from pathlib import Path
from uuid import UUID

import time_machine
from sqlmodel import Session

from app.auth.schemas import SignupRequest
from app.auth.service import begin_member_write, sign_up
from app.branches.models import Branch
from app.branches.schemas import BranchCreate, BranchUpdate
from app.branches.service import create_branch, list_branches, update_branch
from app.businesses.schemas import BusinessUpdate
from app.businesses.service import update_business
from app.core.context import Actor, Context
from app.core.permissions import Role
from app.core.schemas import ApiModel
from app.core.security import hash_secret
from app.core.settings import Settings
from app.invites.schemas import AcceptInviteRequest, InviteCreate
from app.invites.service import accept_invite, create_invite
from app.members.service import set_pin
from dev.demo.shop import DemoBranch, DemoShop
from dev.demo.timeline import TIME_ZONE, Timeline

ACCOUNTS_PATH = Path(__file__).parents[3] / "dev" / "accounts.json"
DISCOUNT_CAP_PERCENT = Decimal(12)
RECEIPT_FOOTER = "Thank you for shopping with us.\nReturns within 7 days, with this receipt."
LIBERTY_MARKET, ANARKALI, MODEL_TOWN = "Liberty Market", "Anarkali", "Model Town"
BRANCH_SCALES = {LIBERTY_MARKET: 1, ANARKALI: 0.65, MODEL_TOWN: 0.45}
RECEIPT_HEADERS = {
    LIBERTY_MARKET: "Shop 14, Liberty Market, Gulberg III, Lahore\n042 5550 0141",
    ANARKALI: "62 New Anarkali Bazaar, Lahore\n042 5550 0162",
    MODEL_TOWN: "8 C Block Market, Model Town, Lahore\n042 5550 0108",
}
# Model Town has no manager, so that the owner gets low-stock alerts too.
ACCOUNT_BRANCHES = {
    Role.MANAGER: [LIBERTY_MARKET, ANARKALI],
    Role.CASHIER: [LIBERTY_MARKET],
    Role.SALESPERSON: [LIBERTY_MARKET],
}
OTHER_STAFF = [
    ("Usman Tariq", Role.SALESPERSON, LIBERTY_MARKET),
    ("Farhan Butt", Role.CASHIER, ANARKALI),
    ("Zainab Iqbal", Role.SALESPERSON, ANARKALI),
    ("Maryam Javed", Role.CASHIER, MODEL_TOWN),
    ("Kashif Mehmood", Role.SALESPERSON, MODEL_TOWN),
]


class Account(ApiModel):
    role: Role
    display_name: str
    email: str
    password: str
    pin: str | None = None


def load_accounts() -> list[Account]:
    return [Account.model_validate(entry) for entry in json.loads(ACCOUNTS_PATH.read_text())]


def create_demo_shop(session: Session, settings: Settings) -> DemoShop:
    timeline = Timeline()
    owner_account, *staff_accounts = load_accounts()
    # Signing up and accepting an invite take no context, and read the system clock.
    with time_machine.travel(timeline.now.timestamp(), tick=False):
        shop = DemoShop(create_business(session, settings, owner_account), timeline)
        set_account_pin(shop, shop.owner, owner_account)
        branch_ids = create_branches(shop.signup_context)
        staff = create_staff(shop, staff_accounts, branch_ids)
    shop.branches = [
        build_branch(branch, shop.owner, staff) for branch in list_branches(shop.signup_context)
    ]
    invite = InviteCreate(
        email="adeel@example.com", role=Role.MANAGER, branch_ids=[branch_ids[MODEL_TOWN]]
    )
    timeline.schedule_on(
        lambda: create_invite(shop.build_context(shop.owner), body=invite), days_ago=1, hour=12.4
    )
    return shop


def create_business(session: Session, settings: Settings, account: Account) -> Context:
    signup = SignupRequest(
        email=account.email,
        password=account.password,
        display_name=account.display_name,
        business_name="Noor Fabrics",
        branch_name=LIBERTY_MARKET,
        currency="PKR",
        time_zone=TIME_ZONE.key,
    )
    context = begin_member_write(session, settings, member=sign_up(session, settings, body=signup))
    update_business(context, body=BusinessUpdate(discount_cap_percent=DISCOUNT_CAP_PERCENT))
    return context


def create_branches(context: Context) -> dict[str, UUID]:
    for name in (ANARKALI, MODEL_TOWN):
        create_branch(context, body=BranchCreate(name=name))
    branch_ids = {branch.name: branch.id for branch in list_branches(context)}
    for name, header in RECEIPT_HEADERS.items():
        body = BranchUpdate(
            receipt_header=header, receipt_footer=RECEIPT_FOOTER, tax_number="1234567-8"
        )
        update_branch(context, branch_id=branch_ids[name], body=body)
    return branch_ids


def create_staff(
    shop: DemoShop, accounts: list[Account], branch_ids: dict[str, UUID]
) -> list[Actor]:
    staff = [
        add_member(shop, account, [branch_ids[name] for name in ACCOUNT_BRANCHES[account.role]])
        for account in accounts
    ]
    for name, role, branch_name in OTHER_STAFF:
        email = f"{name.split()[0].lower()}@example.com"
        account = Account(role=role, display_name=name, email=email, password=accounts[0].password)
        staff.append(add_member(shop, account, [branch_ids[branch_name]]))
    return staff


def add_member(shop: DemoShop, account: Account, branch_ids: list[UUID]) -> Actor:
    context = shop.signup_context
    invite = create_invite(
        context, body=InviteCreate(email=account.email, role=account.role, branch_ids=branch_ids)
    )
    acceptance = AcceptInviteRequest(
        invite_code=invite.invite_code, password=account.password, display_name=account.display_name
    )
    actor = accept_invite(context.session, context.settings, body=acceptance).to_actor()
    set_account_pin(shop, actor, account)
    return actor


def set_account_pin(shop: DemoShop, actor: Actor, account: Account) -> None:
    if account.pin:
        context = shop.build_context(actor)
        set_pin(context, pin_hash=hash_secret(context.settings, account.pin))


def build_branch(branch: Branch, owner: Actor, staff: list[Actor]) -> DemoBranch:
    def list_staff(role: Role) -> list[Actor]:
        return [actor for actor in staff if actor.role is role and actor.has_branch(branch.id)]

    [supervisor] = list_staff(Role.MANAGER) or [owner]
    [cashier] = list_staff(Role.CASHIER)
    scale = BRANCH_SCALES[branch.name]
    return DemoBranch(branch, scale, supervisor, cashier, list_staff(Role.SALESPERSON))
