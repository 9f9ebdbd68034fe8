"""Decides which posted purchases a manager should review, and says why."""

import uuid
from datetime import timedelta
from decimal import Decimal

from sqlalchemy import and_, func, literal_column, select

from netgallon.accounts.models import Fleet
from netgallon.cards.models import Card
from netgallon.core.database import db
from netgallon.routing.geometry import Coordinate
from netgallon.stations.models import FuelPrice, Station
from netgallon.stations.prices import is_price_outdated
from netgallon.stations.proximity import build_distance_miles
from netgallon.transactions.issuer_schemas import CaptureEvent
from netgallon.transactions.models import (
    ReviewFlag,
    Transaction,
    TransactionKind,
    TransactionStatus,
)

MAX_SPEED_MPH = 85
# Allows for stations that are mapped imprecisely and for pump clocks that differ.
TRAVEL_TOLERANCE_MILES = 10
# A vehicle at MAX_SPEED_MPH crosses the country within this time.
TRAVEL_WINDOW = timedelta(hours=48)
MAX_REVIEW_COUNT = 100

# The condition of the partial index ix_transactions_awaiting_review.
AWAITING_REVIEW = and_(
    Transaction.flags != literal_column("'{}'"), Transaction.reviewed_at.is_(None)
)

FLAG_REASONS = {
    ReviewFlag.NO_AUTHORIZATION: "The station charged the card without an approval.",
    ReviewFlag.CARD_DISABLED: "The card was turned off when this charge arrived.",
    ReviewFlag.ABOVE_HOLD: "The charge is higher than the amount that was approved.",
    ReviewFlag.FUEL_NOT_ALLOWED: "This fuel isn't allowed on the card.",
    ReviewFlag.ABOVE_LISTED_PRICE: "The station charged more than its listed price.",
    ReviewFlag.IMPOSSIBLE_TRAVEL: "The card was used at another station too far away to drive in"
    " the time between.",
}


def find_review_flags(
    fleet: Fleet,
    card: Card,
    purchase: Transaction,
    event: CaptureEvent,
    total: Decimal,
    station: Station | None,
    price: FuelPrice | None,
) -> list[ReviewFlag]:
    """`purchase` is as it was before `event`, and `price` is the station's latest for the fuel."""
    approved_amount = purchase.approved_amount
    conditions = {
        ReviewFlag.NO_AUTHORIZATION: approved_amount is None
        or purchase.status is TransactionStatus.REVERSED,
        ReviewFlag.CARD_DISABLED: not card.can_purchase,
        ReviewFlag.ABOVE_HOLD: approved_amount is not None and total > approved_amount,
        ReviewFlag.FUEL_NOT_ALLOWED: event.fuel not in card.get_effective_fuels(fleet),
        ReviewFlag.ABOVE_LISTED_PRICE: price and _is_above_listed_price(purchase, event, price),
        ReviewFlag.IMPOSSIBLE_TRAVEL: station and _has_distant_purchase(purchase, station),
    }
    return [flag for flag, is_met in conditions.items() if is_met]


def count_awaiting_review(fleet_id: uuid.UUID) -> int:
    """Stop counting at MAX_REVIEW_COUNT, so that a neglected queue does not slow the caller."""
    queue = select(Transaction.id).where(Transaction.fleet_id == fleet_id, AWAITING_REVIEW)
    statement = select(func.count()).select_from(queue.limit(MAX_REVIEW_COUNT).subquery())
    return db.session.scalars(statement).one()


def _is_above_listed_price(purchase: Transaction, event: CaptureEvent, price: FuelPrice) -> bool:
    # A price that was observed after the purchase says nothing about what the driver saw.
    was_listed = price.observed_at <= purchase.at
    is_current = was_listed and not is_price_outdated(price.observed_at, purchase.at)
    return is_current and event.ppg > price.posted


def _has_distant_purchase(purchase: Transaction, station: Station) -> bool:
    hours_apart = func.abs(func.extract("epoch", Transaction.at - purchase.at)) / 3600
    distant_purchases = (
        select(Transaction.id)
        .join(Transaction.station)
        .where(
            Transaction.lineage_id == purchase.lineage_id,
            Transaction.at.between(purchase.at - TRAVEL_WINDOW, purchase.at + TRAVEL_WINDOW),
            Transaction.kind == TransactionKind.PURCHASE,
            Transaction.status == TransactionStatus.POSTED,
            build_distance_miles(Coordinate(station.lat, station.lng))
            > hours_apart * MAX_SPEED_MPH + TRAVEL_TOLERANCE_MILES,
        )
    )
    return db.session.scalars(select(distant_purchases.exists())).one()
