"""Create the schema."""

import sqlalchemy as sa
import sqlmodel.sql.sqltypes
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "auth_attempt",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("subject_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_attempt")),
    )
    op.execute("GRANT SELECT, INSERT, UPDATE, DELETE ON auth_attempt TO pg_database_owner")
    op.create_index(
        op.f("ix_auth_attempt_subject_hash"), "auth_attempt", ["subject_hash"], unique=False
    )
    op.create_table(
        "business",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("currency", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("time_zone", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "brand_color",
            sa.Enum(
                "indigo",
                "blue",
                "teal",
                "green",
                "rust",
                "maroon",
                "plum",
                name="brandcolor",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("discount_cap_percent", sa.Numeric(precision=6, scale=3), nullable=True),
        sa.Column("low_stock_threshold", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("payment_terms_days", sa.Integer(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_business")),
    )
    op.execute("GRANT SELECT, INSERT, UPDATE, DELETE ON business TO pg_database_owner")
    op.execute("ALTER TABLE business ENABLE ROW LEVEL SECURITY")
    op.execute(
        "CREATE POLICY business_isolation ON business USING (id = nullif(current_setting('app.business_id', true), '')::uuid)"
    )
    op.create_table(
        "audit_head",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), nullable=False),
        sa.Column("hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("signature", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["business.id"], name=op.f("fk_audit_head_business_id")
        ),
        sa.PrimaryKeyConstraint("business_id", name=op.f("pk_audit_head")),
    )
    op.execute("GRANT SELECT, INSERT, UPDATE, DELETE ON audit_head TO pg_database_owner")
    op.execute("ALTER TABLE audit_head ENABLE ROW LEVEL SECURITY")
    op.execute(
        "CREATE POLICY business_isolation ON audit_head USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid)"
    )
    op.create_table(
        "branch",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("receipt_header", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("receipt_footer", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "receipt_language",
            sa.Enum(
                "en",
                "ur",
                "hi",
                name="language",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("tax_number", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("logo_url", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("tax_rate_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["business.id"], name=op.f("fk_branch_business_id")
        ),
        sa.PrimaryKeyConstraint("id", "business_id", name=op.f("pk_branch")),
    )
    op.execute("GRANT SELECT, INSERT, UPDATE, DELETE ON branch TO pg_database_owner")
    op.execute("ALTER TABLE branch ENABLE ROW LEVEL SECURITY")
    op.execute(
        "CREATE POLICY business_isolation ON branch USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid)"
    )
    op.create_index(
        op.f("ix_branch_business_id_sequence"), "branch", ["business_id", "sequence"], unique=False
    )
    op.create_table(
        "counter",
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("value", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["business.id"], name=op.f("fk_counter_business_id")
        ),
        sa.PrimaryKeyConstraint("name", "business_id", name=op.f("pk_counter")),
    )
    op.execute("GRANT SELECT, INSERT, UPDATE, DELETE ON counter TO pg_database_owner")
    op.execute("ALTER TABLE counter ENABLE ROW LEVEL SECURITY")
    op.execute(
        "CREATE POLICY business_isolation ON counter USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid)"
    )
    op.create_table(
        "customer",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("phone", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("credit_limit", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("balance", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["business.id"], name=op.f("fk_customer_business_id")
        ),
        sa.PrimaryKeyConstraint("id", "business_id", name=op.f("pk_customer")),
    )
    op.execute("GRANT SELECT, INSERT, UPDATE, DELETE ON customer TO pg_database_owner")
    op.execute("ALTER TABLE customer ENABLE ROW LEVEL SECURITY")
    op.execute(
        "CREATE POLICY business_isolation ON customer USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid)"
    )
    op.create_index(
        op.f("ix_customer_business_id_balance_id"),
        "customer",
        ["business_id", "balance", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_customer_business_id_name_id"),
        "customer",
        ["business_id", "name", "id"],
        unique=False,
    )
    op.create_table(
        "idempotency_record",
        sa.Column("key", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("request_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("status_code", sa.Integer(), nullable=False),
        sa.Column("response_body", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["business.id"], name=op.f("fk_idempotency_record_business_id")
        ),
        sa.PrimaryKeyConstraint("key", "business_id", name=op.f("pk_idempotency_record")),
    )
    op.execute("GRANT SELECT, INSERT, UPDATE, DELETE ON idempotency_record TO pg_database_owner")
    op.execute("ALTER TABLE idempotency_record ENABLE ROW LEVEL SECURITY")
    op.execute(
        "CREATE POLICY business_isolation ON idempotency_record USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid)"
    )
    op.create_table(
        "member",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("email", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("display_name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "owner",
                "manager",
                "cashier",
                "salesperson",
                name="role",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("branch_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("password_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("pin_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.ForeignKeyConstraint(
            ["business_id"], ["business.id"], name=op.f("fk_member_business_id")
        ),
        sa.PrimaryKeyConstraint("id", "business_id", name=op.f("pk_member")),
        sa.UniqueConstraint("email", name=op.f("uq_member_email")),
    )
    op.execute("GRANT SELECT, INSERT, UPDATE, DELETE ON member TO pg_database_owner")
    op.execute("ALTER TABLE member ENABLE ROW LEVEL SECURITY")
    op.execute(
        "CREATE POLICY business_isolation ON member USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid)"
    )
    op.create_index(
        op.f("ix_member_business_id_display_name"),
        "member",
        ["business_id", "display_name"],
        unique=False,
    )
    op.create_table(
        "pending_mail",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("recipient", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("subject", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("body", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["business.id"], name=op.f("fk_pending_mail_business_id")
        ),
        sa.PrimaryKeyConstraint("id", "business_id", name=op.f("pk_pending_mail")),
    )
    op.execute("GRANT SELECT, INSERT, UPDATE, DELETE ON pending_mail TO pg_database_owner")
    op.execute("ALTER TABLE pending_mail ENABLE ROW LEVEL SECURITY")
    op.execute(
        "CREATE POLICY business_isolation ON pending_mail USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid)"
    )
    op.create_index(
        op.f("ix_pending_mail_next_attempt_at"), "pending_mail", ["next_attempt_at"], unique=False
    )
    op.create_table(
        "supplier",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("phone", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("note", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("payable", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["business.id"], name=op.f("fk_supplier_business_id")
        ),
        sa.PrimaryKeyConstraint("id", "business_id", name=op.f("pk_supplier")),
    )
    op.execute("GRANT SELECT, INSERT, UPDATE, DELETE ON supplier TO pg_database_owner")
    op.execute("ALTER TABLE supplier ENABLE ROW LEVEL SECURITY")
    op.execute(
        "CREATE POLICY business_isolation ON supplier USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid)"
    )
    op.create_index(
        op.f("ix_supplier_business_id_name_id"),
        "supplier",
        ["business_id", "name", "id"],
        unique=False,
    )
    op.create_table(
        "tax_rate",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("percent", sa.Numeric(precision=6, scale=3), nullable=False),
        sa.Column("inclusive", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["business.id"], name=op.f("fk_tax_rate_business_id")
        ),
        sa.PrimaryKeyConstraint("id", "business_id", name=op.f("pk_tax_rate")),
    )
    op.execute("GRANT SELECT, INSERT, UPDATE, DELETE ON tax_rate TO pg_database_owner")
    op.execute("ALTER TABLE tax_rate ENABLE ROW LEVEL SECURITY")
    op.execute(
        "CREATE POLICY business_isolation ON tax_rate USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid)"
    )
    op.create_index(
        op.f("ix_tax_rate_business_id_name"), "tax_rate", ["business_id", "name"], unique=False
    )
    op.create_table(
        "audit_event",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), nullable=False),
        sa.Column("actor", sa.Uuid(), nullable=False),
        sa.Column("action", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("entity", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("entity_id", sa.Uuid(), nullable=False),
        sa.Column("payload", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("prev_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.ForeignKeyConstraint(
            ["actor", "business_id"],
            ["member.id", "member.business_id"],
            name=op.f("fk_audit_event_actor"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["business.id"], name=op.f("fk_audit_event_business_id")
        ),
        sa.PrimaryKeyConstraint("id", "business_id", name=op.f("pk_audit_event")),
        sa.UniqueConstraint(
            "business_id", "sequence", name=op.f("uq_audit_event_business_id_sequence")
        ),
        info={"append_only": True},
    )
    op.execute("GRANT SELECT, INSERT ON audit_event TO pg_database_owner")
    op.execute("ALTER TABLE audit_event ENABLE ROW LEVEL SECURITY")
    op.execute(
        "CREATE POLICY business_isolation ON audit_event USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid)"
    )
    op.create_index(op.f("ix_audit_event_actor_at"), "audit_event", ["actor", "at"], unique=False)
    op.create_index(
        op.f("ix_audit_event_business_id_at_sequence"),
        "audit_event",
        ["business_id", "at", "sequence"],
        unique=False,
    )
    op.create_index(op.f("ix_audit_event_entity_at"), "audit_event", ["entity", "at"], unique=False)
    op.create_table(
        "device",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("token", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("collected_sequence", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["business.id"], name=op.f("fk_device_business_id")
        ),
        sa.ForeignKeyConstraint(
            ["member_id", "business_id"],
            ["member.id", "member.business_id"],
            name=op.f("fk_device_member_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", "business_id", name=op.f("pk_device")),
        sa.UniqueConstraint("token", "member_id", name=op.f("uq_device_token_member_id")),
    )
    op.execute("GRANT SELECT, INSERT, UPDATE, DELETE ON device TO pg_database_owner")
    op.execute("ALTER TABLE device ENABLE ROW LEVEL SECURITY")
    op.execute(
        "CREATE POLICY business_isolation ON device USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid)"
    )
    op.create_table(
        "invite",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("email", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "owner",
                "manager",
                "cashier",
                "salesperson",
                name="role",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("branch_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["business.id"], name=op.f("fk_invite_business_id")
        ),
        sa.ForeignKeyConstraint(
            ["created_by", "business_id"],
            ["member.id", "member.business_id"],
            name=op.f("fk_invite_created_by"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", "business_id", name=op.f("pk_invite")),
        sa.UniqueConstraint("business_id", "email", name=op.f("uq_invite_business_id_email")),
        sa.UniqueConstraint("code_hash", name=op.f("uq_invite_code_hash")),
    )
    op.execute("GRANT SELECT, INSERT, UPDATE, DELETE ON invite TO pg_database_owner")
    op.execute("ALTER TABLE invite ENABLE ROW LEVEL SECURITY")
    op.execute(
        "CREATE POLICY business_isolation ON invite USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid)"
    )
    op.create_table(
        "logo",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("png", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["branch_id", "business_id"],
            ["branch.id", "branch.business_id"],
            name=op.f("fk_logo_branch_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(["business_id"], ["business.id"], name=op.f("fk_logo_business_id")),
        sa.PrimaryKeyConstraint("id", "business_id", name=op.f("pk_logo")),
    )
    op.execute("GRANT SELECT, INSERT, UPDATE, DELETE ON logo TO pg_database_owner")
    op.execute("ALTER TABLE logo ENABLE ROW LEVEL SECURITY")
    op.execute(
        "CREATE POLICY business_isolation ON logo USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid)"
    )
    op.create_index(
        op.f("ix_logo_business_id_branch_id"), "logo", ["business_id", "branch_id"], unique=False
    )
    op.create_table(
        "password_reset",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["business.id"], name=op.f("fk_password_reset_business_id")
        ),
        sa.ForeignKeyConstraint(
            ["member_id", "business_id"],
            ["member.id", "member.business_id"],
            name=op.f("fk_password_reset_member_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", "business_id", name=op.f("pk_password_reset")),
    )
    op.execute("GRANT SELECT, INSERT, UPDATE, DELETE ON password_reset TO pg_database_owner")
    op.execute("ALTER TABLE password_reset ENABLE ROW LEVEL SECURITY")
    op.execute(
        "CREATE POLICY business_isolation ON password_reset USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid)"
    )
    op.create_index(
        op.f("ix_password_reset_member_id"), "password_reset", ["member_id"], unique=False
    )
    op.create_table(
        "product",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("fabric_type", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("brand", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "unit",
            sa.Enum(
                "meter", "piece", name="unit", native_enum=False, create_constraint=True, length=32
            ),
            nullable=False,
        ),
        sa.Column("cost_price", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("base_price", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("tax_rate_id", sa.Uuid(), nullable=True),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["business.id"], name=op.f("fk_product_business_id")
        ),
        sa.ForeignKeyConstraint(
            ["tax_rate_id", "business_id"],
            ["tax_rate.id", "tax_rate.business_id"],
            name=op.f("fk_product_tax_rate_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", "business_id", name=op.f("pk_product")),
    )
    op.execute("GRANT SELECT, INSERT, UPDATE, DELETE ON product TO pg_database_owner")
    op.execute("ALTER TABLE product ENABLE ROW LEVEL SECURITY")
    op.execute(
        "CREATE POLICY business_isolation ON product USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid)"
    )
    op.create_index(
        op.f("ix_product_business_id_name_id"),
        "product",
        ["business_id", "name", "id"],
        unique=False,
    )
    op.create_table(
        "purchase_order",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("supplier_id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "sent",
                "partial",
                "received",
                "cancelled",
                name="purchaseorderstatus",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("is_closed", sa.Boolean(), nullable=False),
        sa.Column("note", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("line_count", sa.Integer(), nullable=False),
        sa.Column("total", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["branch_id", "business_id"],
            ["branch.id", "branch.business_id"],
            name=op.f("fk_purchase_order_branch_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["business.id"], name=op.f("fk_purchase_order_business_id")
        ),
        sa.ForeignKeyConstraint(
            ["supplier_id", "business_id"],
            ["supplier.id", "supplier.business_id"],
            name=op.f("fk_purchase_order_supplier_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", "business_id", name=op.f("pk_purchase_order")),
        sa.UniqueConstraint(
            "business_id", "number", name=op.f("uq_purchase_order_business_id_number")
        ),
    )
    op.execute("GRANT SELECT, INSERT, UPDATE, DELETE ON purchase_order TO pg_database_owner")
    op.execute("ALTER TABLE purchase_order ENABLE ROW LEVEL SECURITY")
    op.execute(
        "CREATE POLICY business_isolation ON purchase_order USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid)"
    )
    op.create_index(
        op.f("ix_purchase_order_branch_id_number"),
        "purchase_order",
        ["branch_id", "number"],
        unique=False,
    )
    op.create_index(
        op.f("ix_purchase_order_supplier_id_number"),
        "purchase_order",
        ["supplier_id", "number"],
        unique=False,
    )
    op.create_table(
        "shift",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("cashier_uid", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "closed",
                "approved",
                name="shiftstatus",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("opening_float", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("expected_float", sa.Numeric(precision=16, scale=2), nullable=True),
        sa.Column("opened_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("business_date", sa.Date(), nullable=False),
        sa.Column("closed_by", sa.Uuid(), nullable=True),
        sa.Column("closed_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("closing_totals", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.Column("expected_cash", sa.Numeric(precision=16, scale=2), nullable=True),
        sa.Column("counted_cash", sa.Numeric(precision=16, scale=2), nullable=True),
        sa.Column("cash_difference", sa.Numeric(precision=16, scale=2), nullable=True),
        sa.Column("retained_cash", sa.Numeric(precision=16, scale=2), nullable=True),
        sa.Column("approved_by", sa.Uuid(), nullable=True),
        sa.Column("approved_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["branch_id", "business_id"],
            ["branch.id", "branch.business_id"],
            name=op.f("fk_shift_branch_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["business.id"], name=op.f("fk_shift_business_id")
        ),
        sa.ForeignKeyConstraint(
            ["cashier_uid", "business_id"],
            ["member.id", "member.business_id"],
            name=op.f("fk_shift_cashier_uid"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", "business_id", name=op.f("pk_shift")),
    )
    op.execute("GRANT SELECT, INSERT, UPDATE, DELETE ON shift TO pg_database_owner")
    op.execute("ALTER TABLE shift ENABLE ROW LEVEL SECURITY")
    op.execute(
        "CREATE POLICY business_isolation ON shift USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid)"
    )
    op.create_index(
        op.f("ix_shift_branch_id_closed_at"), "shift", ["branch_id", "closed_at"], unique=False
    )
    op.create_index(
        op.f("ix_shift_branch_id_sequence"), "shift", ["branch_id", "sequence"], unique=False
    )
    op.create_index(
        op.f("ix_shift_business_id_business_date"),
        "shift",
        ["business_id", "business_date"],
        unique=False,
    )
    op.create_index(
        op.f("ix_shift_business_id_sequence"), "shift", ["business_id", "sequence"], unique=False
    )
    op.create_index(
        op.f("ix_shift_business_id_status_sequence"),
        "shift",
        ["business_id", "status", "sequence"],
        unique=False,
    )
    op.create_index(
        "uq_shift_open",
        "shift",
        ["branch_id", "cashier_uid"],
        unique=True,
        postgresql_where=sa.text("closed_at IS NULL"),
    )
    op.create_table(
        "sign_in",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("token_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("previous_token_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["business.id"], name=op.f("fk_sign_in_business_id")
        ),
        sa.ForeignKeyConstraint(
            ["member_id", "business_id"],
            ["member.id", "member.business_id"],
            name=op.f("fk_sign_in_member_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", "business_id", name=op.f("pk_sign_in")),
        sa.UniqueConstraint("previous_token_hash", name=op.f("uq_sign_in_previous_token_hash")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_sign_in_token_hash")),
    )
    op.execute("GRANT SELECT, INSERT, UPDATE, DELETE ON sign_in TO pg_database_owner")
    op.execute("ALTER TABLE sign_in ENABLE ROW LEVEL SECURITY")
    op.execute(
        "CREATE POLICY business_isolation ON sign_in USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid)"
    )
    op.create_index(op.f("ix_sign_in_member_id"), "sign_in", ["member_id"], unique=False)
    op.create_table(
        "stocktake",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "posted",
                "cancelled",
                name="stocktakestatus",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("started_by", sa.Uuid(), nullable=False),
        sa.Column("started_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("closed_by", sa.Uuid(), nullable=True),
        sa.Column("closed_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("uncounted_count", sa.Integer(), nullable=True),
        sa.Column("counted_count", sa.Integer(), nullable=False),
        sa.Column("difference_count", sa.Integer(), nullable=False),
        sa.Column("difference_value", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.ForeignKeyConstraint(
            ["branch_id", "business_id"],
            ["branch.id", "branch.business_id"],
            name=op.f("fk_stocktake_branch_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["business.id"], name=op.f("fk_stocktake_business_id")
        ),
        sa.PrimaryKeyConstraint("id", "business_id", name=op.f("pk_stocktake")),
        sa.UniqueConstraint("business_id", "number", name=op.f("uq_stocktake_business_id_number")),
    )
    op.execute("GRANT SELECT, INSERT, UPDATE, DELETE ON stocktake TO pg_database_owner")
    op.execute("ALTER TABLE stocktake ENABLE ROW LEVEL SECURITY")
    op.execute(
        "CREATE POLICY business_isolation ON stocktake USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid)"
    )
    op.create_index(
        op.f("ix_stocktake_branch_id_number"), "stocktake", ["branch_id", "number"], unique=False
    )
    op.create_index(
        "ix_stocktake_open",
        "stocktake",
        ["branch_id"],
        unique=True,
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_table(
        "transfer",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("from_branch", sa.Uuid(), nullable=False),
        sa.Column("to_branch", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "sent",
                "received",
                "cancelled",
                name="transferstatus",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("note", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("sent_by", sa.Uuid(), nullable=True),
        sa.Column("sent_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("closed_by", sa.Uuid(), nullable=True),
        sa.Column("closed_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.CheckConstraint("from_branch <> to_branch", name=op.f("ck_transfer_branches")),
        sa.ForeignKeyConstraint(
            ["business_id"], ["business.id"], name=op.f("fk_transfer_business_id")
        ),
        sa.ForeignKeyConstraint(
            ["from_branch", "business_id"],
            ["branch.id", "branch.business_id"],
            name=op.f("fk_transfer_from_branch"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["to_branch", "business_id"],
            ["branch.id", "branch.business_id"],
            name=op.f("fk_transfer_to_branch"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", "business_id", name=op.f("pk_transfer")),
        sa.UniqueConstraint("business_id", "number", name=op.f("uq_transfer_business_id_number")),
    )
    op.execute("GRANT SELECT, INSERT, UPDATE, DELETE ON transfer TO pg_database_owner")
    op.execute("ALTER TABLE transfer ENABLE ROW LEVEL SECURITY")
    op.execute(
        "CREATE POLICY business_isolation ON transfer USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid)"
    )
    op.create_index(
        op.f("ix_transfer_from_branch_status"), "transfer", ["from_branch", "status"], unique=False
    )
    op.create_index(
        op.f("ix_transfer_to_branch_status"), "transfer", ["to_branch", "status"], unique=False
    )
    op.create_table(
        "unpaid_charge",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("charge_date", sa.Date(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["business.id"], name=op.f("fk_unpaid_charge_business_id")
        ),
        sa.ForeignKeyConstraint(
            ["customer_id", "business_id"],
            ["customer.id", "customer.business_id"],
            name=op.f("fk_unpaid_charge_customer_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", "business_id", name=op.f("pk_unpaid_charge")),
    )
    op.execute("GRANT SELECT, INSERT, UPDATE, DELETE ON unpaid_charge TO pg_database_owner")
    op.execute("ALTER TABLE unpaid_charge ENABLE ROW LEVEL SECURITY")
    op.execute(
        "CREATE POLICY business_isolation ON unpaid_charge USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid)"
    )
    op.create_index(
        op.f("ix_unpaid_charge_business_id_due_date"),
        "unpaid_charge",
        ["business_id", "due_date"],
        unique=False,
    )
    op.create_index(
        op.f("ix_unpaid_charge_customer_id_due_date"),
        "unpaid_charge",
        ["customer_id", "due_date"],
        unique=False,
    )
    op.create_table(
        "cash_movement",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "paid_in",
                "paid_out",
                "bank_deposit",
                "expense",
                "supplier_payment",
                name="cashmovementkind",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("amount", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("reason", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("source_id", sa.Uuid(), nullable=True),
        sa.Column("reversed_movement_id", sa.Uuid(), nullable=True),
        sa.Column("is_after_close", sa.Boolean(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("shift_id", sa.Uuid(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("approved_by", sa.Uuid(), nullable=True),
        sa.Column("at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("business_date", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["branch_id", "business_id"],
            ["branch.id", "branch.business_id"],
            name=op.f("fk_cash_movement_branch_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["business.id"], name=op.f("fk_cash_movement_business_id")
        ),
        sa.ForeignKeyConstraint(
            ["created_by", "business_id"],
            ["member.id", "member.business_id"],
            name=op.f("fk_cash_movement_created_by"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["shift_id", "business_id"],
            ["shift.id", "shift.business_id"],
            name=op.f("fk_cash_movement_shift_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", "business_id", name=op.f("pk_cash_movement")),
        sa.UniqueConstraint(
            "reversed_movement_id",
            "business_id",
            name=op.f("uq_cash_movement_reversed_movement_id_business_id"),
        ),
        info={"append_only": True},
    )
    op.execute("GRANT SELECT, INSERT ON cash_movement TO pg_database_owner")
    op.execute("ALTER TABLE cash_movement ENABLE ROW LEVEL SECURITY")
    op.execute(
        "CREATE POLICY business_isolation ON cash_movement USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid)"
    )
    op.create_index(
        op.f("ix_cash_movement_business_id_business_date"),
        "cash_movement",
        ["business_id", "business_date"],
        unique=False,
    )
    op.create_index(
        op.f("ix_cash_movement_shift_id_sequence"),
        "cash_movement",
        ["shift_id", "sequence"],
        unique=False,
    )
    op.create_index(
        op.f("ix_cash_movement_source_id"), "cash_movement", ["source_id"], unique=False
    )
    op.create_table(
        "correction",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "repayment",
                "opening_balance",
                "opening_payable",
                "supplier_payment",
                "cash_movement",
                "goods_receipt",
                name="correctionkind",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("original_id", sa.Uuid(), nullable=False),
        sa.Column("replacement_id", sa.Uuid(), nullable=True),
        sa.Column("subject", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("old_amount", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("new_amount", sa.Numeric(precision=16, scale=2), nullable=True),
        sa.Column("reason", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=True),
        sa.Column("shift_id", sa.Uuid(), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("business_date", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["branch_id", "business_id"],
            ["branch.id", "branch.business_id"],
            name=op.f("fk_correction_branch_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["business.id"], name=op.f("fk_correction_business_id")
        ),
        sa.ForeignKeyConstraint(
            ["shift_id", "business_id"],
            ["shift.id", "shift.business_id"],
            name=op.f("fk_correction_shift_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", "business_id", name=op.f("pk_correction")),
        sa.UniqueConstraint(
            "original_id", "business_id", name=op.f("uq_correction_original_id_business_id")
        ),
        info={"append_only": True},
    )
    op.execute("GRANT SELECT, INSERT ON correction TO pg_database_owner")
    op.execute("ALTER TABLE correction ENABLE ROW LEVEL SECURITY")
    op.execute(
        "CREATE POLICY business_isolation ON correction USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid)"
    )
    op.create_index(
        op.f("ix_correction_business_id_business_date"),
        "correction",
        ["business_id", "business_date"],
        unique=False,
    )
    op.create_index(
        op.f("ix_correction_replacement_id"), "correction", ["replacement_id"], unique=False
    )
    op.create_index(op.f("ix_correction_shift_id"), "correction", ["shift_id"], unique=False)
    op.create_table(
        "expense",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "rent",
                "salary",
                "utilities",
                "transport",
                "other",
                name="expensecategory",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("amount", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("note", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("paid_from_drawer", sa.Boolean(), nullable=False),
        sa.Column("shift_id", sa.Uuid(), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("deleted_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["branch_id", "business_id"],
            ["branch.id", "branch.business_id"],
            name=op.f("fk_expense_branch_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["business.id"], name=op.f("fk_expense_business_id")
        ),
        sa.ForeignKeyConstraint(
            ["created_by", "business_id"],
            ["member.id", "member.business_id"],
            name=op.f("fk_expense_created_by"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["shift_id", "business_id"],
            ["shift.id", "shift.business_id"],
            name=op.f("fk_expense_shift_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", "business_id", name=op.f("pk_expense")),
    )
    op.execute("GRANT SELECT, INSERT, UPDATE, DELETE ON expense TO pg_database_owner")
    op.execute("ALTER TABLE expense ENABLE ROW LEVEL SECURITY")
    op.execute(
        "CREATE POLICY business_isolation ON expense USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid)"
    )
    op.create_index(
        op.f("ix_expense_branch_id_date_sequence"),
        "expense",
        ["branch_id", "date", "sequence"],
        unique=False,
    )
    op.create_index(
        op.f("ix_expense_business_id_date_sequence"),
        "expense",
        ["business_id", "date", "sequence"],
        unique=False,
    )
    op.create_table(
        "goods_receipt",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("supplier_id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("po_id", sa.Uuid(), nullable=True),
        sa.Column("reference", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("total", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("received_by", sa.Uuid(), nullable=False),
        sa.Column("at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["branch_id", "business_id"],
            ["branch.id", "branch.business_id"],
            name=op.f("fk_goods_receipt_branch_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["business.id"], name=op.f("fk_goods_receipt_business_id")
        ),
        sa.ForeignKeyConstraint(
            ["po_id", "business_id"],
            ["purchase_order.id", "purchase_order.business_id"],
            name=op.f("fk_goods_receipt_po_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["supplier_id", "business_id"],
            ["supplier.id", "supplier.business_id"],
            name=op.f("fk_goods_receipt_supplier_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", "business_id", name=op.f("pk_goods_receipt")),
        sa.UniqueConstraint(
            "business_id",
            "number",
            "revision",
            name=op.f("uq_goods_receipt_business_id_number_revision"),
        ),
        info={"append_only": True},
    )
    op.execute("GRANT SELECT, INSERT ON goods_receipt TO pg_database_owner")
    op.execute("ALTER TABLE goods_receipt ENABLE ROW LEVEL SECURITY")
    op.execute(
        "CREATE POLICY business_isolation ON goods_receipt USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid)"
    )
    op.create_index(
        op.f("ix_goods_receipt_branch_id_number_revision"),
        "goods_receipt",
        ["branch_id", "number", "revision"],
        unique=False,
    )
    op.create_index(op.f("ix_goods_receipt_po_id"), "goods_receipt", ["po_id"], unique=False)
    op.create_index(
        op.f("ix_goods_receipt_supplier_id_number_revision"),
        "goods_receipt",
        ["supplier_id", "number", "revision"],
        unique=False,
    )
    op.create_table(
        "slip",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "settled",
                "voided",
                "cancelled",
                name="slipstatus",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("customer_id", sa.Uuid(), nullable=True),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("discount", sa.Numeric(precision=16, scale=2), nullable=True),
        sa.Column("discount_percent", sa.Numeric(precision=6, scale=3), nullable=True),
        sa.Column("target_total", sa.Numeric(precision=16, scale=2), nullable=True),
        sa.Column("subtotal", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("discount_total", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("tax_total", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("total", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("business_date", sa.Date(), nullable=False),
        sa.Column("settled_by", sa.Uuid(), nullable=True),
        sa.Column("settled_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("shift_id", sa.Uuid(), nullable=True),
        sa.Column("approved_by", sa.Uuid(), nullable=True),
        sa.Column("customer_balance", sa.Numeric(precision=16, scale=2), nullable=True),
        sa.Column("cancelled_by", sa.Uuid(), nullable=True),
        sa.Column("cancelled_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("cancel_reason", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.ForeignKeyConstraint(
            ["branch_id", "business_id"],
            ["branch.id", "branch.business_id"],
            name=op.f("fk_slip_branch_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(["business_id"], ["business.id"], name=op.f("fk_slip_business_id")),
        sa.ForeignKeyConstraint(
            ["created_by", "business_id"],
            ["member.id", "member.business_id"],
            name=op.f("fk_slip_created_by"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["customer_id", "business_id"],
            ["customer.id", "customer.business_id"],
            name=op.f("fk_slip_customer_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["shift_id", "business_id"],
            ["shift.id", "shift.business_id"],
            name=op.f("fk_slip_shift_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", "business_id", name=op.f("pk_slip")),
        sa.UniqueConstraint("number", "branch_id", name=op.f("uq_slip_number_branch_id")),
    )
    op.execute("GRANT SELECT, INSERT, UPDATE, DELETE ON slip TO pg_database_owner")
    op.execute("ALTER TABLE slip ENABLE ROW LEVEL SECURITY")
    op.execute(
        "CREATE POLICY business_isolation ON slip USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid)"
    )
    op.create_index(
        "ix_slip_approved",
        "slip",
        ["business_date"],
        unique=False,
        postgresql_where=sa.text("approved_by IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_slip_branch_id_status_sequence"),
        "slip",
        ["branch_id", "status", "sequence"],
        unique=False,
    )
    op.create_index(
        op.f("ix_slip_business_id_business_date_sequence"),
        "slip",
        ["business_id", "business_date", "sequence"],
        unique=False,
    )
    op.create_index(
        op.f("ix_slip_business_id_sequence"), "slip", ["business_id", "sequence"], unique=False
    )
    op.create_index(
        "ix_slip_cancelled",
        "slip",
        ["business_date"],
        unique=False,
        postgresql_where=sa.text("cancelled_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_slip_created_by_sequence"), "slip", ["created_by", "sequence"], unique=False
    )
    op.create_index(
        op.f("ix_slip_customer_id_sequence"), "slip", ["customer_id", "sequence"], unique=False
    )
    op.create_index(
        "ix_slip_discounted",
        "slip",
        ["business_date"],
        unique=False,
        postgresql_where=sa.text("discount_total > 0"),
    )
    op.create_index(
        op.f("ix_slip_status_business_id_sequence"),
        "slip",
        ["status", "business_id", "sequence"],
        unique=False,
    )
    op.create_table(
        "variant",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("revision", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("size", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("color", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("swatch_color", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("barcode", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("low_stock_threshold", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["business.id"], name=op.f("fk_variant_business_id")
        ),
        sa.ForeignKeyConstraint(
            ["product_id", "business_id"],
            ["product.id", "product.business_id"],
            name=op.f("fk_variant_product_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", "business_id", name=op.f("pk_variant")),
        sa.UniqueConstraint(
            "barcode",
            "business_id",
            deferrable=True,
            initially="DEFERRED",
            name=op.f("uq_variant_barcode_business_id"),
        ),
    )
    op.execute("GRANT SELECT, INSERT, UPDATE, DELETE ON variant TO pg_database_owner")
    op.execute("ALTER TABLE variant ENABLE ROW LEVEL SECURITY")
    op.execute(
        "CREATE POLICY business_isolation ON variant USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid)"
    )
    op.create_index(
        op.f("ix_variant_business_id_revision"),
        "variant",
        ["business_id", "revision"],
        unique=False,
    )
    op.create_index(op.f("ix_variant_product_id"), "variant", ["product_id"], unique=False)
    op.create_table(
        "branch_price",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("variant_id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("price", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.ForeignKeyConstraint(
            ["branch_id", "business_id"],
            ["branch.id", "branch.business_id"],
            name=op.f("fk_branch_price_branch_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["business.id"], name=op.f("fk_branch_price_business_id")
        ),
        sa.ForeignKeyConstraint(
            ["variant_id", "business_id"],
            ["variant.id", "variant.business_id"],
            name=op.f("fk_branch_price_variant_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", "business_id", name=op.f("pk_branch_price")),
        sa.UniqueConstraint(
            "variant_id", "branch_id", name=op.f("uq_branch_price_variant_id_branch_id")
        ),
    )
    op.execute("GRANT SELECT, INSERT, UPDATE, DELETE ON branch_price TO pg_database_owner")
    op.execute("ALTER TABLE branch_price ENABLE ROW LEVEL SECURITY")
    op.execute(
        "CREATE POLICY business_isolation ON branch_price USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid)"
    )
    op.create_table(
        "ledger_entry",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "charge",
                "repayment",
                "reversal",
                name="ledgerentrytype",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("balance_change", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("balance_after", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("original_id", sa.Uuid(), nullable=True),
        sa.Column("branch_id", sa.Uuid(), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("business_date", sa.Date(), nullable=False),
        sa.Column("slip_id", sa.Uuid(), nullable=True),
        sa.Column("slip_number", sa.Integer(), nullable=True),
        sa.Column("due_date", sa.Date(), nullable=True),
        sa.Column("receipt_number", sa.Integer(), nullable=True),
        sa.Column(
            "method",
            sa.Enum(
                "cash",
                "card",
                "bank_transfer",
                "ledger",
                name="paymentmethod",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("card_ref", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("shift_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["branch_id", "business_id"],
            ["branch.id", "branch.business_id"],
            name=op.f("fk_ledger_entry_branch_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["business.id"], name=op.f("fk_ledger_entry_business_id")
        ),
        sa.ForeignKeyConstraint(
            ["customer_id", "business_id"],
            ["customer.id", "customer.business_id"],
            name=op.f("fk_ledger_entry_customer_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["original_id", "business_id"],
            ["ledger_entry.id", "ledger_entry.business_id"],
            name=op.f("fk_ledger_entry_original_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["shift_id", "business_id"],
            ["shift.id", "shift.business_id"],
            name=op.f("fk_ledger_entry_shift_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["slip_id", "business_id"],
            ["slip.id", "slip.business_id"],
            name=op.f("fk_ledger_entry_slip_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", "business_id", name=op.f("pk_ledger_entry")),
        info={"append_only": True},
    )
    op.execute("GRANT SELECT, INSERT ON ledger_entry TO pg_database_owner")
    op.execute("ALTER TABLE ledger_entry ENABLE ROW LEVEL SECURITY")
    op.execute(
        "CREATE POLICY business_isolation ON ledger_entry USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid)"
    )
    op.create_index(
        op.f("ix_ledger_entry_customer_id_business_date_sequence"),
        "ledger_entry",
        ["customer_id", "business_date", "sequence"],
        unique=False,
    )
    op.create_index(op.f("ix_ledger_entry_slip_id"), "ledger_entry", ["slip_id"], unique=False)
    op.create_table(
        "notification",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("title", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("body", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("branch_name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("variant_id", sa.Uuid(), nullable=False),
        sa.Column("item_name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "unit",
            sa.Enum(
                "meter", "piece", name="unit", native_enum=False, create_constraint=True, length=32
            ),
            nullable=False,
        ),
        sa.Column("qty", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("business_date", sa.Date(), nullable=False),
        sa.Column("sent_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("read_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["branch_id", "business_id"],
            ["branch.id", "branch.business_id"],
            name=op.f("fk_notification_branch_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["business.id"], name=op.f("fk_notification_business_id")
        ),
        sa.ForeignKeyConstraint(
            ["member_id", "business_id"],
            ["member.id", "member.business_id"],
            name=op.f("fk_notification_member_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["variant_id", "business_id"],
            ["variant.id", "variant.business_id"],
            name=op.f("fk_notification_variant_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", "business_id", name=op.f("pk_notification")),
        sa.UniqueConstraint(
            "variant_id",
            "branch_id",
            "business_date",
            "member_id",
            name=op.f("uq_notification_variant_id_branch_id_business_date_member_id"),
        ),
    )
    op.execute("GRANT SELECT, INSERT, UPDATE, DELETE ON notification TO pg_database_owner")
    op.execute("ALTER TABLE notification ENABLE ROW LEVEL SECURITY")
    op.execute(
        "CREATE POLICY business_isolation ON notification USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid)"
    )
    op.create_index(
        op.f("ix_notification_member_id_sequence"),
        "notification",
        ["member_id", "sequence"],
        unique=False,
    )
    op.create_index(
        "ix_notification_unsent",
        "notification",
        ["sequence"],
        unique=False,
        postgresql_where=sa.text("sent_at IS NULL"),
    )
    op.create_table(
        "purchase_order_line",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("variant_id", sa.Uuid(), nullable=False),
        sa.Column("qty", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("cost", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("received_qty", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["business.id"], name=op.f("fk_purchase_order_line_business_id")
        ),
        sa.ForeignKeyConstraint(
            ["order_id", "business_id"],
            ["purchase_order.id", "purchase_order.business_id"],
            name=op.f("fk_purchase_order_line_order_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["variant_id", "business_id"],
            ["variant.id", "variant.business_id"],
            name=op.f("fk_purchase_order_line_variant_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", "business_id", name=op.f("pk_purchase_order_line")),
    )
    op.execute("GRANT SELECT, INSERT, UPDATE, DELETE ON purchase_order_line TO pg_database_owner")
    op.execute("ALTER TABLE purchase_order_line ENABLE ROW LEVEL SECURITY")
    op.execute(
        "CREATE POLICY business_isolation ON purchase_order_line USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid)"
    )
    op.create_index(
        op.f("ix_purchase_order_line_order_id_position"),
        "purchase_order_line",
        ["order_id", "position"],
        unique=False,
    )
    op.create_table(
        "reversal",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "void",
                "return",
                name="reversalkind",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("slip_id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("selling_branch_id", sa.Uuid(), nullable=False),
        sa.Column("shift_id", sa.Uuid(), nullable=True),
        sa.Column("reason", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("total", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("customer_balance", sa.Numeric(precision=16, scale=2), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("approved_by", sa.Uuid(), nullable=True),
        sa.Column("at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("business_date", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["branch_id", "business_id"],
            ["branch.id", "branch.business_id"],
            name=op.f("fk_reversal_branch_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["business.id"], name=op.f("fk_reversal_business_id")
        ),
        sa.ForeignKeyConstraint(
            ["created_by", "business_id"],
            ["member.id", "member.business_id"],
            name=op.f("fk_reversal_created_by"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["selling_branch_id", "business_id"],
            ["branch.id", "branch.business_id"],
            name=op.f("fk_reversal_selling_branch_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["shift_id", "business_id"],
            ["shift.id", "shift.business_id"],
            name=op.f("fk_reversal_shift_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["slip_id", "business_id"],
            ["slip.id", "slip.business_id"],
            name=op.f("fk_reversal_slip_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", "business_id", name=op.f("pk_reversal")),
        sa.UniqueConstraint("number", "branch_id", name=op.f("uq_reversal_number_branch_id")),
        info={"append_only": True},
    )
    op.execute("GRANT SELECT, INSERT ON reversal TO pg_database_owner")
    op.execute("ALTER TABLE reversal ENABLE ROW LEVEL SECURITY")
    op.execute(
        "CREATE POLICY business_isolation ON reversal USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid)"
    )
    op.create_index(op.f("ix_reversal_slip_id"), "reversal", ["slip_id"], unique=False)
    op.create_table(
        "roll",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("variant_id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("roll_no", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("barcode", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("initial_meters", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("remaining_meters", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "active",
                "depleted",
                "inTransit",
                name="rollstatus",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("unit_cost", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("dye_lot", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("parent_roll_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.CheckConstraint("remaining_meters >= 0", name=op.f("ck_roll_remaining_meters")),
        sa.ForeignKeyConstraint(
            ["branch_id", "business_id"],
            ["branch.id", "branch.business_id"],
            name=op.f("fk_roll_branch_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(["business_id"], ["business.id"], name=op.f("fk_roll_business_id")),
        sa.ForeignKeyConstraint(
            ["parent_roll_id", "business_id"],
            ["roll.id", "roll.business_id"],
            name=op.f("fk_roll_parent_roll_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["variant_id", "business_id"],
            ["variant.id", "variant.business_id"],
            name=op.f("fk_roll_variant_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", "business_id", name=op.f("pk_roll")),
        sa.UniqueConstraint("barcode", "business_id", name=op.f("uq_roll_barcode_business_id")),
        sa.UniqueConstraint("roll_no", "business_id", name=op.f("uq_roll_roll_no_business_id")),
    )
    op.execute("GRANT SELECT, INSERT, UPDATE, DELETE ON roll TO pg_database_owner")
    op.execute("ALTER TABLE roll ENABLE ROW LEVEL SECURITY")
    op.execute(
        "CREATE POLICY business_isolation ON roll USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid)"
    )
    op.create_index(
        op.f("ix_roll_branch_id_sequence"), "roll", ["branch_id", "sequence"], unique=False
    )
    op.create_index(
        op.f("ix_roll_sequence_business_id"), "roll", ["sequence", "business_id"], unique=False
    )
    op.create_index(
        op.f("ix_roll_variant_id_branch_id"), "roll", ["variant_id", "branch_id"], unique=False
    )
    op.create_table(
        "sold_line",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "sale",
                "reversal",
                "cost_correction",
                name="soldlinekind",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("slip_id", sa.Uuid(), nullable=True),
        sa.Column("slip_line_id", sa.Uuid(), nullable=True),
        sa.Column("slip_count", sa.Integer(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=True),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("variant_id", sa.Uuid(), nullable=False),
        sa.Column(
            "unit",
            sa.Enum(
                "meter", "piece", name="unit", native_enum=False, create_constraint=True, length=32
            ),
            nullable=False,
        ),
        sa.Column("qty", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("net_amount", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("discount", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("tax_percent", sa.Numeric(precision=6, scale=3), nullable=False),
        sa.Column("tax", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("cost", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("business_date", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["business.id"], name=op.f("fk_sold_line_business_id")
        ),
        sa.ForeignKeyConstraint(
            ["slip_id", "business_id"],
            ["slip.id", "slip.business_id"],
            name=op.f("fk_sold_line_slip_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", "business_id", name=op.f("pk_sold_line")),
        info={"append_only": True},
    )
    op.execute("GRANT SELECT, INSERT ON sold_line TO pg_database_owner")
    op.execute("ALTER TABLE sold_line ENABLE ROW LEVEL SECURITY")
    op.execute(
        "CREATE POLICY business_isolation ON sold_line USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid)"
    )
    op.create_index(
        op.f("ix_sold_line_business_id_business_date"),
        "sold_line",
        ["business_id", "business_date"],
        unique=False,
    )
    op.create_table(
        "stock_level",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("variant_id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("qty", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("is_low", sa.Boolean(), nullable=False),
        sa.CheckConstraint("qty >= 0", name=op.f("ck_stock_level_qty")),
        sa.ForeignKeyConstraint(
            ["branch_id", "business_id"],
            ["branch.id", "branch.business_id"],
            name=op.f("fk_stock_level_branch_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["business.id"], name=op.f("fk_stock_level_business_id")
        ),
        sa.ForeignKeyConstraint(
            ["variant_id", "business_id"],
            ["variant.id", "variant.business_id"],
            name=op.f("fk_stock_level_variant_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", "business_id", name=op.f("pk_stock_level")),
        sa.UniqueConstraint(
            "variant_id", "branch_id", name=op.f("uq_stock_level_variant_id_branch_id")
        ),
    )
    op.execute("GRANT SELECT, INSERT, UPDATE, DELETE ON stock_level TO pg_database_owner")
    op.execute("ALTER TABLE stock_level ENABLE ROW LEVEL SECURITY")
    op.execute(
        "CREATE POLICY business_isolation ON stock_level USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid)"
    )
    op.create_index(
        op.f("ix_stock_level_branch_id_id"), "stock_level", ["branch_id", "id"], unique=False
    )
    op.create_index(
        "ix_stock_level_is_low",
        "stock_level",
        ["branch_id", "business_id"],
        unique=False,
        postgresql_where=sa.text("is_low"),
    )
    op.create_table(
        "supplier_entry",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("supplier_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "opening",
                "receipt",
                "payment",
                "reversal",
                name="supplierentrytype",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("payable_change", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("payable_after", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=True),
        sa.Column(
            "method",
            sa.Enum(
                "cash",
                "card",
                "bank_transfer",
                name="supplierpaymentmethod",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("reference", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("shift_id", sa.Uuid(), nullable=True),
        sa.Column("receipt_id", sa.Uuid(), nullable=True),
        sa.Column("receipt_number", sa.Integer(), nullable=True),
        sa.Column("reversed_entry_id", sa.Uuid(), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("business_date", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["branch_id", "business_id"],
            ["branch.id", "branch.business_id"],
            name=op.f("fk_supplier_entry_branch_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["business.id"], name=op.f("fk_supplier_entry_business_id")
        ),
        sa.ForeignKeyConstraint(
            ["receipt_id", "business_id"],
            ["goods_receipt.id", "goods_receipt.business_id"],
            name=op.f("fk_supplier_entry_receipt_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["reversed_entry_id", "business_id"],
            ["supplier_entry.id", "supplier_entry.business_id"],
            name=op.f("fk_supplier_entry_reversed_entry_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["shift_id", "business_id"],
            ["shift.id", "shift.business_id"],
            name=op.f("fk_supplier_entry_shift_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["supplier_id", "business_id"],
            ["supplier.id", "supplier.business_id"],
            name=op.f("fk_supplier_entry_supplier_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", "business_id", name=op.f("pk_supplier_entry")),
        info={"append_only": True},
    )
    op.execute("GRANT SELECT, INSERT ON supplier_entry TO pg_database_owner")
    op.execute("ALTER TABLE supplier_entry ENABLE ROW LEVEL SECURITY")
    op.execute(
        "CREATE POLICY business_isolation ON supplier_entry USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid)"
    )
    op.create_index(
        op.f("ix_supplier_entry_receipt_id"), "supplier_entry", ["receipt_id"], unique=False
    )
    op.create_index(
        op.f("ix_supplier_entry_supplier_id_sequence"),
        "supplier_entry",
        ["supplier_id", "sequence"],
        unique=False,
    )
    op.create_table(
        "goods_receipt_line",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("receipt_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("variant_id", sa.Uuid(), nullable=False),
        sa.Column("roll_id", sa.Uuid(), nullable=True),
        sa.Column("qty", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("cost", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("prior_cost_price", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["business.id"], name=op.f("fk_goods_receipt_line_business_id")
        ),
        sa.ForeignKeyConstraint(
            ["receipt_id", "business_id"],
            ["goods_receipt.id", "goods_receipt.business_id"],
            name=op.f("fk_goods_receipt_line_receipt_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["roll_id", "business_id"],
            ["roll.id", "roll.business_id"],
            name=op.f("fk_goods_receipt_line_roll_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["variant_id", "business_id"],
            ["variant.id", "variant.business_id"],
            name=op.f("fk_goods_receipt_line_variant_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", "business_id", name=op.f("pk_goods_receipt_line")),
        info={"append_only": True},
    )
    op.execute("GRANT SELECT, INSERT ON goods_receipt_line TO pg_database_owner")
    op.execute("ALTER TABLE goods_receipt_line ENABLE ROW LEVEL SECURITY")
    op.execute(
        "CREATE POLICY business_isolation ON goods_receipt_line USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid)"
    )
    op.create_index(
        op.f("ix_goods_receipt_line_product_id"), "goods_receipt_line", ["product_id"], unique=False
    )
    op.create_index(
        op.f("ix_goods_receipt_line_receipt_id_position"),
        "goods_receipt_line",
        ["receipt_id", "position"],
        unique=False,
    )
    op.create_index(
        op.f("ix_goods_receipt_line_roll_id"), "goods_receipt_line", ["roll_id"], unique=False
    )
    op.create_table(
        "payment",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "sale",
                "refund",
                "repayment",
                name="paymentkind",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "method",
            sa.Enum(
                "cash",
                "card",
                "bank_transfer",
                "ledger",
                name="paymentmethod",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("amount", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("tendered", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("card_ref", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("shift_id", sa.Uuid(), nullable=True),
        sa.Column("slip_id", sa.Uuid(), nullable=True),
        sa.Column("reversal_id", sa.Uuid(), nullable=True),
        sa.Column("customer_id", sa.Uuid(), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("business_date", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["branch_id", "business_id"],
            ["branch.id", "branch.business_id"],
            name=op.f("fk_payment_branch_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["business.id"], name=op.f("fk_payment_business_id")
        ),
        sa.ForeignKeyConstraint(
            ["customer_id", "business_id"],
            ["customer.id", "customer.business_id"],
            name=op.f("fk_payment_customer_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["reversal_id", "business_id"],
            ["reversal.id", "reversal.business_id"],
            name=op.f("fk_payment_reversal_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["shift_id", "business_id"],
            ["shift.id", "shift.business_id"],
            name=op.f("fk_payment_shift_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["slip_id", "business_id"],
            ["slip.id", "slip.business_id"],
            name=op.f("fk_payment_slip_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", "business_id", name=op.f("pk_payment")),
        info={"append_only": True},
    )
    op.execute("GRANT SELECT, INSERT ON payment TO pg_database_owner")
    op.execute("ALTER TABLE payment ENABLE ROW LEVEL SECURITY")
    op.execute(
        "CREATE POLICY business_isolation ON payment USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid)"
    )
    op.create_index(
        op.f("ix_payment_business_id_business_date"),
        "payment",
        ["business_id", "business_date"],
        unique=False,
    )
    op.create_index(op.f("ix_payment_shift_id"), "payment", ["shift_id"], unique=False)
    op.create_index(op.f("ix_payment_slip_id"), "payment", ["slip_id"], unique=False)
    op.create_table(
        "slip_line",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("slip_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("variant_id", sa.Uuid(), nullable=False),
        sa.Column("roll_id", sa.Uuid(), nullable=True),
        sa.Column("product_name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("size", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("color", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("swatch_color", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column(
            "unit",
            sa.Enum(
                "meter", "piece", name="unit", native_enum=False, create_constraint=True, length=32
            ),
            nullable=False,
        ),
        sa.Column("roll_no", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("dye_lot", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("qty", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("unit_price", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("unit_cost", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("unit_cost_correction", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("discount_percent", sa.Numeric(precision=6, scale=3), nullable=True),
        sa.Column("discount", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("allocated_discount", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("line_total", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("tax_name", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("tax_percent", sa.Numeric(precision=6, scale=3), nullable=False),
        sa.Column("tax_inclusive", sa.Boolean(), nullable=False),
        sa.Column("tax", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("total_with_tax", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("returned_qty", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["business.id"], name=op.f("fk_slip_line_business_id")
        ),
        sa.ForeignKeyConstraint(
            ["roll_id", "business_id"],
            ["roll.id", "roll.business_id"],
            name=op.f("fk_slip_line_roll_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["slip_id", "business_id"],
            ["slip.id", "slip.business_id"],
            name=op.f("fk_slip_line_slip_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["variant_id", "business_id"],
            ["variant.id", "variant.business_id"],
            name=op.f("fk_slip_line_variant_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", "business_id", name=op.f("pk_slip_line")),
    )
    op.execute("GRANT SELECT, INSERT, UPDATE, DELETE ON slip_line TO pg_database_owner")
    op.execute("ALTER TABLE slip_line ENABLE ROW LEVEL SECURITY")
    op.execute(
        "CREATE POLICY business_isolation ON slip_line USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid)"
    )
    op.create_index(
        op.f("ix_slip_line_slip_id_position"), "slip_line", ["slip_id", "position"], unique=False
    )
    op.create_index(op.f("ix_slip_line_variant_id"), "slip_line", ["variant_id"], unique=False)
    op.create_table(
        "stock_movement",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("variant_id", sa.Uuid(), nullable=False),
        sa.Column("roll_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "opening",
                "sale",
                "void",
                "return",
                "cancelled_cut",
                "receipt",
                "receipt_correction",
                "transfer_out",
                "transfer_in",
                "transfer_return",
                "transfer_shortage",
                "damage",
                "sample",
                "remeasure",
                "end_piece",
                "stocktake",
                name="movementkind",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("qty_change", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("qty_after", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("unit_cost", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("document_id", sa.Uuid(), nullable=True),
        sa.Column("document_number", sa.Integer(), nullable=True),
        sa.Column("note", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("business_date", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["branch_id", "business_id"],
            ["branch.id", "branch.business_id"],
            name=op.f("fk_stock_movement_branch_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["business.id"], name=op.f("fk_stock_movement_business_id")
        ),
        sa.ForeignKeyConstraint(
            ["roll_id", "business_id"],
            ["roll.id", "roll.business_id"],
            name=op.f("fk_stock_movement_roll_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["variant_id", "business_id"],
            ["variant.id", "variant.business_id"],
            name=op.f("fk_stock_movement_variant_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", "business_id", name=op.f("pk_stock_movement")),
        info={"append_only": True},
    )
    op.execute("GRANT SELECT, INSERT ON stock_movement TO pg_database_owner")
    op.execute("ALTER TABLE stock_movement ENABLE ROW LEVEL SECURITY")
    op.execute(
        "CREATE POLICY business_isolation ON stock_movement USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid)"
    )
    op.create_index(
        "ix_stock_movement_not_sale",
        "stock_movement",
        ["business_date"],
        unique=False,
        postgresql_where=sa.text("kind <> 'sale'"),
    )
    op.create_index(
        op.f("ix_stock_movement_roll_id_sequence"),
        "stock_movement",
        ["roll_id", "sequence"],
        unique=False,
    )
    op.create_index(
        op.f("ix_stock_movement_variant_id_branch_id_sequence"),
        "stock_movement",
        ["variant_id", "branch_id", "sequence"],
        unique=False,
    )
    op.create_table(
        "stocktake_count",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("stocktake_id", sa.Uuid(), nullable=False),
        sa.Column("variant_id", sa.Uuid(), nullable=False),
        sa.Column("roll_id", sa.Uuid(), nullable=True),
        sa.Column("qty", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("expected_qty", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("unit_cost", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("counted_by", sa.Uuid(), nullable=False),
        sa.Column("counted_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("expected_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["business.id"], name=op.f("fk_stocktake_count_business_id")
        ),
        sa.ForeignKeyConstraint(
            ["roll_id", "business_id"],
            ["roll.id", "roll.business_id"],
            name=op.f("fk_stocktake_count_roll_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["stocktake_id", "business_id"],
            ["stocktake.id", "stocktake.business_id"],
            name=op.f("fk_stocktake_count_stocktake_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["variant_id", "business_id"],
            ["variant.id", "variant.business_id"],
            name=op.f("fk_stocktake_count_variant_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", "business_id", name=op.f("pk_stocktake_count")),
        sa.UniqueConstraint(
            "variant_id",
            "stocktake_id",
            "roll_id",
            name=op.f("uq_stocktake_count_variant_id_stocktake_id_roll_id"),
        ),
    )
    op.execute("GRANT SELECT, INSERT, UPDATE, DELETE ON stocktake_count TO pg_database_owner")
    op.execute("ALTER TABLE stocktake_count ENABLE ROW LEVEL SECURITY")
    op.execute(
        "CREATE POLICY business_isolation ON stocktake_count USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid)"
    )
    op.create_index(
        op.f("ix_stocktake_count_stocktake_id_counted_at_id"),
        "stocktake_count",
        ["stocktake_id", "counted_at", "id"],
        unique=False,
    )
    op.create_table(
        "transfer_line",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("transfer_id", sa.Uuid(), nullable=False),
        sa.Column("variant_id", sa.Uuid(), nullable=False),
        sa.Column("roll_id", sa.Uuid(), nullable=True),
        sa.Column("qty", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("received_qty", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.CheckConstraint(
            "received_qty BETWEEN 0 AND qty", name=op.f("ck_transfer_line_received_qty")
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["business.id"], name=op.f("fk_transfer_line_business_id")
        ),
        sa.ForeignKeyConstraint(
            ["roll_id", "business_id"],
            ["roll.id", "roll.business_id"],
            name=op.f("fk_transfer_line_roll_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["transfer_id", "business_id"],
            ["transfer.id", "transfer.business_id"],
            name=op.f("fk_transfer_line_transfer_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["variant_id", "business_id"],
            ["variant.id", "variant.business_id"],
            name=op.f("fk_transfer_line_variant_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", "business_id", name=op.f("pk_transfer_line")),
    )
    op.execute("GRANT SELECT, INSERT, UPDATE, DELETE ON transfer_line TO pg_database_owner")
    op.execute("ALTER TABLE transfer_line ENABLE ROW LEVEL SECURITY")
    op.execute(
        "CREATE POLICY business_isolation ON transfer_line USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid)"
    )
    op.create_index(
        op.f("ix_transfer_line_transfer_id_sequence"),
        "transfer_line",
        ["transfer_id", "sequence"],
        unique=False,
    )
    op.create_index(
        op.f("ix_transfer_line_variant_id"), "transfer_line", ["variant_id"], unique=False
    )
    op.create_table(
        "reversal_line",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("reversal_id", sa.Uuid(), nullable=False),
        sa.Column("slip_line_id", sa.Uuid(), nullable=False),
        sa.Column("qty", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("total", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("tax", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column(
            "disposition",
            sa.Enum(
                "restocked",
                "remnant",
                "written_off",
                name="disposition",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("remnant_roll_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["business_id"], ["business.id"], name=op.f("fk_reversal_line_business_id")
        ),
        sa.ForeignKeyConstraint(
            ["remnant_roll_id", "business_id"],
            ["roll.id", "roll.business_id"],
            name=op.f("fk_reversal_line_remnant_roll_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["reversal_id", "business_id"],
            ["reversal.id", "reversal.business_id"],
            name=op.f("fk_reversal_line_reversal_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["slip_line_id", "business_id"],
            ["slip_line.id", "slip_line.business_id"],
            name=op.f("fk_reversal_line_slip_line_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", "business_id", name=op.f("pk_reversal_line")),
        info={"append_only": True},
    )
    op.execute("GRANT SELECT, INSERT ON reversal_line TO pg_database_owner")
    op.execute("ALTER TABLE reversal_line ENABLE ROW LEVEL SECURITY")
    op.execute(
        "CREATE POLICY business_isolation ON reversal_line USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid)"
    )
    op.create_index(
        op.f("ix_reversal_line_reversal_id"), "reversal_line", ["reversal_id"], unique=False
    )
    op.create_index(
        op.f("ix_reversal_line_slip_line_id"), "reversal_line", ["slip_line_id"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_reversal_line_slip_line_id"), table_name="reversal_line")
    op.drop_index(op.f("ix_reversal_line_reversal_id"), table_name="reversal_line")
    op.drop_table("reversal_line")
    op.drop_index(op.f("ix_transfer_line_variant_id"), table_name="transfer_line")
    op.drop_index(op.f("ix_transfer_line_transfer_id_sequence"), table_name="transfer_line")
    op.drop_table("transfer_line")
    op.drop_index(
        op.f("ix_stocktake_count_stocktake_id_counted_at_id"), table_name="stocktake_count"
    )
    op.drop_table("stocktake_count")
    op.drop_index(
        op.f("ix_stock_movement_variant_id_branch_id_sequence"), table_name="stock_movement"
    )
    op.drop_index(op.f("ix_stock_movement_roll_id_sequence"), table_name="stock_movement")
    op.drop_index(
        "ix_stock_movement_not_sale",
        table_name="stock_movement",
        postgresql_where=sa.text("kind <> 'sale'"),
    )
    op.drop_table("stock_movement")
    op.drop_index(op.f("ix_slip_line_variant_id"), table_name="slip_line")
    op.drop_index(op.f("ix_slip_line_slip_id_position"), table_name="slip_line")
    op.drop_table("slip_line")
    op.drop_index(op.f("ix_payment_slip_id"), table_name="payment")
    op.drop_index(op.f("ix_payment_shift_id"), table_name="payment")
    op.drop_index(op.f("ix_payment_business_id_business_date"), table_name="payment")
    op.drop_table("payment")
    op.drop_index(op.f("ix_goods_receipt_line_roll_id"), table_name="goods_receipt_line")
    op.drop_index(
        op.f("ix_goods_receipt_line_receipt_id_position"), table_name="goods_receipt_line"
    )
    op.drop_index(op.f("ix_goods_receipt_line_product_id"), table_name="goods_receipt_line")
    op.drop_table("goods_receipt_line")
    op.drop_index(op.f("ix_supplier_entry_supplier_id_sequence"), table_name="supplier_entry")
    op.drop_index(op.f("ix_supplier_entry_receipt_id"), table_name="supplier_entry")
    op.drop_table("supplier_entry")
    op.drop_index(
        "ix_stock_level_is_low", table_name="stock_level", postgresql_where=sa.text("is_low")
    )
    op.drop_index(op.f("ix_stock_level_branch_id_id"), table_name="stock_level")
    op.drop_table("stock_level")
    op.drop_index(op.f("ix_sold_line_business_id_business_date"), table_name="sold_line")
    op.drop_table("sold_line")
    op.drop_index(op.f("ix_roll_variant_id_branch_id"), table_name="roll")
    op.drop_index(op.f("ix_roll_sequence_business_id"), table_name="roll")
    op.drop_index(op.f("ix_roll_branch_id_sequence"), table_name="roll")
    op.drop_table("roll")
    op.drop_index(op.f("ix_reversal_slip_id"), table_name="reversal")
    op.drop_table("reversal")
    op.drop_index(
        op.f("ix_purchase_order_line_order_id_position"), table_name="purchase_order_line"
    )
    op.drop_table("purchase_order_line")
    op.drop_index(
        "ix_notification_unsent",
        table_name="notification",
        postgresql_where=sa.text("sent_at IS NULL"),
    )
    op.drop_index(op.f("ix_notification_member_id_sequence"), table_name="notification")
    op.drop_table("notification")
    op.drop_index(op.f("ix_ledger_entry_slip_id"), table_name="ledger_entry")
    op.drop_index(
        op.f("ix_ledger_entry_customer_id_business_date_sequence"), table_name="ledger_entry"
    )
    op.drop_table("ledger_entry")
    op.drop_table("branch_price")
    op.drop_index(op.f("ix_variant_product_id"), table_name="variant")
    op.drop_index(op.f("ix_variant_business_id_revision"), table_name="variant")
    op.drop_table("variant")
    op.drop_index(op.f("ix_slip_status_business_id_sequence"), table_name="slip")
    op.drop_index(
        "ix_slip_discounted", table_name="slip", postgresql_where=sa.text("discount_total > 0")
    )
    op.drop_index(op.f("ix_slip_customer_id_sequence"), table_name="slip")
    op.drop_index(op.f("ix_slip_created_by_sequence"), table_name="slip")
    op.drop_index(
        "ix_slip_cancelled", table_name="slip", postgresql_where=sa.text("cancelled_at IS NOT NULL")
    )
    op.drop_index(op.f("ix_slip_business_id_sequence"), table_name="slip")
    op.drop_index(op.f("ix_slip_business_id_business_date_sequence"), table_name="slip")
    op.drop_index(op.f("ix_slip_branch_id_status_sequence"), table_name="slip")
    op.drop_index(
        "ix_slip_approved", table_name="slip", postgresql_where=sa.text("approved_by IS NOT NULL")
    )
    op.drop_table("slip")
    op.drop_index(op.f("ix_goods_receipt_supplier_id_number_revision"), table_name="goods_receipt")
    op.drop_index(op.f("ix_goods_receipt_po_id"), table_name="goods_receipt")
    op.drop_index(op.f("ix_goods_receipt_branch_id_number_revision"), table_name="goods_receipt")
    op.drop_table("goods_receipt")
    op.drop_index(op.f("ix_expense_business_id_date_sequence"), table_name="expense")
    op.drop_index(op.f("ix_expense_branch_id_date_sequence"), table_name="expense")
    op.drop_table("expense")
    op.drop_index(op.f("ix_correction_shift_id"), table_name="correction")
    op.drop_index(op.f("ix_correction_replacement_id"), table_name="correction")
    op.drop_index(op.f("ix_correction_business_id_business_date"), table_name="correction")
    op.drop_table("correction")
    op.drop_index(op.f("ix_cash_movement_source_id"), table_name="cash_movement")
    op.drop_index(op.f("ix_cash_movement_shift_id_sequence"), table_name="cash_movement")
    op.drop_index(op.f("ix_cash_movement_business_id_business_date"), table_name="cash_movement")
    op.drop_table("cash_movement")
    op.drop_index(op.f("ix_unpaid_charge_customer_id_due_date"), table_name="unpaid_charge")
    op.drop_index(op.f("ix_unpaid_charge_business_id_due_date"), table_name="unpaid_charge")
    op.drop_table("unpaid_charge")
    op.drop_index(op.f("ix_transfer_to_branch_status"), table_name="transfer")
    op.drop_index(op.f("ix_transfer_from_branch_status"), table_name="transfer")
    op.drop_table("transfer")
    op.drop_index(
        "ix_stocktake_open", table_name="stocktake", postgresql_where=sa.text("status = 'open'")
    )
    op.drop_index(op.f("ix_stocktake_branch_id_number"), table_name="stocktake")
    op.drop_table("stocktake")
    op.drop_index(op.f("ix_sign_in_member_id"), table_name="sign_in")
    op.drop_table("sign_in")
    op.drop_index(
        "uq_shift_open", table_name="shift", postgresql_where=sa.text("closed_at IS NULL")
    )
    op.drop_index(op.f("ix_shift_business_id_status_sequence"), table_name="shift")
    op.drop_index(op.f("ix_shift_business_id_sequence"), table_name="shift")
    op.drop_index(op.f("ix_shift_business_id_business_date"), table_name="shift")
    op.drop_index(op.f("ix_shift_branch_id_sequence"), table_name="shift")
    op.drop_index(op.f("ix_shift_branch_id_closed_at"), table_name="shift")
    op.drop_table("shift")
    op.drop_index(op.f("ix_purchase_order_supplier_id_number"), table_name="purchase_order")
    op.drop_index(op.f("ix_purchase_order_branch_id_number"), table_name="purchase_order")
    op.drop_table("purchase_order")
    op.drop_index(op.f("ix_product_business_id_name_id"), table_name="product")
    op.drop_table("product")
    op.drop_index(op.f("ix_password_reset_member_id"), table_name="password_reset")
    op.drop_table("password_reset")
    op.drop_index(op.f("ix_logo_business_id_branch_id"), table_name="logo")
    op.drop_table("logo")
    op.drop_table("invite")
    op.drop_table("device")
    op.drop_index(op.f("ix_audit_event_entity_at"), table_name="audit_event")
    op.drop_index(op.f("ix_audit_event_business_id_at_sequence"), table_name="audit_event")
    op.drop_index(op.f("ix_audit_event_actor_at"), table_name="audit_event")
    op.drop_table("audit_event")
    op.drop_index(op.f("ix_tax_rate_business_id_name"), table_name="tax_rate")
    op.drop_table("tax_rate")
    op.drop_index(op.f("ix_supplier_business_id_name_id"), table_name="supplier")
    op.drop_table("supplier")
    op.drop_index(op.f("ix_pending_mail_next_attempt_at"), table_name="pending_mail")
    op.drop_table("pending_mail")
    op.drop_index(op.f("ix_member_business_id_display_name"), table_name="member")
    op.drop_table("member")
    op.drop_table("idempotency_record")
    op.drop_index(op.f("ix_customer_business_id_name_id"), table_name="customer")
    op.drop_index(op.f("ix_customer_business_id_balance_id"), table_name="customer")
    op.drop_table("customer")
    op.drop_table("counter")
    op.drop_index(op.f("ix_branch_business_id_sequence"), table_name="branch")
    op.drop_table("branch")
    op.drop_table("audit_head")
    op.drop_table("business")
    op.drop_index(op.f("ix_auth_attempt_subject_hash"), table_name="auth_attempt")
    op.drop_table("auth_attempt")
