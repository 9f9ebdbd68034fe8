"""Create stations, prices and location reports."""

import sqlalchemy as sa
from alembic import op
from geoalchemy2 import Geography
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS postgis")
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.create_table(
        "stations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column(
            "location",
            Geography("POINT", srid=4326, spatial_index=False),
            sa.Computed("ST_Point(lng, lat, 4326)::geography", persisted=True),
            nullable=False,
        ),
        sa.Column("address", sa.Text(), nullable=True),
        sa.Column("state", sa.Text(), nullable=True),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("accepts", sa.Boolean(), nullable=False),
        sa.Column("amenities", postgresql.ARRAY(sa.String(32)), nullable=False),
        sa.Column("hours", sa.Text(), nullable=True),
        sa.Column("flagged_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stations")),
        sa.UniqueConstraint("external_id", name=op.f("uq_stations_external_id")),
    )
    op.create_index(op.f("ix_stations_location"), "stations", ["location"], postgresql_using="gist")
    op.create_table(
        "fuel_prices",
        sa.Column("station_id", sa.Uuid(), nullable=False),
        sa.Column("fuel", sa.String(32), nullable=False),
        sa.Column("posted", sa.Numeric(precision=7, scale=3), nullable=False),
        sa.Column("discount", sa.Numeric(precision=7, scale=3), nullable=False),
        sa.Column(
            "net",
            sa.Numeric(precision=7, scale=3),
            sa.Computed("posted - discount", persisted=True),
            nullable=False,
        ),
        sa.Column("observed_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "fuel IN ('regular', 'midgrade', 'premium', 'diesel')", name=op.f("ck_fuel_prices_fuel")
        ),
        sa.CheckConstraint(
            "0 <= discount AND discount < posted", name=op.f("ck_fuel_prices_net_price_positive")
        ),
        sa.ForeignKeyConstraint(
            ["station_id"], ["stations.id"], name=op.f("fk_fuel_prices_station_id")
        ),
        sa.PrimaryKeyConstraint("station_id", "fuel", name=op.f("pk_fuel_prices")),
    )
    op.create_index(
        op.f("ix_fuel_prices_fuel_station_id"),
        "fuel_prices",
        ["fuel", "station_id"],
        postgresql_include=["posted", "discount", "net", "observed_at"],
    )
    op.create_table(
        "location_reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("station_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["station_id"], ["stations.id"], name=op.f("fk_location_reports_station_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_location_reports_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_location_reports")),
    )
    op.create_index(op.f("ix_location_reports_station_id"), "location_reports", ["station_id"])
