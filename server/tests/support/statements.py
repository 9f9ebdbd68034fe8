from contextlib import contextmanager

from sqlalchemy import event

from netgallon.core.database import db


@contextmanager
def record_statements():
    """Yield a list that receives the SQL of each statement that runs inside the block."""
    statements = []

    def record_statement(statement, **_):
        statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", record_statement, named=True)
    try:
        yield statements
    finally:
        event.remove(db.engine, "before_cursor_execute", record_statement)
