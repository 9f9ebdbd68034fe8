"""Template filters."""

from collections.abc import Callable
from datetime import datetime
from zoneinfo import ZoneInfo

from netgallon.core.clock import get_utc_now
from netgallon.core.money import format_money
from netgallon.routing.geometry import Coordinate, measure_direct_miles
from netgallon.stations.models import Station

FEET_PER_MILE = 5280


def format_local_time(instant: datetime, time_zone: str) -> str:
    """Return text such as "Sep 7, 2026, 9:23 PM CDT"."""
    local = instant.astimezone(ZoneInfo(time_zone))
    return f"{local:%b} {local.day}, {local.year}, {local.hour % 12 or 12}:{local:%M %p %Z}"


def format_elapsed_time(start: datetime) -> str:
    total_minutes = int((get_utc_now() - start).total_seconds() // 60)
    hours, minutes = divmod(total_minutes, 60)
    if total_minutes < 1:
        return "under 1 min"
    if hours >= 48:
        return f"{hours // 24} days"
    return f"{hours} hr {minutes} min" if hours else f"{minutes} min"


def format_distance_to(station: Station, lat: float, lng: float) -> str:
    miles = measure_direct_miles(Coordinate(station.lat, station.lng), Coordinate(lat, lng))
    return f"{miles * FEET_PER_MILE:,.0f} ft" if miles < 0.1 else f"{miles:,.1f} mi"


TEMPLATE_FILTERS: list[Callable[..., str]] = [
    format_distance_to,
    format_elapsed_time,
    format_local_time,
    format_money,
]
