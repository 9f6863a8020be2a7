from collections.abc import Iterable
from uuid import UUID

from sqlmodel import col, select

from app.core.context import Context
from app.members.models import Member


def load_member_names(context: Context, member_ids: Iterable[UUID | None]) -> dict[UUID, str]:
    """Map `member_ids` to display names, with at most one query."""
    names = {context.actor.id: context.actor.display_name}
    if other_ids := set(member_ids) - {None, context.actor.id}:
        statement = select(Member.id, Member.display_name).where(col(Member.id).in_(other_ids))
        names.update(context.session.exec(statement).all())
    return names
