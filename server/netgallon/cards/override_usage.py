"""Applies approved limit overrides to purchases, in the caller's transaction and fleet lock."""

import uuid

from sqlalchemy import bindparam, select

from netgallon.cards.history import record_event
from netgallon.cards.models import Card, CardEventKind, LimitOverride, LimitOverrideStatus
from netgallon.core.database import db
from netgallon.core.money import format_money

# A driver's unused approval, on a card or on one that it replaces.
SELECT_USABLE_OVERRIDE = (
    select(LimitOverride)
    .join(LimitOverride.card)
    .where(
        Card.lineage_id == bindparam("lineage_id"),
        LimitOverride.driver_id == bindparam("driver_id"),
        LimitOverride.recorded_status == LimitOverrideStatus.APPROVED,
        LimitOverride.expires_at > bindparam("now"),
    )
    .order_by(LimitOverride.created_at.desc())
    .limit(1)
)


def use_override(override: LimitOverride, transaction_id: uuid.UUID) -> None:
    """Bind the approval to `transaction_id`, so that only that purchase's release restores it."""
    if override.transaction_id == transaction_id:
        return
    override.recorded_status = LimitOverrideStatus.USED
    override.transaction_id = transaction_id
    record_event(override.card, CardEventKind.OVERRIDE_USED, None, describe_amount(override))


def release_override(transaction_id: uuid.UUID) -> None:
    """Make an approval usable again, because its authorization ended without a purchase."""
    override = db.session.scalar(
        select(LimitOverride).where(LimitOverride.transaction_id == transaction_id)
    )
    if override is None:
        return
    override.recorded_status = LimitOverrideStatus.APPROVED
    override.transaction_id = None
    record_event(override.card, CardEventKind.OVERRIDE_RELEASED, None, "No fuel was bought")


def describe_amount(override: LimitOverride) -> str:
    return f"{format_money(override.amount)} extra for one purchase"
