"""The first argument of every service: who acts, when, and in which transaction."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from functools import cache
from typing import Any, TypeVar
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement
from sqlmodel import Session, bindparam, col, select
from sqlmodel.sql.expression import SelectOfScalar

from app.core.changes import ChangeEvent, Topic, queue_change
from app.core.errors import ApprovalRequiredError, NotAllowedError, NotFoundError
from app.core.models import BusinessRecord
from app.core.permissions import PERMISSIONS_BY_ROLE, Permission, Role
from app.core.settings import Settings

RecordT = TypeVar("RecordT", bound=BusinessRecord)


@cache
def build_select_by_id(model: Any) -> SelectOfScalar[Any]:
    """Build the statement once for each `model`. `Session.get` builds its own on every call."""
    return select(model).filter_by(id=bindparam("id"), business_id=bindparam("business_id"))


def build_not_found_error(model: type[BusinessRecord], record_id: UUID) -> NotFoundError:
    return NotFoundError(f"{model.__name__} with id={record_id} does not exist")


def require_records(
    model: type[BusinessRecord], *, expected_ids: Iterable[UUID], found_ids: Iterable[UUID]
) -> None:
    if missing_ids := set(expected_ids).difference(found_ids):
        raise build_not_found_error(model, min(missing_ids))


@dataclass(frozen=True)
class Actor:
    id: UUID
    display_name: str
    role: Role
    branch_ids: frozenset[UUID]

    def has_permission(self, permission: Permission) -> bool:
        return permission in PERMISSIONS_BY_ROLE[self.role]

    def has_branch(self, branch_id: UUID) -> bool:
        return self.role is Role.OWNER or branch_id in self.branch_ids

    def require_permission(self, permission: Permission) -> None:
        if not self.has_permission(permission):
            raise NotAllowedError(f"role={self.role} lacks permission={permission}")

    def require_branch(self, branch_id: UUID) -> None:
        if not self.has_branch(branch_id):
            raise NotAllowedError(f"member_id={self.id} is not assigned to branch_id={branch_id}")


@dataclass(frozen=True)
class Context:
    session: Session
    settings: Settings
    business_id: UUID
    time_zone: ZoneInfo
    actor: Actor
    now: datetime
    # The manager or owner whose PIN came with the request and was verified.
    approver: Actor | None = None

    @property
    def today(self) -> date:
        """The business date of `now`."""
        return self.now.astimezone(self.time_zone).date()

    def find_record(self, model: type[RecordT], record_id: UUID) -> RecordT | None:
        key = (record_id, self.business_id)
        if self.session.identity_key(model, key) in self.session.identity_map:
            return self.session.get(model, key)
        statement: SelectOfScalar[RecordT] = build_select_by_id(model)
        parameters = {"id": record_id, "business_id": self.business_id}
        return self.session.exec(statement, params=parameters).first()

    def get_record(self, model: type[RecordT], record_id: UUID) -> RecordT:
        record = self.find_record(model, record_id)
        if record is None:
            raise build_not_found_error(model, record_id)
        return record

    def match_business(self, model: type[BusinessRecord]) -> ColumnElement[bool]:
        """Speed up a large scan. Given this constant, PostgreSQL evaluates the policy only once."""
        return col(model.business_id) == self.business_id

    def filter_cost(self, cost: Decimal) -> Decimal | None:
        return cost if self.actor.has_permission(Permission.VIEW_COSTS) else None

    def find_approver(self, branch_id: UUID) -> Actor | None:
        """Return the member whose PIN came with the request, who must work in `branch_id`."""
        if self.approver:
            self.approver.require_branch(branch_id)
        return self.approver

    def require_approval(self, branch_id: UUID) -> Actor | None:
        """Let a manager or owner act alone, and demand a manager PIN from anyone else."""
        approver = self.find_approver(branch_id)
        if approver is None and not self.actor.has_permission(Permission.APPROVE):
            raise ApprovalRequiredError(f"role={self.actor.role} needs a manager PIN in approval")
        return approver

    def publish_change(self, topic: Topic, branch_id: UUID | None = None) -> None:
        change = ChangeEvent(business_id=self.business_id, topic=topic, branch_id=branch_id)
        queue_change(self.session, change)
