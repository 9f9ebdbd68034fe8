"""Create cards."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "cards",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("fleet_id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=True),
        sa.Column("lineage_id", sa.Uuid(), nullable=False),
        sa.Column("issuer_token", sa.Text(), nullable=True),
        sa.Column("last4", sa.CHAR(length=4), nullable=True),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("disabled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("per_txn_limit", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("daily_limit", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("monthly_limit", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("allowed_fuels", postgresql.ARRAY(sa.String(32)), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "status IN ('ordered', 'active', 'disabled', 'replaced', 'cancelled')",
            name=op.f("ck_cards_status"),
        ),
        sa.CheckConstraint(
            "0 <= per_txn_limit AND per_txn_limit <= daily_limit AND daily_limit <= monthly_limit AND monthly_limit <= 10000",
            name=op.f("ck_cards_limit_order"),
        ),
        sa.ForeignKeyConstraint(["driver_id"], ["users.id"], name=op.f("fk_cards_driver_id")),
        sa.ForeignKeyConstraint(["fleet_id"], ["fleets.id"], name=op.f("fk_cards_fleet_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cards")),
        sa.UniqueConstraint("issuer_token", name=op.f("uq_cards_issuer_token")),
    )
    op.create_index(op.f("ix_cards_fleet_id"), "cards", ["fleet_id"])
    op.create_index(
        "uq_cards_current_driver",
        "cards",
        ["driver_id"],
        unique=True,
        postgresql_where="status NOT IN ('replaced', 'cancelled')",
    )
