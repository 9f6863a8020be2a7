"""Index sold lines by product, for the top items report."""

from alembic import op

revision = "0004"
down_revision = "0003"

INDEX_NAME = "ix_sold_line_product_id_business_date"


def upgrade() -> None:
    op.create_index(INDEX_NAME, "sold_line", ["product_id", "business_date"])


def downgrade() -> None:
    op.drop_index(INDEX_NAME)
