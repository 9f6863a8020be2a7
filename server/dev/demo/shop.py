"""The demo business, its staff, and the means to act as one of them at a past time."""

import json
from dataclasses import dataclass, field, replace
from datetime import datetime
from pathlib import Path
from random import Random

from sqlmodel import Session

from app.auth.schemas import SignupRequest
from app.auth.service import begin_member_write, sign_up
from app.branches.models import Branch
from app.branches.service import list_branches
from app.core.context import Context
from app.core.permissions import Role
from app.core.schemas import ApiModel
from app.core.security import hash_secret
from app.core.settings import Settings
from app.members.models import Member

ACCOUNTS_PATH = Path(__file__).parents[3] / "dev" / "accounts.json"


class Account(ApiModel):
    role: Role
    display_name: str
    email: str
    password: str
    pin: str | None = None


@dataclass
class DemoShop:
    owner_context: Context
    branches: list[Branch]
    members: dict[Role, Member]
    random: Random = field(default_factory=lambda: Random(1))

    def build_context(self, member: Member, at: datetime) -> Context:
        return replace(self.owner_context, actor=member.to_actor(), now=at)


def load_accounts() -> list[Account]:
    return [Account.model_validate(entry) for entry in json.loads(ACCOUNTS_PATH.read_text())]


def create_demo_shop(session: Session, settings: Settings) -> DemoShop:
    owner_account, *staff_accounts = load_accounts()
    signup = SignupRequest(
        email=owner_account.email,
        password=owner_account.password,
        display_name=owner_account.display_name,
        business_name="Noor Fabrics",
        branch_name="Liberty Market",
        currency="PKR",
        time_zone="Asia/Karachi",
    )
    owner = sign_up(session, settings, body=signup)
    context = begin_member_write(session, settings, member=owner)
    shop = DemoShop(context, list(list_branches(context)), {Role.OWNER: owner})
    for account in staff_accounts:
        shop.members[account.role] = Member(
            business_id=owner.business_id,
            email=account.email,
            display_name=account.display_name,
            role=account.role,
            branch_ids=owner.branch_ids,
            password_hash=hash_secret(settings, account.password),
        )
    for account in load_accounts():
        if account.pin:
            shop.members[account.role].pin_hash = hash_secret(settings, account.pin)
    session.add_all(shop.members.values())
    return shop
