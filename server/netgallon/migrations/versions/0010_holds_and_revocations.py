"""Record what limited a hold, allow push-only notifications, and revoke removed bank accounts."""

import sqlalchemy as sa
from alembic import op

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    op.add_column(
        "transactions",
        sa.Column("is_capped_by_credit", sa.Boolean(), server_default=sa.false(), nullable=False),
    )
    op.add_column("transactions", sa.Column("limit_override_id", sa.Uuid(), nullable=True))
    op.create_foreign_key(
        op.f("fk_transactions_limit_override_id"),
        "transactions",
        "limit_overrides",
        ["limit_override_id"],
        ["id"],
    )
    op.execute("""
        UPDATE transactions SET limit_override_id = limit_overrides.id
        FROM limit_overrides WHERE limit_overrides.transaction_id = transactions.id
    """)
    op.alter_column("notifications", "event", nullable=True)
    # An account that was removed and added again shares its token with a row that is in use.
    op.execute("""
        INSERT INTO outbox_messages (id, kind, payload, status, attempt_count, next_attempt_at, created_at)
        SELECT gen_random_uuid(), 'revoke_bank_account', jsonb_build_object('method_id', id), 'pending', 0, now(), now()
        FROM payment_methods AS removed
        WHERE removed_at IS NOT NULL AND NOT EXISTS (
            SELECT FROM payment_methods
            WHERE fleet_id = removed.fleet_id AND processor_token = removed.processor_token
                AND removed_at IS NULL
        )
    """)
