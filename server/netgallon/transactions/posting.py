"""Posts captures and refunds to the fleet's balance."""

import uuid
from decimal import Decimal

from sqlalchemy import func, select

from netgallon.accounts.models import Fleet
from netgallon.cards.override_usage import use_override
from netgallon.core.clock import get_utc_now
from netgallon.core.database import db
from netgallon.core.errors import ConflictError, InvalidFieldError
from netgallon.core.money import format_money, round_to_cents
from netgallon.fleets.ledger import post_balance_entry
from netgallon.fleets.models import BalanceEntryKind
from netgallon.stations.external_ids import find_station_by_external_id
from netgallon.stations.models import FuelPrice, Station
from netgallon.stations.prices import find_cheapest_nearby_price, is_price_outdated
from netgallon.transactions.issuer_schemas import CaptureEvent, RefundEvent
from netgallon.transactions.models import Transaction, TransactionKind, TransactionStatus
from netgallon.transactions.records import build_purchase, find_refund, lock_purchase
from netgallon.transactions.review import find_review_flags
from netgallon.transactions.rollups import add_to_rollups


def capture_purchase(event: CaptureEvent) -> None:
    """Post the purchase in the caller's transaction. A rule that it breaks becomes a flag."""
    station = find_station_by_external_id(event.station_id)
    price = db.session.get(FuelPrice, (station.id, event.fuel)) if station else None
    fleet, card, purchase = lock_purchase(event)
    if purchase is None:
        purchase = build_purchase(event, card, station, min(event.occurred_at, get_utc_now()))
    elif purchase.status is TransactionStatus.POSTED:
        _check_same_capture(purchase, event)
        return

    has_discount = station is not None and station.accepts
    discount = min(price.discount, event.ppg) if price and has_discount else Decimal(0)
    total = round_to_cents(event.gallons * (event.ppg - discount))
    if station:
        _record_price_comparison(purchase, event, station, price, event.ppg - discount)
    purchase.flags = find_review_flags(fleet, card, purchase, event, total, station, price)
    purchase.decline_code = None
    purchase.fuel = event.fuel
    purchase.gallons = event.gallons
    purchase.ppg = event.ppg
    purchase.discount = discount
    purchase.odometer = event.odometer
    purchase.pump_amount = round_to_cents(event.gallons * event.ppg)
    purchase.total = total
    # A reversal or an expiry before this capture has released the approval.
    if purchase.limit_override:
        use_override(purchase.limit_override, purchase.id)
    _post_transaction(fleet, purchase, BalanceEntryKind.PURCHASE)


def refund_purchase(event: RefundEvent) -> None:
    """Credit a refund in the caller's transaction, less its share of the purchase's discount."""
    fleet, card, purchase = lock_purchase(event)
    if find_refund(card, event.refund_id):
        return
    if purchase is None or purchase.pump_amount is None:
        raise ConflictError(
            f"purchase_id={event.purchase_id!r} has no capture",
            code="not_captured",
            reason="This purchase hasn't been captured yet. Send the refund again later.",
        )
    refund = Transaction(
        id=uuid.uuid4(),
        issuer_reference=event.refund_id,
        kind=TransactionKind.REFUND,
        fleet_id=fleet.id,
        card_id=card.id,
        lineage_id=card.lineage_id,
        driver_id=purchase.driver_id,
        station_id=purchase.station_id,
        station_name=purchase.station_name,
        purchase_id=purchase.id,
        at=get_utc_now(),
        fuel=purchase.fuel,
        pump_amount=-event.amount,
        total=-_calculate_refund_credit(purchase, purchase.pump_amount, event.amount),
    )
    _post_transaction(fleet, refund, BalanceEntryKind.REFUND)


def _post_transaction(fleet: Fleet, transaction: Transaction, kind: BalanceEntryKind) -> None:
    transaction.status = TransactionStatus.POSTED
    transaction.posted_at = get_utc_now()
    db.session.add(transaction)
    post_balance_entry(fleet, kind, transaction.total, transaction.id)
    add_to_rollups(transaction)


def _check_same_capture(purchase: Transaction, event: CaptureEvent) -> None:
    if (purchase.fuel, purchase.gallons, purchase.ppg) != (event.fuel, event.gallons, event.ppg):
        raise ConflictError(
            f"purchase_id={event.purchase_id!r} was captured with gallons={purchase.gallons},"
            f" ppg={purchase.ppg}, not gallons={event.gallons}, ppg={event.ppg}",
            code="already_captured",
            reason="This purchase was already captured with different values.",
        )


def _record_price_comparison(
    purchase: Transaction,
    event: CaptureEvent,
    station: Station,
    price: FuelPrice | None,
    net_ppg: Decimal,
) -> None:
    cheapest = find_cheapest_nearby_price(station, event.fuel, purchase.at)
    if cheapest and cheapest.station_id != station.id and cheapest.net < net_ppg:
        purchase.cheaper_station_id = cheapest.station_id
        purchase.cheaper_net_ppg = cheapest.net
        purchase.missed_savings = round_to_cents(event.gallons * (net_ppg - cheapest.net))
    if price and not is_price_outdated(price.observed_at, purchase.at):
        purchase.listed_ppg = price.posted


def _calculate_refund_credit(
    purchase: Transaction, pump_amount: Decimal, refund_amount: Decimal
) -> Decimal:
    """Round the running total, so that partial refunds add up to exactly what was billed."""
    refunded_amount, credited_amount = db.session.execute(
        select(
            func.coalesce(-func.sum(Transaction.pump_amount), 0),
            func.coalesce(-func.sum(Transaction.total), 0),
        ).where(Transaction.purchase_id == purchase.id)
    ).one()
    refundable_amount = pump_amount - refunded_amount
    if refund_amount > refundable_amount:
        raise InvalidFieldError(
            f"amount={refund_amount} exceeds refundable_amount={refundable_amount}"
            f" for transaction_id={purchase.id}",
            code="refund_too_large",
            field="amount",
            reason=f"At most {format_money(refundable_amount)} can be refunded.",
        )
    refunded_total = purchase.total * (refunded_amount + refund_amount) / pump_amount
    return round_to_cents(refunded_total) - Decimal(credited_amount)
