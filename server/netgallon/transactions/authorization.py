"""Answers a pump's request, and releases the holds that no capture follows."""

from decimal import Decimal

from sqlalchemy import select

from netgallon.accounts.locking import lock_fleet
from netgallon.cards.models import Card
from netgallon.cards.override_usage import release_override, use_override
from netgallon.core.clock import get_utc_now
from netgallon.core.database import db
from netgallon.core.errors import NotFoundError
from netgallon.core.jobs import isolate_fleet_failure
from netgallon.notifications.models import NotificationEvent
from netgallon.notifications.service import NotificationContent, notify_driver, notify_managers
from netgallon.stations.external_ids import find_station_by_external_id
from netgallon.transactions.allowance import Allowance
from netgallon.transactions.decision import DECLINE_REASONS, decide_purchase
from netgallon.transactions.issuer_schemas import (
    AuthorizationDecision,
    AuthorizationRequest,
    ReversalEvent,
)
from netgallon.transactions.models import (
    LIMIT_DECLINE_CODES,
    DeclineCode,
    Transaction,
    TransactionStatus,
)
from netgallon.transactions.records import build_purchase, lock_purchase
from netgallon.transactions.spending import HOLD_DURATION, IS_PENDING

# A pump asks for this amount when it wants to know how much it may dispense.
NOMINAL_AMOUNT = Decimal(1)


def authorize_purchase(request: AuthorizationRequest) -> AuthorizationDecision:
    """Hold as much of the request as the card allows. A repeated request gets the same answer."""
    station = find_station_by_external_id(request.station_id)
    try:
        fleet, card, purchase = lock_purchase(request)
    except NotFoundError as error:
        return _build_decline(error.code, error.reason)

    if purchase is None:
        now = get_utc_now()
        outcome = decide_purchase(fleet, card, station, request.fuel, now)
        purchase = build_purchase(request, card, station, now)
        purchase.fuel = request.fuel
        if isinstance(outcome, DeclineCode):
            _record_decline(purchase, card, outcome)
        else:
            _record_hold(purchase, request.amount, outcome)
    db.session.commit()
    return _build_decision(purchase)


def reverse_authorization(event: ReversalEvent) -> None:
    """Release a hold. A reversal that arrives first stops its authorization from holding."""
    _, card, purchase = lock_purchase(event)
    if purchase is None:
        station = find_station_by_external_id(event.station_id)
        purchase = build_purchase(event, card, station, get_utc_now())
        purchase.status = TransactionStatus.REVERSED
        db.session.add(purchase)
    elif purchase.status is TransactionStatus.PENDING:
        _release_hold(purchase, TransactionStatus.REVERSED)


def expire_holds() -> None:
    is_expired = IS_PENDING & (Transaction.at <= get_utc_now() - HOLD_DURATION)
    fleet_ids = db.session.scalars(select(Transaction.fleet_id).where(is_expired).distinct()).all()
    for fleet_id in fleet_ids:
        with isolate_fleet_failure(fleet_id):
            lock_fleet(fleet_id)
            holds = db.session.scalars(
                select(Transaction).where(Transaction.fleet_id == fleet_id, is_expired)
            )
            for hold in holds.all():
                _release_hold(hold, TransactionStatus.EXPIRED)
            db.session.commit()


def _record_hold(purchase: Transaction, requested_amount: Decimal, allowance: Allowance) -> None:
    if requested_amount == NOMINAL_AMOUNT:
        requested_amount = allowance.card_amount
    amount = min(requested_amount, allowance.amount)
    purchase.status = TransactionStatus.PENDING
    purchase.approved_amount = amount
    purchase.is_capped_by_credit = amount < min(requested_amount, allowance.card_amount)
    if allowance.override and amount > allowance.limit_amount:
        purchase.limit_override_id = allowance.override.id
        use_override(allowance.override, purchase.id)
    db.session.add(purchase)


def _release_hold(hold: Transaction, status: TransactionStatus) -> None:
    hold.status = status
    release_override(hold.id)


def _record_decline(purchase: Transaction, card: Card, code: DeclineCode) -> None:
    purchase.status = TransactionStatus.DECLINED
    purchase.decline_code = code
    db.session.add(purchase)

    detail_path = f"transactions/{purchase.id}"
    holder = f"{card.driver.name}'s card" if card.driver else "The card"
    outcome = f"was declined at {purchase.station_name}. {DECLINE_REASONS[code]}"
    notify_managers(
        card.fleet_id,
        _build_decline_notification(f"{holder} ending in {card.last4} {outcome}", detail_path),
    )
    # My card is where a driver asks for a limit override.
    driver_path = "my-card" if code in LIMIT_DECLINE_CODES else detail_path
    notify_driver(card.driver, _build_decline_notification(f"Your card {outcome}", driver_path))


def _build_decline_notification(body: str, path: str) -> NotificationContent:
    return NotificationContent(NotificationEvent.TXN_DECLINED, "Purchase declined", body, path)


def _build_decision(purchase: Transaction) -> AuthorizationDecision:
    if purchase.decline_code:
        return _build_decline(purchase.decline_code, DECLINE_REASONS[purchase.decline_code])
    is_released = purchase.status in (TransactionStatus.REVERSED, TransactionStatus.EXPIRED)
    if is_released or purchase.approved_amount is None:
        return _build_decline("purchase_closed", "This purchase has already ended.")
    return AuthorizationDecision(is_approved=True, approved_amount=purchase.approved_amount)


def _build_decline(code: str, reason: str) -> AuthorizationDecision:
    return AuthorizationDecision(
        is_approved=False, approved_amount=Decimal(0), decline_code=code, reason=reason
    )
