"""Temporary databases on the PostgreSQL server that DATABASE_URL names."""

import os
import secrets
from contextlib import contextmanager

import psycopg
from sqlalchemy import make_url

from netgallon.core.database import Base, db

SERVER_URL = make_url(os.environ.get("DATABASE_URL", "postgresql:///postgres")).set(
    drivername="postgresql"
)


def build_database_url(database_name):
    return SERVER_URL.set(database=database_name).render_as_string(hide_password=False)


@contextmanager
def create_temporary_database():
    database_name = f"netgallon_test_{secrets.token_hex(6)}"
    with psycopg.connect(build_database_url("postgres"), autocommit=True) as connection:
        connection.execute(f"CREATE DATABASE {database_name}")
        connection.execute(f"ALTER DATABASE {database_name} SET synchronous_commit = off")
        try:
            yield build_database_url(database_name)
        finally:
            connection.execute(f"DROP DATABASE {database_name} WITH (FORCE)")


def delete_all_rows():
    db.session.rollback()
    statements = [f"DELETE FROM {table.name}" for table in reversed(Base.metadata.sorted_tables)]
    db.session.connection().exec_driver_sql("; ".join(statements))
    db.session.commit()
