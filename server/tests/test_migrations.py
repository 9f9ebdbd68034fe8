from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from alembic.operations import Operations
from alembic.script import ScriptDirectory
from geoalchemy2 import alembic_helpers
from sqlalchemy import NullPool, create_engine, insert, inspect, make_url, select, sql

from netgallon.core.database import Base, db
from tests.support.databases import create_temporary_database
from tests.support.populated_fleet import populate_fleet


def test_models_and_migrations_agree():
    context = MigrationContext.configure(
        db.session.connection(), opts={"include_object": alembic_helpers.include_object}
    )

    assert compare_metadata(context, Base.metadata) == []


def test_rows_stored_at_each_revision_survive_every_later_migration(app):
    populate_fleet()
    scripts = ScriptDirectory(app.extensions["migrate"].directory)
    stored_rows = {}

    with create_temporary_database() as database_url:
        url = make_url(database_url).set(drivername="postgresql+psycopg")
        with create_engine(url, poolclass=NullPool).begin() as connection:
            for script in reversed(list(scripts.walk_revisions())):
                with Operations.context(MigrationContext.configure(connection)):
                    script.module.upgrade()
                stored_rows |= fill_new_tables(connection, set(stored_rows))
            upgraded_rows = {
                table: read_rows(connection, table, rows[0].keys() if rows else table.c.keys())
                for table, rows in stored_rows.items()
            }

    assert len(stored_rows[Base.metadata.tables["transactions"]]) > 0
    assert upgraded_rows == stored_rows


def fill_new_tables(connection, filled_tables):
    """Copy the test database's rows into each table that the last migration created."""
    inspector = inspect(connection)
    tables = [table for table in Base.metadata.sorted_tables if inspector.has_table(table.name)]
    stored_rows = {}
    for table in tables:
        if table in filled_tables:
            continue
        existing_names = {column["name"] for column in inspector.get_columns(table.name)}
        column_names = [
            column.name
            for column in table.columns
            if column.name in existing_names
            and column.computed is None
            and all(key.column.table in tables for key in column.foreign_keys)
        ]
        stored_rows[table] = read_rows(db.session.connection(), table, column_names)
        if stored_rows[table]:
            insert_rows(connection, table, stored_rows[table])
    return stored_rows


def read_rows(connection, table, column_names):
    statement = select(*(table.c[name] for name in column_names)).order_by(*table.primary_key)
    return [dict(row) for row in connection.execute(statement).mappings()]


def insert_rows(connection, table, rows):
    """Insert in one statement, so that rows may refer to each other, and with no defaults."""
    columns = [sql.column(name, table.c[name].type) for name in rows[0]]
    connection.execute(insert(sql.table(table.name, *columns)).values(rows))
