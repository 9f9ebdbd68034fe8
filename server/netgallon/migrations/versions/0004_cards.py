"""Create cards, their orders, history and limit overrides."""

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
        sa.Column("replaces_card_id", sa.Uuid(), nullable=True),
        sa.Column("issuer_token", sa.Text(), nullable=True),
        sa.Column("last4", sa.CHAR(length=4), nullable=True),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("activated_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("disabled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("per_txn_limit", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("daily_limit", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("monthly_limit", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("allowed_fuels", postgresql.ARRAY(sa.String(32)), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "is_current",
            sa.Boolean(),
            sa.Computed("status IN ('ordered', 'active', 'disabled')", persisted=True),
            nullable=False,
        ),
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
        sa.ForeignKeyConstraint(
            ["replaces_card_id"], ["cards.id"], name=op.f("fk_cards_replaces_card_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cards")),
        sa.UniqueConstraint("issuer_token", name=op.f("uq_cards_issuer_token")),
    )
    op.create_index(
        op.f("ix_cards_fleet_id_is_current_created_at_id"),
        "cards",
        ["fleet_id", "is_current", "created_at", "id"],
    )
    op.create_index(op.f("ix_cards_lineage_id"), "cards", ["lineage_id"])
    op.create_index(
        "uq_cards_current_driver",
        "cards",
        ["driver_id"],
        unique=True,
        postgresql_where="is_current",
    )
    op.create_table(
        "card_orders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("fleet_id", sa.Uuid(), nullable=False),
        sa.Column("card_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("reason", sa.String(32), nullable=True),
        sa.Column("ship_name", sa.Text(), nullable=False),
        sa.Column("ship_address", sa.Text(), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("carrier", sa.Text(), nullable=True),
        sa.Column("tracking_number", sa.Text(), nullable=True),
        sa.Column("shipped_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("delivered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("idempotency_key", sa.Text(), nullable=False),
        sa.Column("request_fingerprint", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(kind = 'replacement') = (reason IS NOT NULL)",
            name=op.f("ck_card_orders_reason_for_kind"),
        ),
        sa.CheckConstraint("kind IN ('new', 'replacement')", name=op.f("ck_card_orders_kind")),
        sa.CheckConstraint(
            "reason IN ('lost', 'stolen', 'damaged')", name=op.f("ck_card_orders_reason")
        ),
        sa.CheckConstraint(
            "status IN ('requested', 'shipped', 'delivered')", name=op.f("ck_card_orders_status")
        ),
        sa.ForeignKeyConstraint(["card_id"], ["cards.id"], name=op.f("fk_card_orders_card_id")),
        sa.ForeignKeyConstraint(["fleet_id"], ["fleets.id"], name=op.f("fk_card_orders_fleet_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_card_orders")),
        sa.UniqueConstraint("card_id", name=op.f("uq_card_orders_card_id")),
        sa.UniqueConstraint(
            "fleet_id", "idempotency_key", name=op.f("uq_card_orders_fleet_id_idempotency_key")
        ),
    )
    op.create_table(
        "card_events",
        sa.Column("id", sa.Integer(), sa.Identity(always=False), nullable=False),
        sa.Column("card_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("details", postgresql.JSONB(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "kind IN ('ordered', 'shipped', 'delivered', 'activated', 'disabled', 'enabled', 'replaced', 'reinstated', 'cancelled', 'limits_changed', 'driver_changed', 'override_requested', 'override_approved', 'override_refused', 'override_used', 'override_released')",
            name=op.f("ck_card_events_kind"),
        ),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_card_events_actor_id")),
        sa.ForeignKeyConstraint(["card_id"], ["cards.id"], name=op.f("fk_card_events_card_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_card_events")),
    )
    op.create_index(op.f("ix_card_events_card_id_id"), "card_events", ["card_id", "id"])
    op.create_table(
        "limit_overrides",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("fleet_id", sa.Uuid(), nullable=False),
        sa.Column("card_id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("recorded_status", sa.String(32), nullable=False),
        sa.Column("decided_by_id", sa.Uuid(), nullable=True),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("transaction_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "recorded_status IN ('requested', 'approved', 'refused', 'used', 'expired')",
            name=op.f("ck_limit_overrides_recorded_status"),
        ),
        sa.CheckConstraint("amount > 0", name=op.f("ck_limit_overrides_amount")),
        sa.ForeignKeyConstraint(["card_id"], ["cards.id"], name=op.f("fk_limit_overrides_card_id")),
        sa.ForeignKeyConstraint(
            ["decided_by_id"], ["users.id"], name=op.f("fk_limit_overrides_decided_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["driver_id"], ["users.id"], name=op.f("fk_limit_overrides_driver_id")
        ),
        sa.ForeignKeyConstraint(
            ["fleet_id"], ["fleets.id"], name=op.f("fk_limit_overrides_fleet_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_limit_overrides")),
        sa.UniqueConstraint("transaction_id", name=op.f("uq_limit_overrides_transaction_id")),
    )
    op.create_index(op.f("ix_limit_overrides_card_id"), "limit_overrides", ["card_id"])
    op.create_index(
        op.f("ix_limit_overrides_fleet_id_created_at_id"),
        "limit_overrides",
        ["fleet_id", "created_at", "id"],
    )
