"""Store each stock level's unit, total quantity and total cost."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"

UNIT = sa.Enum("meter", "piece", name="unit", native_enum=False, create_constraint=True, length=32)
COLUMN_NAMES = ["unit", "total_qty", "total_cost"]


def upgrade() -> None:
    op.add_column("stock_level", sa.Column("unit", UNIT))
    op.add_column("stock_level", sa.Column("total_qty", sa.Numeric()))
    op.add_column("stock_level", sa.Column("total_cost", sa.Numeric()))
    op.execute("""
        UPDATE stock_level SET (unit, total_qty, total_cost) = (
            SELECT product.unit,
                stock_level.qty + coalesce(sum(remaining_meters), 0),
                stock_level.qty * product.cost_price + coalesce(sum(remaining_meters * unit_cost), 0)
            FROM roll
            WHERE roll.business_id = stock_level.business_id
                AND roll.variant_id = stock_level.variant_id
                AND roll.branch_id = stock_level.branch_id
                AND roll.status = 'active'
        )
        FROM variant
        JOIN product ON (product.id, product.business_id) = (variant.product_id, variant.business_id)
        WHERE (variant.id, variant.business_id) = (stock_level.variant_id, stock_level.business_id)
    """)
    for name in COLUMN_NAMES:
        op.alter_column("stock_level", name, nullable=False)
    op.execute("ANALYZE stock_level")


def downgrade() -> None:
    for name in COLUMN_NAMES:
        op.drop_column("stock_level", name)
