"""Keep a change of a station's external id from blocking its purchases."""

import sqlalchemy as sa
from alembic import op

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    op.create_index(
        op.f("ix_stations_external_id"),
        "stations",
        ["external_id"],
        unique=True,
        postgresql_where=sa.text("external_id IS NOT NULL"),
    )
    op.drop_constraint(op.f("uq_stations_external_id"), "stations")
