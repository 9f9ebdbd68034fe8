"""A year of sample purchases, replayed through the real authorization and posting rules."""

import math
import uuid
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from datetime import datetime, timedelta
from decimal import ROUND_DOWN, Decimal

import time_machine
from sqlalchemy import select, update

from netgallon.cards.models import Card, CardStatus
from netgallon.core.database import db
from netgallon.core.fuels import Fuel
from netgallon.routing.geometry import Coordinate
from netgallon.stations.models import FuelPrice, Station
from netgallon.stations.proximity import build_distance_miles
from netgallon.transactions.authorization import NOMINAL_AMOUNT, authorize_purchase
from netgallon.transactions.issuer_schemas import AuthorizationRequest, CaptureEvent, RefundEvent
from netgallon.transactions.posting import capture_purchase, refund_purchase
from netgallon_dev.seed.context import SeedContext
from netgallon_dev.seed.purchase_plan import PlannedPurchase, plan_purchases

STATION_COUNT = 30
GALLON_PRECISION = Decimal("0.001")
PRICE_SHEET_INTERVAL = timedelta(hours=36)
PRICE_CYCLE = timedelta(days=260)
PRICE_AMPLITUDE_CENTS = 24
REFUND_AMOUNT = Decimal(40)
# Invoices and payments are seeded afterwards, so nothing frees credit during the replay.
REPLAY_CREDIT_LIMIT = Decimal(10_000_000)


def seed_purchases(context: SeedContext) -> None:
    cards = db.session.scalars(select(Card).order_by(Card.created_at, Card.last4)).all()
    stations = _list_nearest_stations(context)
    purchases = plan_purchases(context, [card for card in cards if card.driver_id], stations)
    with (
        _raise_credit_limits(context),
        _replay_prices(context.now, stations) as price_curve,
        time_machine.travel(context.now) as clock,
    ):
        for purchase in purchases:
            clock.move_to(purchase.at)
            price_curve.move_to(purchase.at)
            with _restore_past_card_state(purchase):
                _replay_purchase(purchase)


def _list_nearest_stations(context: SeedContext) -> Sequence[Station]:
    return db.session.scalars(
        select(Station)
        .join(FuelPrice)
        .where(Station.accepts, FuelPrice.fuel == Fuel.DIESEL)
        .order_by(build_distance_miles(Coordinate(*context.sample_position)))
        .limit(STATION_COUNT)
    ).all()


def _replay_purchase(purchase: PlannedPurchase) -> None:
    price = db.session.get_one(
        FuelPrice, (purchase.station.id, purchase.fuel), populate_existing=True
    )
    ids = {
        "event_id": str(uuid.uuid4()),
        "purchase_id": f"pur_{uuid.uuid4().hex}",
        "card_token": purchase.card.issuer_token,
        "station_id": purchase.station.external_id,
    }
    gallons = purchase.gallons
    if purchase.is_authorized:
        decision = authorize_purchase(AuthorizationRequest(**ids, amount=NOMINAL_AMOUNT))
        approved_gallons = decision.approved_amount / (price.net + purchase.markup)
        gallons = min(gallons, approved_gallons.quantize(GALLON_PRECISION, ROUND_DOWN))
    if gallons and purchase.is_captured:
        capture_purchase(
            CaptureEvent(
                **ids,
                fuel=purchase.fuel,
                gallons=gallons,
                ppg=price.posted + purchase.markup,
                odometer=purchase.odometer,
                occurred_at=purchase.at,
            )
        )
    if purchase.is_refunded:
        refund_purchase(RefundEvent(**ids, refund_id=str(uuid.uuid4()), amount=REFUND_AMOUNT))


class PriceCurve:
    """Moves the stations' prices along a seasonal curve that ends at today's prices."""

    def __init__(self, now: datetime, stations: Sequence[Station]) -> None:
        self._now = now
        self._is_replayed = FuelPrice.station_id.in_([station.id for station in stations])
        self._offset = Decimal(0)
        self._observed_at: datetime | None = None

    def move_to(self, instant: datetime) -> None:
        if self._observed_at and instant - self._observed_at < PRICE_SHEET_INTERVAL:
            return
        phase = math.tau * (self._now - instant) / PRICE_CYCLE
        offset = Decimal(round(PRICE_AMPLITUDE_CENTS * math.sin(phase))) / 100
        db.session.execute(
            update(FuelPrice)
            .where(self._is_replayed)
            .values(posted=FuelPrice.posted + (offset - self._offset), observed_at=instant)
            .execution_options(synchronize_session=False)
        )
        self._offset, self._observed_at = offset, instant


@contextmanager
def _replay_prices(now: datetime, stations: Sequence[Station]) -> Iterator[PriceCurve]:
    current_prices = db.session.execute(
        select(FuelPrice.station_id, FuelPrice.fuel, FuelPrice.posted, FuelPrice.observed_at).where(
            FuelPrice.station_id.in_([station.id for station in stations])
        )
    ).all()
    yield PriceCurve(now, stations)
    db.session.execute(update(FuelPrice), [row._asdict() for row in current_prices])


@contextmanager
def _raise_credit_limits(context: SeedContext) -> Iterator[None]:
    credit_limits = {
        fleet: fleet.credit_limit for fleet in (context.main_fleet, context.second_fleet)
    }
    for fleet in credit_limits:
        fleet.credit_limit = REPLAY_CREDIT_LIMIT
    yield
    for fleet, credit_limit in credit_limits.items():
        fleet.credit_limit = credit_limit


@contextmanager
def _restore_past_card_state(purchase: PlannedPurchase) -> Iterator[None]:
    """Let a card that is disabled today work for a purchase before it was disabled."""
    card = purchase.card
    status, disabled_at = card.status, card.disabled_at
    if disabled_at and purchase.at < disabled_at:
        card.status = CardStatus.ACTIVE if status is CardStatus.DISABLED else status
        card.disabled_at = None
    yield
    card.status, card.disabled_at = status, disabled_at
