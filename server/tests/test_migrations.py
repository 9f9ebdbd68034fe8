from contextlib import contextmanager
from decimal import Decimal

from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from alembic.operations import Operations
from alembic.script import ScriptDirectory
from geoalchemy2 import alembic_helpers
from sqlalchemy import NullPool, create_engine, insert, inspect, make_url, select, sql

from netgallon.billing.payment_methods import REVOKE_BANK_ACCOUNT
from netgallon.cards.models import LimitOverride
from netgallon.core.clock import get_utc_now
from netgallon.core.database import Base, db
from netgallon.geocoding.loading import PlaceRecord, load_places
from netgallon.geocoding.models import PlaceKind
from netgallon.outbox.models import OutboxMessage
from netgallon.stations.models import Station
from netgallon.transactions.models import Transaction
from tests.billing.factories import create_payment_method
from tests.support.databases import create_temporary_database
from tests.support.factories import create_price, create_station
from tests.support.populated_fleet import populate_fleet
from tests.transactions.factories import create_hold


def test_models_and_migrations_agree():
    context = MigrationContext.configure(
        db.session.connection(), opts={"include_object": alembic_helpers.include_object}
    )

    assert compare_metadata(context, Base.metadata) == []


def test_rows_stored_at_each_revision_survive_every_later_migration(app):
    populate_fleet()

    with migrate_copy(app) as (connection, stored_rows):
        upgraded_rows = {
            table: read_rows(connection, table, rows[0].keys() if rows else table.c.keys())
            for table, rows in stored_rows.items()
        }

    assert len(stored_rows[Base.metadata.tables["transactions"]]) > 0
    assert upgraded_rows == stored_rows


def test_upgrade_revokes_removed_bank_accounts_whose_token_is_not_in_use(app, fleet):
    removal = {"removed_at": get_utc_now(), "is_default": False}
    removed_method = create_payment_method(fleet, **removal)
    create_payment_method(
        fleet, processor_token=create_payment_method(fleet).processor_token, **removal
    )

    with migrate_copy(app) as (connection, _):
        messages = connection.execute(select(OutboxMessage.kind, OutboxMessage.payload)).all()

    assert messages == [(REVOKE_BANK_ACCOUNT, {"method_id": str(removed_method.id)})]


def test_upgrade_links_a_hold_to_its_limit_override(app):
    populate_fleet()
    override = db.session.scalars(select(LimitOverride)).one()
    override.transaction_id = create_hold(override.card).id
    db.session.commit()

    with migrate_copy(app) as (connection, _):
        statement = select(Transaction.id).filter_by(limit_override_id=override.id)
        assert connection.scalars(statement).all() == [override.transaction_id]


def test_upgrade_copies_net_prices_to_their_stations(app):
    create_price(create_station(), "3.459", "0.060")

    with migrate_copy(app) as (connection, _):
        net_prices = connection.execute(select(Station.diesel_net, Station.regular_net)).one()

    assert net_prices == (Decimal("3.399"), None)


def test_upgrade_describes_a_station_without_address_by_its_nearest_town(app):
    station = create_station(address=None)
    town = PlaceRecord(PlaceKind.TOWN, "Elmton", station.lat, station.lng, state="IL", prominence=2)
    load_places([town])

    with migrate_copy(app) as (connection, _):
        assert connection.scalar(select(Station.display_address)) == "Near Elmton, IL"


@contextmanager
def migrate_copy(app):
    """Run every migration on a new database, filling each table as soon as it exists."""
    scripts = ScriptDirectory(app.extensions["migrate"].directory)
    stored_rows = {}
    with create_temporary_database() as database_url:
        url = make_url(database_url).set(drivername="postgresql+psycopg")
        with create_engine(url, poolclass=NullPool).begin() as connection:
            for script in reversed(list(scripts.walk_revisions())):
                with Operations.context(MigrationContext.configure(connection)):
                    script.module.upgrade()
                stored_rows |= fill_new_tables(connection, set(stored_rows))
            yield connection, stored_rows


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
