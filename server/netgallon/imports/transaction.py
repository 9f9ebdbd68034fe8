from collections.abc import Iterator
from contextlib import contextmanager

from netgallon.core.bulk import execute_sql
from netgallon.core.database import db


@contextmanager
def run_import_transaction() -> Iterator[None]:
    """Commit the whole import or none of it, after any other import has finished."""
    try:
        execute_sql("SELECT pg_advisory_xact_lock(hashtext('netgallon.imports'))")
        execute_sql("SET LOCAL work_mem = '64MB'")
        yield
        db.session.commit()
    except BaseException:
        db.session.rollback()
        raise
