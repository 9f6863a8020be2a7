"""Store the lowercase text that the catalogue's search matches."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"

EXPRESSIONS_BY_TABLE = {
    "product": "lower(coalesce(name, '') || ' ' || coalesce(brand, '') || ' ' || coalesce(fabric_type, ''))",
    "variant": "lower(coalesce(color, '') || ' ' || coalesce(size, '') || ' ' || coalesce(barcode, ''))",
}


def upgrade() -> None:
    for table, expression in EXPRESSIONS_BY_TABLE.items():
        computed = sa.Computed(expression, persisted=True)
        op.add_column(table, sa.Column("search_text", sa.String(), computed))
        op.execute(f"ANALYZE {table}")


def downgrade() -> None:
    for table in EXPRESSIONS_BY_TABLE:
        op.drop_column(table, "search_text")
