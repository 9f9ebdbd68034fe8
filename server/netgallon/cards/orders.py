"""Ordering, replacing and cancelling cards."""

import uuid

from sqlalchemy import select

from netgallon.accounts.locking import lock_fleet
from netgallon.accounts.models import Fleet, User
from netgallon.cards.history import record_event
from netgallon.cards.models import (
    Card,
    CardEventKind,
    CardOrder,
    CardOrderKind,
    CardStatus,
    ReplacementReason,
)
from netgallon.cards.notices import format_card_name, notify_card_status
from netgallon.cards.queries import find_current_card, get_card, lock_card
from netgallon.cards.schemas import NewCardRequest, ReplacementRequest
from netgallon.cards.service import check_limits
from netgallon.cards.transitions import CardAction, apply_action
from netgallon.core.database import db
from netgallon.core.errors import InvalidFieldError
from netgallon.core.idempotency import Idempotency
from netgallon.outbox.service import enqueue_message

SUBMIT_CARD_ORDER = "submit_card_order"
CANCEL_CARD_ORDER = "cancel_card_order"


def order_card(
    fleet: Fleet, manager: User, request: NewCardRequest, idempotency: Idempotency
) -> Card:
    lock_fleet(fleet.id)
    if replayed_card := _find_replayed_card(fleet, idempotency):
        return replayed_card
    check_limits(fleet, request)
    card = Card(
        fleet_id=fleet.id,
        driver=_get_eligible_driver(fleet, request.driver_id) if request.driver_id else None,
        status=CardStatus.ORDERED,
        per_txn_limit=request.per_txn_limit,
        daily_limit=request.daily_limit,
        monthly_limit=request.monthly_limit,
        allowed_fuels=request.allowed_fuels,
    )
    order = CardOrder(
        kind=CardOrderKind.NEW, ship_name=request.ship_name, ship_address=request.ship_address
    )
    _add_order(card, order, manager, idempotency)
    notify_card_status(card, "Card ordered", f"was ordered by {manager.name}.")
    db.session.commit()
    return card


def replace_card(
    fleet: Fleet,
    manager: User,
    card_id: uuid.UUID,
    request: ReplacementRequest,
    idempotency: Idempotency,
) -> Card:
    """Retire the card and return its ordered replacement."""
    lock_fleet(fleet.id)
    if replayed_card := _find_replayed_card(fleet, idempotency):
        return replayed_card
    old_card = get_card(fleet, card_id)
    reason_text = f"Reported {request.reason}"
    apply_action(old_card, CardAction.REPLACE, manager, reason_text)
    if old_card.can_purchase and request.reason is not ReplacementReason.DAMAGED:
        apply_action(old_card, CardAction.DISABLE, manager, reason_text)
    order = _build_replacement_order(old_card, request)
    # The unique index on a driver's current card is checked after each statement.
    db.session.flush()
    new_card = Card(
        fleet_id=fleet.id,
        driver=old_card.driver,
        lineage_id=old_card.lineage_id,
        predecessor=old_card,
        status=CardStatus.ORDERED,
        per_txn_limit=old_card.per_txn_limit,
        daily_limit=old_card.daily_limit,
        monthly_limit=old_card.monthly_limit,
        allowed_fuels=old_card.allowed_fuels,
    )
    _add_order(new_card, order, manager, idempotency)
    outcome = "works until the new one is activated" if old_card.can_purchase else "no longer works"
    notify_card_status(
        old_card,
        "Card replaced",
        f"was reported {request.reason} and {outcome}. A new card has been ordered.",
    )
    db.session.commit()
    return new_card


def cancel_order(fleet: Fleet, manager: User, card_id: uuid.UUID) -> Card:
    card = lock_card(fleet, card_id)
    if card.status is not CardStatus.CANCELLED:
        close_order(card, manager, f"was cancelled by {manager.name}.")
        request_issuer_cancellation(card)
    db.session.commit()
    return card


def close_order(card: Card, actor: User | None, predicate: str, *details: str) -> None:
    """Cancel an ordered card, and put back the damaged card that it was to replace."""
    apply_action(card, CardAction.CANCEL, actor, *details)
    if predecessor := card.working_predecessor:
        db.session.flush()
        apply_action(predecessor, CardAction.REINSTATE, actor, "Its replacement was cancelled")
        predicate += f" The {format_card_name(predecessor)} stays in use."
    notify_card_status(card, "Card order cancelled", predicate)


def request_issuer_cancellation(card: Card) -> None:
    if card.order:
        enqueue_message(CANCEL_CARD_ORDER, order_id=card.order.id)


def _find_replayed_card(fleet: Fleet, idempotency: Idempotency) -> Card | None:
    order = db.session.scalar(
        select(CardOrder).where(
            CardOrder.fleet_id == fleet.id, CardOrder.idempotency_key == idempotency.key
        )
    )
    if order is None:
        return None
    idempotency.check_replay(order.request_fingerprint)
    return order.card


def _get_eligible_driver(fleet: Fleet, driver_id: uuid.UUID) -> User:
    driver = db.session.get(User, driver_id, populate_existing=True)
    if driver is None or driver.fleet_id != fleet.id:
        reason = "We couldn't find that driver."
    elif not driver.active:
        reason = f"{driver.name} is deactivated. Choose another driver."
    elif find_current_card(driver.id):
        reason = f"{driver.name} already has a card. Replace that card instead."
    else:
        return driver
    raise InvalidFieldError(f"driver_id={driver_id} is ineligible", field="driverId", reason=reason)


def _build_replacement_order(old_card: Card, request: ReplacementRequest) -> CardOrder:
    old_order = old_card.order
    ship_name = request.ship_name or (old_order and old_order.ship_name)
    ship_address = request.ship_address or (old_order and old_order.ship_address)
    if not (ship_name and ship_address):
        raise InvalidFieldError(
            f"card_id={old_card.id} has no earlier order to take the shipping fields from",
            field="shipAddress" if ship_name else "shipName",
            reason="Enter the name and address to send the new card to.",
        )
    return CardOrder(
        kind=CardOrderKind.REPLACEMENT,
        reason=request.reason,
        ship_name=ship_name,
        ship_address=ship_address,
    )


def _add_order(card: Card, order: CardOrder, manager: User, idempotency: Idempotency) -> None:
    order.fleet_id = card.fleet_id
    order.idempotency_key = idempotency.key
    order.request_fingerprint = idempotency.fingerprint
    card.order = order
    db.session.add(card)
    db.session.flush()
    details = [f"Replaces the {format_card_name(card.predecessor)}"] if card.predecessor else []
    record_event(card, CardEventKind.ORDERED, manager, *details, f"Ships to {order.ship_name}")
    enqueue_message(SUBMIT_CARD_ORDER, order_id=order.id)
