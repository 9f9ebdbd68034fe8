"""Generated sample prices. They are not the prices of any real station."""

import csv
from collections.abc import Iterator
from datetime import datetime, timedelta
from pathlib import Path
from random import Random
from tempfile import TemporaryDirectory

from sqlalchemy import select

from netgallon.core.clock import get_utc_now
from netgallon.core.database import db
from netgallon.core.fuels import Fuel
from netgallon.imports.prices import import_prices
from netgallon.imports.report import ImportReport
from netgallon.stations.models import Amenity, Station
from netgallon_dev.region.sites import (
    BRANDS,
    LOW_BRIDGE_STATION_NAME,
    OUTDATED_PRICE_STATION_NAME,
    TRUCK_STOP_BRANDS,
    UNPRICED_STATION_NAME,
)

BASE_PRICE_CENTS = {Fuel.REGULAR: 309, Fuel.MIDGRADE: 345, Fuel.PREMIUM: 379, Fuel.DIESEL: 369}
DISCOUNT_CENTS = (0, 3, 4, 5, 6, 8, 10, 12)
TRUCK_DIESEL_DISCOUNT_CENTS = (18, 22, 27, 32)
OUTDATED_PRICE_AGE = timedelta(days=3)
MAX_CURRENT_PRICE_AGE_MINUTES = 6 * 60
# The share of a real extract's stations that get no price, and again an outdated one.
EXCEPTION_PROBABILITY = 0.06
CURRENT_PRICE_STATION_NAMES = {*BRANDS, *TRUCK_STOP_BRANDS, LOW_BRIDGE_STATION_NAME}


def _choose_price_age(station: Station, random: Random) -> timedelta | None:
    """Return None for a station that has no price."""
    draw = 1 if station.name in CURRENT_PRICE_STATION_NAMES else random.random()
    if station.name == OUTDATED_PRICE_STATION_NAME:
        return OUTDATED_PRICE_AGE
    if station.name == UNPRICED_STATION_NAME or draw < EXCEPTION_PROBABILITY:
        return None
    if draw < 2 * EXCEPTION_PROBABILITY:
        return OUTDATED_PRICE_AGE
    return timedelta(minutes=random.randint(10, MAX_CURRENT_PRICE_AGE_MINUTES))


def _generate_price_rows(station: Station, now: datetime) -> Iterator[tuple[object, ...]]:
    random = Random(station.external_id)
    age = _choose_price_age(station, random)
    if age is None:
        return
    markup_cents = random.randint(-14, 24)
    for fuel, base_cents in BASE_PRICE_CENTS.items():
        is_truck_diesel = fuel is Fuel.DIESEL and Amenity.TRUCK_LANES in station.amenities
        cents = base_cents + markup_cents + random.randint(-4, 4) + 12 * is_truck_diesel
        discount = random.choice(TRUCK_DIESEL_DISCOUNT_CENTS if is_truck_diesel else DISCOUNT_CENTS)
        yield station.external_id, fuel, f"{cents / 100:.2f}9", f"{discount / 100:.2f}", now - age


def import_sample_prices() -> None:
    """Import a price sheet dated now. A station gets the same prices on every call."""
    now = get_utc_now()
    with TemporaryDirectory() as directory:
        sheet_path = Path(directory) / "sample-prices.csv"
        with sheet_path.open("w", newline="", encoding="utf-8") as file:
            writer = csv.writer(file)
            writer.writerow(("id", "fuel", "price", "discount", "observed_at"))
            for station in db.session.scalars(select(Station)):
                writer.writerows(_generate_price_rows(station, now))
        import_prices(sheet_path, ImportReport())
