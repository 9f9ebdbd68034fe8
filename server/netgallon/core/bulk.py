"""Bulk loading within the session's transaction."""

from collections.abc import Iterable, Sequence
from typing import Any, cast

from psycopg import Connection, sql
from sqlalchemy import text

from netgallon.core.database import db


def copy_rows(table_name: str, column_names: Iterable[str], rows: Iterable[Sequence[Any]]) -> int:
    """Stream `rows` into a table with COPY, and return their count."""
    connection = cast(Connection, db.session.connection().connection.driver_connection)
    statement = sql.SQL("COPY {} ({}) FROM STDIN").format(
        sql.Identifier(table_name), sql.SQL(", ").join(map(sql.Identifier, column_names))
    )
    with connection.cursor() as cursor:
        with cursor.copy(statement) as copy:
            for row in rows:
                copy.write_row(row)
        return cursor.rowcount


def execute_sql(statement: str, **parameters: object) -> int:
    """Execute `statement`, and return the number of rows that it affected."""
    return db.session.connection().execute(text(statement), parameters).rowcount
