"""Applies the issuer's answers and events to card orders."""

import uuid

from netgallon.accounts.locking import lock_fleet
from netgallon.cards.history import record_event
from netgallon.cards.models import CardEventKind, CardOrder, CardOrderStatus, CardStatus
from netgallon.cards.notices import notify_card_status
from netgallon.cards.orders import close_order, request_issuer_cancellation
from netgallon.cards.schemas import IssuedCard, IssuerCardEvent
from netgallon.core.database import db
from netgallon.core.errors import NotFoundError
from netgallon.core.webhooks import record_webhook_event


def record_acceptance(order_id: uuid.UUID, issued_card: IssuedCard) -> None:
    order = _lock_order(order_id)
    _store_identifiers(order, issued_card)
    # A cancellation that overtook the order found nothing to cancel at the issuer.
    if order.card.status is CardStatus.CANCELLED:
        request_issuer_cancellation(order.card)


def record_rejection(order_id: uuid.UUID, reason: str) -> None:
    card = _lock_order(order_id).card
    if card.status is CardStatus.ORDERED:
        close_order(card, None, f"was refused by the card issuer. {reason}", reason)


def report_failed_submission(order_id: uuid.UUID) -> None:
    """The order stays open, so that an operator's retry can still deliver it."""
    card = _lock_order(order_id).card
    if card.status is CardStatus.ORDERED and card.issuer_token is None:
        predicate = "couldn't be sent to the card issuer. A manager can cancel it and order again."
        notify_card_status(card, "Card order failed", predicate)


def process_card_event(event: IssuerCardEvent) -> None:
    """Record a shipment or delivery. Events can repeat and can arrive in either order."""
    order = _lock_order(event.order_id)
    if record_webhook_event("issuer", event.id):
        _store_identifiers(order, event)
        order.carrier = event.carrier or order.carrier
        order.tracking_number = event.tracking_number or order.tracking_number
        if event.type == "card.shipped" and order.shipped_at is None:
            _record_shipment(order, event)
        if event.type == "card.delivered" and order.delivered_at is None:
            _record_delivery(order, event)
    db.session.commit()


def _record_shipment(order: CardOrder, event: IssuerCardEvent) -> None:
    order.shipped_at = event.occurred_at
    if order.status is CardOrderStatus.DELIVERED:
        return
    order.status = CardOrderStatus.SHIPPED
    record_event(order.card, CardEventKind.SHIPPED, None)
    if order.card.status is CardStatus.ORDERED:
        notify_card_status(order.card, "Card shipped", "is on its way.")


def _record_delivery(order: CardOrder, event: IssuerCardEvent) -> None:
    order.delivered_at = event.occurred_at
    order.status = CardOrderStatus.DELIVERED
    record_event(order.card, CardEventKind.DELIVERED, None)
    if order.card.status is CardStatus.ORDERED:
        notify_card_status(order.card, "Card delivered", "has arrived. Activate it to use it.")


def _store_identifiers(order: CardOrder, issued_card: IssuedCard) -> None:
    if order.card.issuer_token is None:
        order.card.issuer_token = issued_card.card_token
        order.card.last4 = issued_card.last4


def _lock_order(order_id: uuid.UUID) -> CardOrder:
    order = db.session.get(CardOrder, order_id)
    if order is None:
        raise NotFoundError(f"order_id={order_id} is unknown", reason="No order has this orderId.")
    lock_fleet(order.fleet_id)
    # Discard what was read before the lock.
    db.session.expire_all()
    return order
