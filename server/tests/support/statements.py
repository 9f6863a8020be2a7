from contextlib import contextmanager

from sqlalchemy import event


@contextmanager
def record_statements(app):
    """Yield a list that receives each SQL statement that the API executes."""
    statements = []

    def record_statement(statement, **_details):
        statements.append(statement)

    event.listen(app.state.engine, "before_cursor_execute", record_statement, named=True)
    try:
        yield statements
    finally:
        event.remove(app.state.engine, "before_cursor_execute", record_statement)
