"""Changes to an existing card: its status, limits and driver."""

import uuid

from netgallon.accounts.limits import check_limit_order
from netgallon.accounts.models import Fleet, Role, User
from netgallon.cards.history import record_event
from netgallon.cards.models import CURRENT_STATUSES, Card, CardEventKind, CardStatus
from netgallon.cards.notices import format_card_name, notify_card_status
from netgallon.cards.queries import create_missing_card_error, find_current_card, lock_card
from netgallon.cards.schemas import CardLimits, CardLimitsUpdate
from netgallon.cards.transitions import CardAction, apply_action
from netgallon.core.database import db
from netgallon.core.errors import ConflictError, InvalidFieldError
from netgallon.core.fuels import Fuel
from netgallon.core.money import format_money

# Each status change returns the card unchanged when it is already in the requested state,
# so that a retry after a timeout succeeds.


def disable_card(fleet: Fleet, manager: User, card_id: uuid.UUID) -> Card:
    card = lock_card(fleet, card_id)
    if card.disabled_at is None:
        _disable_and_notify(card, manager)
    db.session.commit()
    return card


def enable_card(fleet: Fleet, manager: User, card_id: uuid.UUID) -> Card:
    card = lock_card(fleet, card_id)
    if card.status is not CardStatus.ACTIVE:
        apply_action(card, CardAction.ENABLE, manager)
        notify_card_status(card, "Card enabled", f"was enabled by {manager.name}.")
    db.session.commit()
    return card


def activate_card(fleet: Fleet, user: User, card_id: uuid.UUID) -> Card:
    """Activate a delivered card, as a manager or as the card's driver."""
    card = lock_card(fleet, card_id)
    if user.role is not Role.MANAGER and card.driver_id != user.id:
        raise create_missing_card_error(card_id)
    if card.status is not CardStatus.ACTIVE:
        apply_action(card, CardAction.ACTIVATE, user)
        predicate = "is active and ready for the pump."
        if predecessor := card.working_predecessor:
            apply_action(predecessor, CardAction.DISABLE, user, "Its replacement was activated")
            predicate += f" The old {format_card_name(predecessor)} no longer works."
        notify_card_status(card, "Card activated", predicate)
    db.session.commit()
    return card


def _disable_and_notify(card: Card, manager: User, *details: str) -> None:
    apply_action(card, CardAction.DISABLE, manager, *details)
    notify_card_status(card, "Card disabled", f"was disabled by {manager.name}.")


def check_limits(fleet: Fleet, limits: CardLimits) -> None:
    check_limit_order(
        limits.per_txn_limit,
        limits.daily_limit,
        limits.monthly_limit,
        per_txn_field="perTxnLimit",
        daily_field="dailyLimit",
    )
    refused_fuels = [fuel for fuel in limits.allowed_fuels if fuel not in fleet.allowed_fuels]
    if refused_fuels:
        raise InvalidFieldError(
            f"allowed_fuels={refused_fuels} are not allowed for fleet_id={fleet.id}",
            code="fuel_not_allowed",
            field="allowedFuels",
            reason=f"Your account settings don't allow {', '.join(refused_fuels)}.",
        )


def update_limits(
    fleet: Fleet, manager: User, card_id: uuid.UUID, update: CardLimitsUpdate
) -> Card:
    card = lock_card(fleet, card_id)
    if card.status not in CURRENT_STATUSES:
        raise ConflictError(
            f"card_id={card.id} has status={card.status}",
            code="invalid_card_state",
            reason=f"This card has been {card.status}, so its limits can't be changed.",
        )
    check_limits(fleet, update)
    if _describe_limit_changes(card, update):
        _check_version(card, update.version)
        _write_limits(card, manager, update)
        if predecessor := card.working_predecessor:
            _write_limits(predecessor, manager, update)
    db.session.commit()
    return card


def _check_version(card: Card, version: int) -> None:
    if version != card.version:
        raise ConflictError(
            f"version={version} differs from version={card.version} of card_id={card.id}",
            code="stale_version",
            reason="Someone else changed these limits while you were editing.",
        )


def _write_limits(card: Card, manager: User, limits: CardLimits) -> None:
    changes = _describe_limit_changes(card, limits)
    card.per_txn_limit = limits.per_txn_limit
    card.daily_limit = limits.daily_limit
    card.monthly_limit = limits.monthly_limit
    card.allowed_fuels = limits.allowed_fuels
    card.version += 1
    record_event(card, CardEventKind.LIMITS_CHANGED, manager, *changes)


def _describe_limit_changes(card: Card, limits: CardLimits) -> list[str]:
    comparisons = [
        ("Per purchase", format_money(card.per_txn_limit), format_money(limits.per_txn_limit)),
        ("Daily", format_money(card.daily_limit), format_money(limits.daily_limit)),
        ("Monthly", format_money(card.monthly_limit), format_money(limits.monthly_limit)),
        ("Fuels", _format_fuels(card.allowed_fuels), _format_fuels(limits.allowed_fuels)),
    ]
    return [f"{label}: {old} → {new}" for label, old, new in comparisons if old != new]


def _format_fuels(fuels: list[Fuel]) -> str:
    return ", ".join(fuel.capitalize() for fuel in fuels)


def assign_driver_card(manager: User, user: User, card_id: uuid.UUID | None) -> None:
    """Give `user` the card, or no card. The caller holds the fleet's lock and commits."""
    old_card = find_current_card(user.id)
    if card_id == (old_card.id if old_card else None):
        return
    new_card = _get_assignable_card(manager, card_id) if card_id else None
    if old_card:
        # The driver may still carry the card, which an unassigned state would let buy again.
        if not user.active and old_card.can_purchase:
            _disable_and_notify(old_card, manager, "Its driver was deactivated")
        _change_driver(old_card, manager, None)
        # The unique index on a driver's current card is checked after each statement.
        db.session.flush()
    if new_card:
        _change_driver(new_card, manager, user)


def _get_assignable_card(manager: User, card_id: uuid.UUID) -> Card:
    card = db.session.get(Card, card_id, populate_existing=True)
    if card is None or card.fleet_id != manager.fleet_id:
        reason = "We couldn't find that card."
    elif card.status not in CURRENT_STATUSES:
        reason = f"That card has been {card.status}. Choose another."
    elif card.driver is not None:
        reason = f"That card belongs to {card.driver.name}. Remove it from them first."
    else:
        return card
    raise InvalidFieldError(f"card_id={card_id} is not assignable", field="cardId", reason=reason)


def _change_driver(card: Card, manager: User, driver: User | None) -> None:
    # The previous driver still carries the damaged card, which shares this card's limits.
    if predecessor := card.working_predecessor:
        _disable_and_notify(predecessor, manager, "Its replacement changed driver")
    names = [user.name if user else "Unassigned" for user in (card.driver, driver)]
    card.driver = driver
    record_event(card, CardEventKind.DRIVER_CHANGED, manager, " → ".join(names))
