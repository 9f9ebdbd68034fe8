"""Create invoices, payment methods and payments."""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_table(
        "invoices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("fleet_id", sa.Uuid(), nullable=False),
        sa.Column(
            "serial_number", sa.BigInteger(), sa.Identity(always=False, start=10001), nullable=False
        ),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("period_start", sa.Date(), nullable=False),
        sa.Column("period_end", sa.Date(), nullable=False),
        sa.Column("issued_on", sa.Date(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("line_count", sa.Integer(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("paid", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("pending", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("last_reminder", sa.String(32), nullable=True),
        sa.CheckConstraint("kind IN ('monthly', 'on_demand')", name=op.f("ck_invoices_kind")),
        sa.CheckConstraint(
            "last_reminder IN ('due_soon', 'overdue')", name=op.f("ck_invoices_last_reminder")
        ),
        sa.CheckConstraint(
            "paid >= 0 AND pending >= 0 AND paid + pending <= amount",
            name=op.f("ck_invoices_amounts"),
        ),
        sa.ForeignKeyConstraint(["fleet_id"], ["fleets.id"], name=op.f("fk_invoices_fleet_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invoices")),
    )
    op.create_index(
        op.f("ix_invoices_fleet_id_serial_number"), "invoices", ["fleet_id", "serial_number"]
    )
    op.create_index(
        "ix_invoices_unpaid",
        "invoices",
        ["fleet_id", "serial_number"],
        postgresql_where="paid < amount",
    )
    op.create_index(
        "uq_invoices_month",
        "invoices",
        ["fleet_id", "period_end"],
        unique=True,
        postgresql_where="kind = 'monthly'",
    )
    op.create_table(
        "payment_methods",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("fleet_id", sa.Uuid(), nullable=False),
        sa.Column("processor_token", sa.Text(), nullable=False),
        sa.Column("bank_name", sa.Text(), nullable=False),
        sa.Column("holder_name", sa.Text(), nullable=False),
        sa.Column("account_type", sa.String(32), nullable=False),
        sa.Column("last4", sa.CHAR(length=4), nullable=False),
        sa.Column("is_default", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("removed_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "account_type IN ('checking', 'savings')", name=op.f("ck_payment_methods_account_type")
        ),
        sa.ForeignKeyConstraint(
            ["fleet_id"], ["fleets.id"], name=op.f("fk_payment_methods_fleet_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payment_methods")),
    )
    op.create_index(op.f("ix_payment_methods_fleet_id"), "payment_methods", ["fleet_id"])
    op.create_index(
        "uq_payment_methods_default",
        "payment_methods",
        ["fleet_id"],
        unique=True,
        postgresql_where="is_default",
    )
    op.create_table(
        "payments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("fleet_id", sa.Uuid(), nullable=False),
        sa.Column("invoice_id", sa.Uuid(), nullable=False),
        sa.Column("payment_method_id", sa.Uuid(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("processor_ref", sa.Text(), nullable=True),
        sa.Column("idempotency_key", sa.Text(), nullable=False),
        sa.Column("request_fingerprint", sa.Text(), nullable=False),
        sa.Column("in_flight_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("next_check_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "status IN ('pending', 'settled', 'failed', 'returned')",
            name=op.f("ck_payments_status"),
        ),
        sa.CheckConstraint("amount > 0", name=op.f("ck_payments_amount")),
        sa.ForeignKeyConstraint(
            ["created_by_id"], ["users.id"], name=op.f("fk_payments_created_by_id")
        ),
        sa.ForeignKeyConstraint(["fleet_id"], ["fleets.id"], name=op.f("fk_payments_fleet_id")),
        sa.ForeignKeyConstraint(
            ["invoice_id"], ["invoices.id"], name=op.f("fk_payments_invoice_id")
        ),
        sa.ForeignKeyConstraint(
            ["payment_method_id"],
            ["payment_methods.id"],
            name=op.f("fk_payments_payment_method_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payments")),
        sa.UniqueConstraint(
            "fleet_id", "idempotency_key", name=op.f("uq_payments_fleet_id_idempotency_key")
        ),
    )
    op.create_index(op.f("ix_payments_invoice_id"), "payments", ["invoice_id"])
    op.create_index(
        "ix_payments_pending", "payments", ["next_check_at"], postgresql_where="status = 'pending'"
    )
    op.create_foreign_key(
        op.f("fk_transactions_invoice_id"), "transactions", "invoices", ["invoice_id"], ["id"]
    )
    op.create_index(
        "ix_transactions_invoice_lines",
        "transactions",
        ["invoice_id", "at", "id"],
        postgresql_where="invoice_id IS NOT NULL",
    )
    op.create_index(
        "ix_transactions_unbilled",
        "transactions",
        ["fleet_id", "at"],
        postgresql_where="status = 'posted' AND invoice_id IS NULL",
    )
