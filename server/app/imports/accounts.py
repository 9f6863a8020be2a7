"""Reads and plans an import of customers or suppliers, with their opening balances."""

import unicodedata
from collections.abc import Hashable
from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from sqlalchemy import select

from app.core.context import Context
from app.core.schemas import MAX_NAME_LENGTH, MAX_NOTE_LENGTH
from app.imports.account_ledgers import Ledger, OpeningBalance
from app.imports.cells import build_key
from app.imports.drafts import Draft, create_draft, load_drafts, save_drafts
from app.imports.matching import AmbiguousMatchError, RecordKey, RecordMatcher
from app.imports.models import ImportField as Field
from app.imports.models import ProblemCode
from app.imports.outcomes import Change, Outcome
from app.imports.rows import Row, iterate_rows
from app.imports.tables import Table

# The digits that are the same with a country code, a leading zero or neither.
PHONE_SUFFIX_LENGTH = 9


@dataclass
class AccountRow:
    source: Row
    key: RecordKey
    name: str
    # Each field is named like its column. Those of the other kind of account are blank.
    details: dict[Field, str | Decimal | None]
    balance: Decimal | None
    balance_date: date


def build_account_key(name: str, phone: str) -> RecordKey:
    digits = [str(unicodedata.decimal(digit)) for digit in phone if digit.isdecimal()]
    return build_key(name), "".join(digits[-PHONE_SUFFIX_LENGTH:])


def read_account_rows(table: Table, ledger: Ledger, *, today: date) -> list[AccountRow]:
    """Return the rows that are valid whatever accounts exist."""
    if not table.check_column(Field.ACCOUNT_NAME):
        return []
    rows = (read_account_row(source, ledger, today) for source in iterate_rows(table))
    return [row for row in rows if row.source.is_valid]


def read_account_row(source: Row, ledger: Ledger, today: date) -> AccountRow:
    name = f"{source.read_line(Field.ACCOUNT_NAME)} {source.read_line(Field.LAST_NAME)}".strip()
    if not name:
        source.check_not_blank(Field.ACCOUNT_NAME)
    elif len(name) > MAX_NAME_LENGTH:
        source.add_error(ProblemCode.TEXT_TOO_LONG, Field.ACCOUNT_NAME)
    phone = source.read_code(Field.PHONE)
    return AccountRow(
        source=source,
        key=build_account_key(name, phone),
        name=name,
        details={
            Field.PHONE: phone,
            Field.CREDIT_LIMIT: source.read_number(Field.CREDIT_LIMIT),
            Field.NOTE: source.read_text(Field.NOTE, MAX_NOTE_LENGTH),
        },
        balance=source.read_number(ledger.balance_field, is_signed=True),
        balance_date=source.read_date(Field.BALANCE_DATE, today=today) or today,
    )


class AccountPlan:
    """Building a plan only reads. `save` stores it."""

    def __init__(
        self, context: Context, ledger: Ledger, rows: list[AccountRow], outcome: Outcome
    ) -> None:
        self.context = context
        self.ledger = ledger
        columns = [getattr(ledger.model, name) for name in ("name", "id", *ledger.defaults)]
        # In the order of the export, so that its rows with equal keys match their own records.
        self.accounts = load_drafts(context, select(*columns).order_by("name", "id"))
        self.ids_with_entries = set(context.session.exec(ledger.select_ids_with_entries))
        self.matcher = RecordMatcher(
            (
                (build_account_key(account.values["name"], account.values["phone"]), account)
                for account in self.accounts
            ),
            {row.key for row in rows},
        )
        self.first_rows: dict[Hashable, int] = {}
        self.openings: list[OpeningBalance] = []
        for row in rows:
            if account := self.match_account(row):
                outcome.add_valid_row(self.plan_row(row, account), is_new=account.is_new)

    def match_account(self, row: AccountRow) -> Draft | None:
        """Return the row's stored or new account, or None after reporting an error."""
        first_row = self.first_rows.setdefault(row.key, row.source.number)
        try:
            if account := self.matcher.claim_record(row.key):
                return account
        except AmbiguousMatchError:
            row.source.add_error(ProblemCode.AMBIGUOUS_RECORD, Field.ACCOUNT_NAME)
            return None
        if first_row != row.source.number:
            row.source.add_error(ProblemCode.DUPLICATE_ROW, Field.ACCOUNT_NAME, first_row)
            return None
        account = create_draft(name=row.name, **self.ledger.defaults)
        self.accounts.append(account)
        return account

    def plan_row(self, row: AccountRow, account: Draft) -> Change:
        """A balance opens only an empty ledger, so a second import cannot double it."""
        changed_fields = [
            field for field, value in row.details.items() if account.set_unless_blank(field, value)
        ]
        change = Change(row.source.number, row.name, changed_fields)
        balance_field = self.ledger.balance_field
        if row.balance is None or account.has_value(balance_field, row.balance):
            return change
        if account.id in self.ids_with_entries:
            row.source.add_warning(ProblemCode.VALUE_KEPT, balance_field)
            return change
        account.set_value(balance_field, row.balance)
        changed_fields.append(balance_field)
        self.openings.append(OpeningBalance(account.id, row.balance, row.balance_date))
        return change._replace(amount=row.balance, balance_date=row.balance_date)

    def save(self) -> None:
        save_drafts(self.context, self.ledger.model, self.accounts)
        self.ledger.insert_openings(self.context, self.openings)
        self.context.publish_change(self.ledger.topic)
