"""Create transactions and their rollups."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "transactions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("issuer_reference", sa.Text(), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("fleet_id", sa.Uuid(), nullable=False),
        sa.Column("card_id", sa.Uuid(), nullable=False),
        sa.Column("lineage_id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=True),
        sa.Column("station_id", sa.Uuid(), nullable=True),
        sa.Column("station_name", sa.Text(), nullable=False),
        sa.Column("purchase_id", sa.Uuid(), nullable=True),
        sa.Column("invoice_id", sa.Uuid(), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("posted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("approved_amount", sa.Numeric(precision=14, scale=2), nullable=True),
        sa.Column("decline_code", sa.String(32), nullable=True),
        sa.Column("pump_amount", sa.Numeric(precision=14, scale=2), nullable=True),
        sa.Column("total", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("fuel", sa.String(32), nullable=True),
        sa.Column("gallons", sa.Numeric(precision=9, scale=3), nullable=True),
        sa.Column("ppg", sa.Numeric(precision=7, scale=3), nullable=True),
        sa.Column("discount", sa.Numeric(precision=7, scale=3), nullable=True),
        sa.Column("odometer", sa.Integer(), nullable=True),
        sa.Column("listed_ppg", sa.Numeric(precision=7, scale=3), nullable=True),
        sa.Column("cheaper_station_id", sa.Uuid(), nullable=True),
        sa.Column("cheaper_net_ppg", sa.Numeric(precision=7, scale=3), nullable=True),
        sa.Column("missed_savings", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("flags", postgresql.ARRAY(sa.String(32)), nullable=False),
        sa.Column("reviewed_by_id", sa.Uuid(), nullable=True),
        sa.Column("reviewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(kind = 'refund') = (purchase_id IS NOT NULL)",
            name=op.f("ck_transactions_purchase_id"),
        ),
        sa.CheckConstraint(
            "(status = 'declined') = (decline_code IS NOT NULL)",
            name=op.f("ck_transactions_declined"),
        ),
        sa.CheckConstraint(
            "(status = 'posted') = (posted_at IS NOT NULL)", name=op.f("ck_transactions_posted_at")
        ),
        sa.CheckConstraint(
            "decline_code IN ('card_not_activated', 'card_disabled', 'driver_inactive', 'station_not_accepting', 'fuel_not_allowed', 'per_txn_limit', 'daily_limit', 'monthly_limit', 'credit_unavailable')",
            name=op.f("ck_transactions_decline_code"),
        ),
        sa.CheckConstraint(
            "fuel IN ('regular', 'midgrade', 'premium', 'diesel')",
            name=op.f("ck_transactions_fuel"),
        ),
        sa.CheckConstraint("kind IN ('purchase', 'refund')", name=op.f("ck_transactions_kind")),
        sa.CheckConstraint(
            "status <> 'posted' OR fuel IS NOT NULL", name=op.f("ck_transactions_posted_fuel")
        ),
        sa.CheckConstraint(
            "status IN ('pending', 'posted', 'declined', 'reversed', 'expired')",
            name=op.f("ck_transactions_status"),
        ),
        sa.ForeignKeyConstraint(["card_id"], ["cards.id"], name=op.f("fk_transactions_card_id")),
        sa.ForeignKeyConstraint(
            ["cheaper_station_id"], ["stations.id"], name=op.f("fk_transactions_cheaper_station_id")
        ),
        sa.ForeignKeyConstraint(
            ["driver_id"], ["users.id"], name=op.f("fk_transactions_driver_id")
        ),
        sa.ForeignKeyConstraint(["fleet_id"], ["fleets.id"], name=op.f("fk_transactions_fleet_id")),
        sa.ForeignKeyConstraint(
            ["purchase_id"], ["transactions.id"], name=op.f("fk_transactions_purchase_id")
        ),
        sa.ForeignKeyConstraint(
            ["reviewed_by_id"], ["users.id"], name=op.f("fk_transactions_reviewed_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["station_id"], ["stations.id"], name=op.f("fk_transactions_station_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_transactions")),
    )
    op.create_index(
        "ix_transactions_awaiting_review",
        "transactions",
        ["fleet_id", "at", "id"],
        postgresql_where="flags <> '{}' AND reviewed_at IS NULL",
    )
    op.create_index(op.f("ix_transactions_card_id_at_id"), "transactions", ["card_id", "at", "id"])
    op.create_index(
        op.f("ix_transactions_card_id_driver_id_at_id"),
        "transactions",
        ["card_id", "driver_id", "at", "id"],
    )
    op.create_index(
        op.f("ix_transactions_card_id_fuel_at_id"), "transactions", ["card_id", "fuel", "at", "id"]
    )
    op.create_index(
        op.f("ix_transactions_driver_id_at_id"), "transactions", ["driver_id", "at", "id"]
    )
    op.create_index(
        op.f("ix_transactions_driver_id_fuel_at_id"),
        "transactions",
        ["driver_id", "fuel", "at", "id"],
    )
    op.create_index(
        op.f("ix_transactions_fleet_id_at_id"), "transactions", ["fleet_id", "at", "id"]
    )
    op.create_index(
        op.f("ix_transactions_fleet_id_fuel_at_id"),
        "transactions",
        ["fleet_id", "fuel", "at", "id"],
    )
    op.create_index(
        "ix_transactions_holds",
        "transactions",
        ["fleet_id", "at"],
        postgresql_where="status = 'pending'",
    )
    op.create_index(
        op.f("ix_transactions_issuer_reference_kind"),
        "transactions",
        ["issuer_reference", "kind"],
        unique=True,
    )
    op.create_index(op.f("ix_transactions_lineage_id_at"), "transactions", ["lineage_id", "at"])
    op.create_index(
        op.f("ix_transactions_purchase_id"),
        "transactions",
        ["purchase_id"],
        postgresql_where="purchase_id IS NOT NULL",
    )
    op.create_table(
        "spending_rollups",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("fleet_id", sa.Uuid(), nullable=False),
        sa.Column("level", sa.String(32), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("fuel", sa.String(32), nullable=False),
        sa.Column("card_id", sa.Uuid(), nullable=True),
        sa.Column("driver_id", sa.Uuid(), nullable=True),
        sa.Column("purchase_count", sa.Integer(), nullable=False),
        sa.Column("total", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("gallons", sa.Numeric(precision=15, scale=3), nullable=False),
        sa.Column("discount_total", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("missed_savings", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.CheckConstraint(
            "fuel IN ('regular', 'midgrade', 'premium', 'diesel')",
            name=op.f("ck_spending_rollups_fuel"),
        ),
        sa.CheckConstraint(
            "level IN ('hour', 'day', 'month', 'card_month')",
            name=op.f("ck_spending_rollups_level"),
        ),
        sa.ForeignKeyConstraint(
            ["card_id"], ["cards.id"], name=op.f("fk_spending_rollups_card_id")
        ),
        sa.ForeignKeyConstraint(
            ["driver_id"], ["users.id"], name=op.f("fk_spending_rollups_driver_id")
        ),
        sa.ForeignKeyConstraint(
            ["fleet_id"], ["fleets.id"], name=op.f("fk_spending_rollups_fleet_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_spending_rollups")),
    )
    op.create_index(
        op.f("ix_spending_rollups_card_id_starts_at"),
        "spending_rollups",
        ["card_id", "starts_at"],
        postgresql_where="card_id IS NOT NULL",
    )
    op.create_index(
        op.f("ix_spending_rollups_driver_id_starts_at"),
        "spending_rollups",
        ["driver_id", "starts_at"],
        postgresql_where="driver_id IS NOT NULL",
    )
    op.create_index(
        "uq_spending_rollups_bucket",
        "spending_rollups",
        ["fleet_id", "level", "starts_at", "fuel", "card_id", "driver_id"],
        unique=True,
        postgresql_nulls_not_distinct=True,
    )
