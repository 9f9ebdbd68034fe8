"""Creates and drops the dev, browser-test and benchmark databases.

A database's comment records that this module created it, so no other database is ever dropped.
"""

from collections.abc import Iterator
from contextlib import contextmanager
from enum import StrEnum

import psycopg
from psycopg import sql
from sqlalchemy import make_url

CONNECT_TIMEOUT_SECONDS = 5


class PrerequisiteError(Exception):
    """The message is one line that names what is missing and how to fix it."""


class SeedStatus(StrEnum):
    INCOMPLETE = "Netgallon sample data (incomplete)"
    COMPLETE = "Netgallon sample data"


class DevDatabase:
    def __init__(self, database_url: str) -> None:
        self._url = make_url(database_url).set(drivername="postgresql")
        self.name = self._url.database or ""

    def get_seed_status(self) -> SeedStatus | None:
        """Return None when the database does not exist."""
        with self._connect("postgres") as connection:
            row = connection.execute(
                "SELECT shobj_description(oid, 'pg_database') FROM pg_database WHERE datname = %s",
                [self.name],
            ).fetchone()
        if row is None:
            return None
        if row[0] not in SeedStatus:
            raise PrerequisiteError(
                f'Database "{self.name}" was not created by npm run dev. '
                "Set DATABASE_URL to a database name that does not exist yet."
            )
        return SeedStatus(row[0])

    def set_seed_status(self, status: SeedStatus) -> None:
        self._execute("COMMENT ON DATABASE {name} IS {comment}", comment=status.value)

    def create(self) -> None:
        self._check_postgis()
        try:
            self._execute("CREATE DATABASE {name}")
            self.set_seed_status(SeedStatus.INCOMPLETE)
            with self._connect(self.name) as connection:
                connection.execute("CREATE EXTENSION IF NOT EXISTS postgis")
        except psycopg.errors.InsufficientPrivilege as error:
            with self._connect("postgres") as connection:
                role = connection.info.user
            raise PrerequisiteError(
                f'Role "{role}" cannot create a database with PostGIS. '
                f"Run: sudo -u postgres psql -c 'ALTER ROLE \"{role}\" SUPERUSER'"
            ) from error

    def copy_from(self, source: "DevDatabase") -> None:
        """Create this database as a copy of `source`, which must have no connections."""
        self._execute(
            "CREATE DATABASE {name} TEMPLATE {source} STRATEGY FILE_COPY", source=source.name
        )
        self.set_seed_status(SeedStatus.INCOMPLETE)

    def drop(self) -> None:
        if self.get_seed_status() is not None:
            self._execute("DROP DATABASE {name} WITH (FORCE)")

    def _check_postgis(self) -> None:
        with self._connect("postgres") as connection:
            query = "SELECT FROM pg_available_extensions WHERE name = 'postgis'"
            if connection.execute(query).rowcount == 0:
                major_version = connection.info.server_version // 10_000
                raise PrerequisiteError(
                    "PostGIS is not installed. Run: sudo apt install "
                    f"postgresql-{major_version}-postgis-3 (macOS: brew install postgis)"
                )

    def _execute(self, statement: str, **literals: str) -> None:
        with self._connect("postgres") as connection:
            connection.execute(
                sql.SQL(statement).format(name=sql.Identifier(self.name), **literals)
            )

    @contextmanager
    def _connect(self, database_name: str) -> Iterator[psycopg.Connection]:
        url = self._url.set(database=database_name).render_as_string(hide_password=False)
        try:
            connection = psycopg.connect(
                url, autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS
            )
        except psycopg.OperationalError as error:
            raise PrerequisiteError(self._describe_connection_error(error)) from error
        with connection:
            yield connection

    def _describe_connection_error(self, error: psycopg.OperationalError) -> str:
        cause = str(error).splitlines()[0]
        if 'role "' in cause:
            role = self._url.username or "$USER"
            return f"PostgreSQL has no such role. Run: sudo -u postgres createuser -s {role}"
        return f"Cannot connect to PostgreSQL at {self._url}. Start it or set DATABASE_URL. {cause}"
