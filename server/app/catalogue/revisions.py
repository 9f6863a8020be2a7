"""Gives changed variants a new revision, so that phones download those and no others.

Revisions are drawn under the business lock, so they increase in commit order.
"""

from collections.abc import Iterable
from uuid import UUID

from sqlmodel import any_, bindparam, col, text, update

from app.catalogue.models import Variant
from app.core.changes import Topic
from app.core.context import Context
from app.core.models import UUID_LIST

RENUMBER_ALL_VARIANTS = update(Variant).values(revision=text("DEFAULT"))
RENUMBER_VARIANTS = RENUMBER_ALL_VARIANTS.where(
    col(Variant.id) == any_(bindparam("variant_ids", type_=UUID_LIST))
)


def mark_variants_changed(context: Context, variant_ids: Iterable[UUID]) -> None:
    context.session.connection().execute(RENUMBER_VARIANTS, {"variant_ids": list(variant_ids)})


def mark_catalogue_changed(context: Context) -> None:
    context.session.connection().execute(RENUMBER_ALL_VARIANTS)
    context.publish_change(Topic.CATALOGUE)
