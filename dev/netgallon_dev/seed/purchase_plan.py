"""Chooses when, where and how much the sample drivers buy."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace
from datetime import datetime, timedelta
from decimal import Decimal

from netgallon.cards.models import Card
from netgallon.core.clock import get_day_start, get_local_date
from netgallon.core.fuels import Fuel
from netgallon.stations.models import Station
from netgallon_dev.seed.context import SeedContext

HISTORY_DURATION = timedelta(days=365)
# Drivers fuel three times as often today as a year ago, which also keeps the replay short.
YEARLY_GROWTH = 2
SATURDAY = 5
FAVORITE_STATION_COUNT = 4
MILES_PER_GALLON = {Fuel.DIESEL: 7, Fuel.REGULAR: 16}
GALLON_RANGES = {Fuel.DIESEL: (32, 78), Fuel.REGULAR: (14, 27)}


@dataclass(frozen=True)
class PlannedPurchase:
    at: datetime
    card: Card
    station: Station
    fuel: Fuel
    gallons: Decimal
    odometer: int | None = None
    # Dollars per gallon above the listed price.
    markup: Decimal = Decimal(0)
    is_authorized: bool = True
    is_captured: bool = True
    is_refunded: bool = False


def plan_purchases(
    context: SeedContext, cards: Sequence[Card], stations: Sequence[Station]
) -> list[PlannedPurchase]:
    """`stations` is ordered by distance from the sample position."""
    purchases = [
        purchase for card in cards for purchase in _plan_regular_purchases(context, card, stations)
    ]
    purchases += _plan_special_cases(context, cards, stations)
    return sorted(purchases, key=lambda purchase: purchase.at)


def _choose_fuel(card: Card) -> Fuel:
    return Fuel.REGULAR if Fuel.REGULAR in card.allowed_fuels else Fuel.DIESEL


def _plan_regular_purchases(
    context: SeedContext, card: Card, stations: Sequence[Station]
) -> Iterator[PlannedPurchase]:
    if card.activated_at is None:
        return
    random, time_zone = context.random, context.main_fleet.time_zone
    favorites = random.choices(stations[: len(stations) // 2 + 1], k=FAVORITE_STATION_COUNT)
    fuel = _choose_fuel(card)
    odometer = random.randint(30_000, 240_000)
    day = get_local_date(max(card.activated_at, context.now - HISTORY_DURATION), time_zone)
    while True:
        age_fraction = (context.now.date() - day) / HISTORY_DURATION
        day += timedelta(days=round(random.uniform(2, 7) * (1 + YEARLY_GROWTH * age_fraction)))
        if day.weekday() >= SATURDAY and random.random() < 0.5:
            day += timedelta(days=2)
        at = get_day_start(day, time_zone) + timedelta(minutes=random.randint(5 * 60, 20 * 60))
        if at >= (card.disabled_at or context.now):
            return
        low, high = GALLON_RANGES[fuel]
        gallons = Decimal(random.randint(low * 1000, high * 1000)) / 1000
        odometer += int(gallons * MILES_PER_GALLON[fuel])
        station = random.choice(favorites if random.random() < 0.7 else stations)
        yield PlannedPurchase(at, card, station, fuel, gallons, odometer)


def _plan_special_cases(
    context: SeedContext, cards: Sequence[Card], stations: Sequence[Station]
) -> list[PlannedPurchase]:
    """One purchase for each kind of review flag, and declines, a refund and a hold."""
    current_cards = {card.driver_id: card for card in cards if card.is_current}
    today_start = get_day_start(
        get_local_date(context.now, context.main_fleet.time_zone), context.main_fleet.time_zone
    )

    def plan_purchase(driver_index: int, age_days: float) -> PlannedPurchase:
        card = current_cards[context.drivers[driver_index].id]
        at = context.now - timedelta(days=age_days)
        station = stations[driver_index % len(stations)]
        return PlannedPurchase(at, card, station, _choose_fuel(card), Decimal("26.418"))

    def plan_purchase_today(
        driver_index: int, day_fraction: float, gallons: int
    ) -> PlannedPurchase:
        at = today_start + (context.now - today_start) * day_fraction
        return replace(plan_purchase(driver_index, 0), at=at, gallons=Decimal(gallons))

    return [
        replace(plan_purchase(2, 17.1), is_refunded=True),
        replace(plan_purchase(6, 9.2), markup=Decimal("0.300")),
        replace(plan_purchase(9, 6.1), is_authorized=False),
        replace(plan_purchase(0, 4.1), fuel=Fuel.PREMIUM),
        plan_purchase(2, 2.11),
        replace(plan_purchase(2, 2.1), station=stations[-1]),
        # This driver's card is disabled.
        plan_purchase(7, 1.2),
        # The second driver reaches the daily limit and is declined.
        plan_purchase_today(1, 0.70, gallons=125),
        plan_purchase_today(1, 0.90, gallons=125),
        plan_purchase_today(1, 0.95, gallons=20),
        replace(plan_purchase_today(3, 0.99, gallons=20), is_captured=False),
    ]
