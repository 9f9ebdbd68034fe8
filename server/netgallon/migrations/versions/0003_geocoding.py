"""Create the geocoding tables and the sources of imported stations."""

import sqlalchemy as sa
from alembic import op
from geoalchemy2 import Geography

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "places",
        sa.Column("id", sa.Integer(), sa.Identity(always=False), nullable=False),
        sa.Column("natural_key", sa.Text(collation="C"), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("street_address", sa.Text(), nullable=False),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("postcode", sa.Text(), nullable=False),
        sa.Column("prominence", sa.SmallInteger(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column(
            "location",
            Geography("POINT", srid=4326, spatial_index=False),
            sa.Computed("ST_Point(lng, lat, 4326)::geography", persisted=True),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_places")),
        sa.UniqueConstraint("natural_key", name=op.f("uq_places_natural_key")),
    )
    op.create_index(
        "ix_places_postcode_location",
        "places",
        ["location"],
        postgresql_using="gist",
        postgresql_where=sa.text("kind = 'postcode'"),
    )
    op.create_index(
        "ix_places_town_location",
        "places",
        ["location"],
        postgresql_using="gist",
        postgresql_where=sa.text("kind = 'town' AND prominence > 0"),
    )
    op.create_table(
        "addresses",
        sa.Column("street_id", sa.Integer(), nullable=False),
        sa.Column("house_number", sa.Text(collation="C"), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.ForeignKeyConstraint(["street_id"], ["places.id"], name=op.f("fk_addresses_street_id")),
        sa.PrimaryKeyConstraint("street_id", "house_number", name=op.f("pk_addresses")),
    )
    op.create_table(
        "search_keys",
        sa.Column("place_id", sa.Integer(), nullable=False),
        sa.Column("scope", sa.Integer(), nullable=False),
        sa.Column("search_text", sa.Text(collation="C"), nullable=False),
        sa.Column("is_street", sa.Boolean(), nullable=False),
        sa.Column("name_length", sa.SmallInteger(), nullable=False),
        sa.Column("penalty", sa.Double(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.PrimaryKeyConstraint("place_id", "scope", "search_text", name=op.f("pk_search_keys")),
    )
    op.create_index(
        op.f("ix_search_keys_scope_search_text"),
        "search_keys",
        ["scope", "search_text"],
        postgresql_include=["place_id", "is_street", "name_length", "penalty", "lat", "lng"],
    )
    op.create_table(
        "station_sources",
        sa.Column("external_id", sa.Text(), nullable=False),
        sa.Column("station_id", sa.Uuid(), nullable=False),
        sa.Column("is_listed", sa.Boolean(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.ForeignKeyConstraint(
            ["station_id"], ["stations.id"], name=op.f("fk_station_sources_station_id")
        ),
        sa.PrimaryKeyConstraint("external_id", name=op.f("pk_station_sources")),
    )
    op.create_index(op.f("ix_station_sources_station_id"), "station_sources", ["station_id"])
