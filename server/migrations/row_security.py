"""Makes `alembic revision --autogenerate` write each new table's grants and policy."""

from alembic.autogenerate.rewriter import Rewriter
from alembic.operations import ops

CURRENT_BUSINESS = "nullif(current_setting('app.business_id', true), '')::uuid"

row_security_rewriter = Rewriter()


@row_security_rewriter.rewrites(ops.CreateTableOp)
def add_row_security(
    _context: object, _revision: object, operation: ops.CreateTableOp
) -> list[ops.MigrateOperation]:
    table = operation.to_table()
    privileges = (
        "SELECT, INSERT" if table.info.get("append_only") else "SELECT, INSERT, UPDATE, DELETE"
    )
    statements = [f"GRANT {privileges} ON {table.name} TO pg_database_owner"]
    business_column = "id" if table.name == "business" else "business_id"
    if business_column in table.columns:
        # Not FORCE: the table's owner must see every row, or pg_dump would dump none.
        statements += [
            f"ALTER TABLE {table.name} ENABLE ROW LEVEL SECURITY",
            f"CREATE POLICY business_isolation ON {table.name} "
            f"USING ({business_column} = {CURRENT_BUSINESS})",
        ]
    return [operation, *map(ops.ExecuteSQLOp, statements)]
