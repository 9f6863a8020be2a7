"""Add indexes for the top items report and for the filters of rolls and slips."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_index(
        "ix_sold_line_product_id_business_date", "sold_line", ["product_id", "business_date"]
    )
    op.create_index(
        "ix_sold_line_business_id_business_date_product_id",
        "sold_line",
        ["business_id", "business_date", "product_id"],
        postgresql_include=["branch_id", "unit", "qty", "net_amount"],
    )
    op.create_index(
        "ix_roll_not_active",
        "roll",
        ["status", "sequence"],
        postgresql_where=sa.text("status <> 'active'"),
    )
    op.create_index("ix_payment_method_business_id", "payment", ["method", "business_id"])


def downgrade() -> None:
    op.drop_index("ix_sold_line_product_id_business_date")
    op.drop_index("ix_sold_line_business_id_business_date_product_id")
    op.drop_index("ix_roll_not_active")
    op.drop_index("ix_payment_method_business_id")
